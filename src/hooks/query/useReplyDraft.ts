import { useState } from 'react';

import type { MessagePhotos } from './useMessagePhotos';
import { useMessageSender } from './useMessageSender';
import { ApiError, getErrorMessage } from '../../utils/apiError';
import { countCharacters, MAX_MESSAGE_LENGTH, MESSAGE_TOO_LONG_ERROR } from '../../utils/queries';
import { useAction } from '../data/useAction';
import { useFormDraft } from '../data/useFormDraft';
import { useLeaveGuard } from '../navigation/useLeaveGuard';

type ReplyDraft = {
  text: string;
  photos: MessagePhotos;
  isEmpty: boolean;
  isSending: boolean;
  errorMessage: string | undefined;
  changeText(text: string): void;
  sendReply(): Promise<void>;
};

export function useReplyDraft(queryId: string, onSent: () => void): ReplyDraft {
  const draft = useFormDraft<string>(`reply:${queryId}`);
  const sender = useMessageSender(draft);
  const { photos } = sender;
  const { isTextSent } = draft;
  const text = draft.values ?? '';
  const [failureReason, setFailureReason] = useState<string>();
  const body = text.trim();
  const isEmpty = body === '' && photos.items.length === 0;

  const warning = {
    title: isTextSent ? 'Discard the unsent photos?' : 'Discard your reply?',
    message: isTextSent ? 'Your text was sent without them.' : "It hasn't been sent.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep writing',
  };
  useLeaveGuard(!isEmpty, warning, { onConfirm: draft.clearDraft });

  const [sendReply, isSending] = useAction(async () => {
    if (body === '') return setFailureReason('Add a few words to go with your photos.');
    if (countCharacters(body) > MAX_MESSAGE_LENGTH) return setFailureReason(MESSAGE_TOO_LONG_ERROR);
    setFailureReason(undefined);
    try {
      await sender.sendReply(queryId, body);
      draft.clearDraft();
      photos.clearError();
      onSent();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      setFailureReason(getErrorMessage(error));
    }
  });

  const changeText = (nextText: string): void => {
    draft.updateDraft(() => ({ values: nextText === '' ? null : nextText }));
    setFailureReason(undefined);
  };

  const hasUnsentPhoto = photos.items.some(({ isUploaded }) => !isUploaded);
  const errorMessage =
    isTextSent && hasUnsentPhoto && !isSending
      ? `Your text was sent, but a photo wasn't. ${failureReason ?? 'Send again to add it.'}`
      : failureReason;
  return { text, photos, isEmpty, isSending, errorMessage, changeText, sendReply };
}
