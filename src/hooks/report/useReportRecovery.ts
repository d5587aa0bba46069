import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useActiveSession } from '../../context/UserContext';
import { confirmAction } from '../../context/dialogStore';
import { reopenReport, retryReport, skipAttachment } from '../../sync/reportQueue';
import type { ReportUpload } from '../../types/sync';
import { STORAGE_FAILURE_MESSAGE, useAction } from '../data/useAction';

type ReportRecovery = {
  retryUpload(): Promise<void>;
  sendWithoutAttachment(attachmentId: string): Promise<void>;
  editReport(): Promise<void>;
};

/** The ways to continue with a report whose current queue row is failed or rejected. */
export function useReportRecovery(upload: ReportUpload): ReportRecovery {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { storage, syncWorker } = useActiveSession();

  const [retryUpload] = useAction(async () => {
    await retryReport(storage, upload);
    void syncWorker.processQueue();
  }, STORAGE_FAILURE_MESSAGE);

  const [sendWithoutAttachment] = useAction(async (attachmentId: string) => {
    const isConfirmed = await confirmAction({
      title: 'Send without this file?',
      message: "The report is locked once it arrives, so the file can't be added later.",
      confirmLabel: 'Send report',
    });
    if (!isConfirmed) return;
    await skipAttachment(storage, upload.draft, attachmentId);
    void syncWorker.processQueue();
  }, STORAGE_FAILURE_MESSAGE);

  const [editReport] = useAction(async () => {
    await reopenReport(storage, upload.draft);
    // The editor validates against the equipment's hours, which may have changed on the server.
    void queryClient.invalidateQueries({ queryKey: ['jobs'] });
    navigation.navigate('ReportEditor', { jobId: upload.draft.assignment.id });
  }, STORAGE_FAILURE_MESSAGE);

  return { retryUpload, sendWithoutAttachment, editReport };
}
