/** Changes to a local report. Each writes the draft and its queue rows in one transaction. */
import { deleteDraft, hasDraft, insertDraft, selectDrafts, updateDraft } from '../storage/drafts';
import {
  deleteQueueRow,
  deleteSubjectRows,
  insertQueueRow,
  resetQueueRow,
  selectQueueRows,
} from '../storage/queue';
import { getMediaDirectory, type UserStorage } from '../storage/userStorage';
import type { SqlConnection } from '../types/device';
import type { Draft, LocalAttachment } from '../types/draft';
import type { ReportUpload, SyncOperation } from '../types/sync';
import { buildSubmitRequest } from '../utils/reportContent';

/** Stores an edit. The first one also tells the server that the job has started. */
export function saveDraft({ database }: UserStorage, draft: Draft): Promise<void> {
  return database.runTransaction(async (connection) => {
    if (await hasDraft(connection, draft.reportId)) return updateDraft(connection, draft);
    await insertDraft(connection, draft);
    await insertQueueRow(connection, draft.reportId, buildStartOperation(draft));
  });
}

/** Freezes a validated draft and queues every step of its submission. */
export function enqueueReport({ database }: UserStorage, draft: Draft): Promise<void> {
  const submittedDraft: Draft = {
    ...draft,
    state: 'submitted',
    submittedAt: new Date().toISOString(),
  };
  return database.runTransaction(async (connection) => {
    // The row is absent if every earlier save failed, such as on a full disk.
    if (!(await hasDraft(connection, draft.reportId))) await insertDraft(connection, draft);
    await updateDraft(connection, submittedDraft);
    await replaceSubmissionRows(connection, submittedDraft);
  });
}

/** Resumes a failed upload. A rejected report is sent whole, as its server draft may be gone. */
export function retryReport(
  { database }: UserStorage,
  { draft, currentRow }: ReportUpload,
): Promise<void> {
  return database.runTransaction((connection) =>
    currentRow.status === 'rejected'
      ? replaceSubmissionRows(connection, draft)
      : resetQueueRow(connection, currentRow.id, currentRow.operation),
  );
}

/** Removes the photo or document that blocks the report, and sends the rest. */
export function skipAttachment(
  { database }: UserStorage,
  draft: Draft,
  attachmentId: string,
): Promise<void> {
  const attachments = draft.content.attachments.filter(({ id }) => id !== attachmentId);
  const reducedDraft = { ...draft, content: { ...draft.content, attachments } };
  return database.runTransaction(async (connection) => {
    for (const { id, subjectId, operation } of await selectQueueRows(connection)) {
      const isSkipped =
        operation.type === 'uploadAttachment' && operation.attachment.id === attachmentId;
      const isOutdated = operation.type === 'submitReport' && subjectId === draft.reportId;
      if (isSkipped || isOutdated) await deleteQueueRow(connection, id);
    }
    await updateDraft(connection, reducedDraft);
    await insertQueueRow(connection, draft.reportId, buildSubmitOperation(reducedDraft));
  });
}

/** Returns a rejected report to the editor. */
export function reopenReport({ database }: UserStorage, draft: Draft): Promise<void> {
  return database.runTransaction(async (connection) => {
    await deleteSubjectRows(connection, draft.reportId);
    await updateDraft(connection, { ...draft, state: 'correcting', submittedAt: null });
  });
}

export async function discardReport(storage: UserStorage, reportId: string): Promise<void> {
  await storage.database.runTransaction(async (connection) => {
    await deleteSubjectRows(connection, reportId);
    await deleteDraft(connection, reportId);
    await insertQueueRow(connection, reportId, { type: 'deleteReport' });
  });
  await storage.files.deleteDirectory(getMediaDirectory(storage, reportId));
}

export async function selectReportUploads(connection: SqlConnection): Promise<ReportUpload[]> {
  const queueRows = await selectQueueRows(connection);
  return (await selectDrafts(connection)).flatMap((draft) => {
    const rows = queueRows.filter(({ subjectId }) => subjectId === draft.reportId);
    if (draft.state !== 'submitted' || !rows[0]) return [];
    const fileCount = getFiles(draft).length;
    const unsentFileCount = rows.filter(
      ({ operation }) => operation.type === 'uploadAttachment',
    ).length;
    return {
      id: draft.reportId,
      draft,
      currentRow: rows[0],
      fileCount,
      sentFileCount: fileCount - unsentFileCount,
    };
  });
}

async function replaceSubmissionRows(connection: SqlConnection, draft: Draft): Promise<void> {
  const files = getFiles(draft);
  await deleteSubjectRows(connection, draft.reportId);
  await insertQueueRow(
    connection,
    draft.reportId,
    buildStartOperation(
      draft,
      files.map(({ id }) => id),
    ),
  );
  for (const attachment of files) {
    await insertQueueRow(connection, draft.reportId, { type: 'uploadAttachment', attachment });
  }
  await insertQueueRow(connection, draft.reportId, buildSubmitOperation(draft));
}

function getFiles({ content }: Draft): LocalAttachment[] {
  return content.signature ? [...content.attachments, content.signature] : content.attachments;
}

function buildStartOperation(draft: Draft, retainedAttachmentIds?: string[]): SyncOperation {
  const { reportId, assignment, startedAt, content } = draft;
  return {
    type: 'startReport',
    body: {
      id: reportId,
      jobId: assignment.id,
      startedAt,
      ...content.coordinates,
      retainedAttachmentIds,
    },
  };
}

function buildSubmitOperation({
  reportId,
  assignment,
  content,
  submittedAt,
}: Draft): SyncOperation {
  if (!submittedAt) throw new Error(`Draft ${reportId} has no submittedAt`);
  return {
    type: 'submitReport',
    jobId: assignment.id,
    body: buildSubmitRequest(content, submittedAt),
  };
}
