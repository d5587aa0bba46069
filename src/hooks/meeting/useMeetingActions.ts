import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import type { MeetingItem } from './useMeetings';
import { useDevice } from '../../context/DeviceContext';
import { useActiveSession } from '../../context/UserContext';
import { confirmAction } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import { deleteMeeting } from '../../services/meetings';
import { NEW_MEETING_DRAFT_KEY } from '../../storage/FormDraftStore';
import {
  discardMeeting,
  enqueueMeeting,
  retryMeeting,
  setMeetingLocation,
} from '../../sync/meetingQueue';
import type { MeetingUpload } from '../../types/sync';
import { buildLocalMeeting, type MeetingValues } from '../../utils/meetingForm';
import { formatCount } from '../../utils/numbers';
import { type Action, STORAGE_FAILURE_MESSAGE, useAction } from '../data/useAction';
import { useApiMutation } from '../data/useApiMutation';
import { type FormDraftHandle, useFormDraft } from '../data/useFormDraft';

/** The unsaved input of a new meeting, or of the correction of `rejectedUpload`. */
export function useMeetingDraft(
  rejectedUpload: MeetingUpload | undefined,
): FormDraftHandle<MeetingValues> {
  return useFormDraft(rejectedUpload ? `correction:${rejectedUpload.id}` : NEW_MEETING_DRAFT_KEY);
}

/** Queues a new meeting, or the correction of `rejectedUpload`, which keeps its id and location. */
export function useMeetingSave(
  rejectedUpload: MeetingUpload | undefined,
): Action<[values: MeetingValues, onSaved: () => void]> {
  const { location, crashReporter } = useDevice();
  const { user, storage, syncWorker } = useActiveSession();
  // A local save finishes between two taps, while the closing form still receives touches.
  const isSavedRef = useRef(false);

  const captureLocation = async (meetingId: string): Promise<void> => {
    await setMeetingLocation(storage, meetingId, await location.getCoordinates());
    await syncWorker.processQueue();
  };

  return useAction(async (values: MeetingValues, onSaved: () => void) => {
    if (isSavedRef.current) return;
    const ids = { meetingId: rejectedUpload?.id ?? randomUUID(), enquiryId: randomUUID() };
    const meeting = buildLocalMeeting(ids, values, user.phoneRegion);
    if (rejectedUpload) {
      const body = { ...rejectedUpload.body, ...meeting.body };
      await retryMeeting(storage, rejectedUpload.currentRow.id, { ...meeting, body });
    } else {
      // The meeting is stored first, so that a slow fix or a permission prompt cannot lose it.
      await enqueueMeeting(storage, meeting);
      captureLocation(ids.meetingId).catch(crashReporter.captureException);
    }
    isSavedRef.current = true;
    void syncWorker.processQueue();
    showToast('Meeting saved');
    onSaved();
  }, STORAGE_FAILURE_MESSAGE);
}

export function useMeetingRetry(upload: MeetingUpload): Action {
  const { storage, syncWorker } = useActiveSession();
  return useAction(async () => {
    await retryMeeting(storage, upload.currentRow.id, upload);
    void syncWorker.processQueue();
  }, STORAGE_FAILURE_MESSAGE);
}

/** Deletes a stored or queued meeting after a warning. */
export function useMeetingDeletion(meeting: MeetingItem, onDeleted?: () => void): Action {
  const { storage, syncWorker } = useActiveSession();
  const deleteStoredMeeting = useApiMutation(deleteMeeting);
  return useAction(async () => {
    const enquiryCount = meeting.enquiries.length;
    const enquiryWarning = `This also deletes ${formatCount(enquiryCount, 'enquiry and its', 'enquiries and their')} status history. `;
    const isConfirmed = await confirmAction({
      title: 'Delete this meeting?',
      message: `${enquiryCount > 0 ? enquiryWarning : ''}You can't undo this.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (meeting.upload) {
      await discardMeeting(storage, meeting.id);
      void syncWorker.processQueue();
    } else {
      await deleteStoredMeeting(meeting.id);
    }
    showToast('Meeting deleted');
    onDeleted?.();
  });
}
