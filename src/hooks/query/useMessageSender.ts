import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { type MessagePhotos, useMessagePhotos } from './useMessagePhotos';
import { raiseQuery, replyToQuery } from '../../services/queries';
import type { Query, QueryCreateRequest } from '../../types/api';
import { useApiMutation } from '../data/useApiMutation';
import type { FormDraftHandle } from '../data/useFormDraft';

type QueryFields = Omit<QueryCreateRequest, 'id'>;

type MessageSender = {
  photos: MessagePhotos;
  sendQuery(fields: QueryFields): Promise<Query>;
  sendReply(queryId: string, body: string): Promise<Query>;
};

/**
 * Sends a message's text under `draft.id`, then its photos. A call after a failure or a restart
 * resumes that message. The caller clears `draft` after a success.
 */
export function useMessageSender<Values>(draft: FormDraftHandle<Values>): MessageSender {
  const queryClient = useQueryClient();
  const photos = useMessagePhotos(draft);

  const sendFollowUp = (queryId: string, body: string): Promise<Query> => {
    const attemptedFollowUp = draft.followUps.find((followUp) => followUp.body === body);
    if (attemptedFollowUp) return replyToQuery(queryId, attemptedFollowUp);
    const followUp = { id: randomUUID(), body };
    draft.updateDraft(({ followUps }) => ({ followUps: [...followUps, followUp] }));
    return replyToQuery(queryId, followUp);
  };

  // A replay keeps the first attempt's text, so text edited since then becomes a new message.
  const completeMessage = async (storedQuery: Query, text: string): Promise<Query> => {
    const storedText = storedQuery.messages.find(({ id }) => id === draft.id)?.body;
    const query = storedText === text ? storedQuery : await sendFollowUp(storedQuery.id, text);
    draft.updateDraft(() => ({ isTextSent: true }));
    queryClient.setQueryData(['queries', query.id], query);
    await photos.uploadPhotos();
    return query;
  };

  const sendQuery = useApiMutation(async (fields: QueryFields) => {
    const { message } = fields;
    // The server collapses white space in the same way, so the stored subject can be compared.
    const subject = fields.subject.trim().replace(/\s+/g, ' ');
    const query = await raiseQuery({ ...fields, id: draft.id, subject });
    // A replay also keeps the first subject, so an edited one opens the new message.
    return completeMessage(query, query.subject === subject ? message : `${subject}\n${message}`);
  });

  const sendReply = useApiMutation(async (queryId: string, body: string) =>
    completeMessage(await replyToQuery(queryId, { id: draft.id, body }), body),
  );

  return { photos, sendQuery, sendReply };
}
