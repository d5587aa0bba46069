import { uploadAttachment } from '../services/attachments';
import { deleteReport, startReport, submitReport } from '../services/reports';
import { deleteDraft } from '../storage/drafts';
import { deleteQueueRow, deleteSubjectRows } from '../storage/queue';
import { getMediaDirectory, type UserStorage } from '../storage/userStorage';
import type { QueueRow } from '../types/sync';
import { ApiError } from '../utils/apiError';

const MISSING_FILE_DETAIL = {
  code: 'file_missing',
  message: 'The file is no longer on this phone.',
  field: 'file',
};

/** Resolves only when the server has acknowledged the row's operation. */
export async function sendOperation(
  storage: UserStorage,
  { subjectId, operation }: QueueRow,
  signal: AbortSignal,
): Promise<void> {
  switch (operation.type) {
    case 'startReport':
      return verifyId(await startReport(operation.body, signal), subjectId);
    case 'uploadAttachment': {
      const { id, kind, path, mime } = operation.attachment;
      const file = await storage.files.getUploadPart(path, mime);
      if (!file) throw new ApiError('rejected', [MISSING_FILE_DETAIL]);
      return verifyId(
        await uploadAttachment(
          { id, kind, parentType: 'report', parentId: subjectId },
          file,
          signal,
        ),
        id,
      );
    }
    case 'submitReport':
      return verifyId(await submitReport(subjectId, operation.body, signal), subjectId);
    case 'deleteReport':
      return deleteReport(subjectId, signal);
  }
}

/** Deletes an acknowledged row and, after a report's last step, the report's local data. */
export async function completeOperation(storage: UserStorage, row: QueueRow): Promise<void> {
  if (row.operation.type !== 'submitReport') {
    return storage.database.runTransaction((connection) => deleteQueueRow(connection, row.id));
  }
  await storage.database.runTransaction(async (connection) => {
    await deleteSubjectRows(connection, row.subjectId);
    await deleteDraft(connection, row.subjectId);
  });
  await storage.files.deleteDirectory(getMediaDirectory(storage, row.subjectId));
}

/** A 2xx response without the expected id did not come from the API. */
function verifyId(response: { id: string }, expectedId: string): void {
  if (response.id !== expectedId) throw new ApiError('offline');
}
