import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { type MessagePhotos, useMessagePhotos } from './useMessagePhotos';
import { raiseQuery, replyToQuery } from '../../services/queries';
import type { Query, QueryCreateRequest } from '../../types/api';
import { useApiMutation } from '../data/useApiMutation';

type TextRequest = (messageId: string) => Promise<Query>;

type MessageSender = {
  photos: MessagePhotos;
  /** The server has the text, and the photos are still uploading or have failed. */
  isTextSent: boolean;
  sendQuery(fields: Omit<QueryCreateRequest, 'id'>): Promise<Query>;
  sendReply(queryId: string, body: string): Promise<Query>;
};

/** Sends a message's text, then its photos. A call after a failure resumes that message. */
export function useMessageSender(): MessageSender {
  const queryClient = useQueryClient();
  const photos = useMessagePhotos();
  const [messageId, setMessageId] = useState(() => randomUUID());
  const [followUpIdsByText] = useState(() => new Map<string, string>());
  const [isTextSent, setIsTextSent] = useState(false);

  const sendFollowUp = (queryId: string, body: string): Promise<Query> => {
    const id = followUpIdsByText.get(body) ?? randomUUID();
    followUpIdsByText.set(body, id);
    return replyToQuery(queryId, { id, body });
  };

  const sendMessage = useApiMutation(async (text: string, postText: TextRequest) => {
    let query = await postText(messageId);
    // A replay keeps the first attempt's text, so text edited since then becomes a new message.
    const storedText = query.messages.find(({ id }) => id === messageId)?.body;
    if (storedText !== text) query = await sendFollowUp(query.id, text);
    setIsTextSent(true);
    queryClient.setQueryData(['queries', query.id], query);
    await photos.uploadPhotos(messageId);

    photos.clearPhotos();
    followUpIdsByText.clear();
    setMessageId(randomUUID());
    setIsTextSent(false);
    return query;
  });

  return {
    photos,
    isTextSent,
    sendQuery: (fields) => sendMessage(fields.message, (id) => raiseQuery({ id, ...fields })),
    sendReply: (queryId, body) => sendMessage(body, (id) => replyToQuery(queryId, { id, body })),
  };
}
