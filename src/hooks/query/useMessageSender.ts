import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { type MessagePhotos, useMessagePhotos } from './useMessagePhotos';
import { raiseQuery, replyToQuery } from '../../services/queries';
import type { Query, QueryCreateRequest } from '../../types/api';
import { useApiMutation } from '../data/useApiMutation';
import type { FormDraftHandle } from '../data/useFormDraft';

type MessageSender = {
  photos: MessagePhotos;
  sendQuery(fields: Omit<QueryCreateRequest, 'id'>): Promise<Query>;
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

  const sendMessage = useApiMutation(async (text: string, postText: () => Promise<Query>) => {
    let query = await postText();
    // A replay keeps the first attempt's text, so text edited since then becomes a new message.
    const storedText = query.messages.find(({ id }) => id === draft.id)?.body;
    if (storedText !== text) query = await sendFollowUp(query.id, text);
    draft.updateDraft(() => ({ isTextSent: true }));
    queryClient.setQueryData(['queries', query.id], query);
    await photos.uploadPhotos();
    return query;
  });

  const { id } = draft;
  return {
    photos,
    sendQuery: (fields) => sendMessage(fields.message, () => raiseQuery({ id, ...fields })),
    sendReply: (queryId, body) => sendMessage(body, () => replyToQuery(queryId, { id, body })),
  };
}
