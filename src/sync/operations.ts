import { uploadAttachment } from '../services/attachments';
import { createMeeting, deleteMeeting } from '../services/meetings';
import { deleteReport, startReport, submitReport } from '../services/reports';
import { deleteDraft } from '../storage/drafts';
import { deleteQueueRow, deleteSubjectRows } from '../storage/queue';
import { getMediaDirectory, type UserStorage } from '../storage/userStorage';
import type { UploadPart } from '../types/device';
import type { LocalAttachment } from '../types/draft';
import type { QueueRow } from '../types/sync';
import { ApiError, hasErrorKind } from '../utils/apiError';

const MISSING_FILE_DETAIL = {
  code: 'file_missing',
  message: 'The file is no longer on this phone.',
  field: 'file',
};

const UNREADABLE_FILE_DETAIL = {
  code: 'file_unreadable',
  message: "The file can't be read on this phone.",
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
      const { id, kind } = operation.attachment;
      const file = await readUploadPart(storage, operation.attachment);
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
      return deleteReport(subjectId, signal).catch(ignoreRejection);
    case 'createMeeting':
      return verifyId(await createMeeting(operation.body, signal), subjectId);
    case 'deleteMeeting':
      return deleteMeeting(subjectId, signal).catch(ignoreRejection);
  }
}

/** Deletes an acknowledged row and, after a report's last step, the report's local data. */
export async function completeOperation(storage: UserStorage, row: QueueRow): Promise<void> {
  if (row.operation.type !== 'submitReport' && row.operation.type !== 'deleteReport') {
    return storage.database.runTransaction((connection) => deleteQueueRow(connection, row.id));
  }
  try {
    // Files go first: if the app is killed here, the row is replayed and no file is left behind.
    await storage.files.deleteDirectory(getMediaDirectory(storage, row.subjectId));
  } finally {
    await storage.database.runTransaction(async (connection) => {
      await deleteSubjectRows(connection, row.subjectId);
      await deleteDraft(connection, row.subjectId);
    });
  }
}

async function readUploadPart(
  { files }: UserStorage,
  { path, mime }: LocalAttachment,
): Promise<UploadPart> {
  const file = await files.getUploadPart(path, mime).catch(() => {
    throw new ApiError('rejected', [UNREADABLE_FILE_DETAIL]);
  });
  if (!file) throw new ApiError('rejected', [MISSING_FILE_DETAIL]);
  return file;
}

/** A rejected deletion is complete: the record stays on the server, and the phone has no copy. */
function ignoreRejection(error: unknown): void {
  if (!hasErrorKind(error, 'rejected')) throw error;
}

/** A 2xx response without the expected id did not come from the API. */
function verifyId(response: { id: string }, expectedId: string): void {
  if (response.id !== expectedId) throw new ApiError('offline');
}
