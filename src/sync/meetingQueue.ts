/** Changes to a local meeting, which is stored in its queue row until the server acknowledges it. */
import { deleteFormDraftRow, NEW_MEETING_DRAFT_KEY } from '../storage/FormDraftStore';
import {
  deleteSubjectRows,
  insertQueueRow,
  resetQueueRow,
  selectQueueRows,
} from '../storage/queue';
import type { UserStorage } from '../storage/userStorage';
import type { Coordinates, SqlConnection } from '../types/device';
import type { LocalMeeting, MeetingUpload } from '../types/sync';
import { getRemainingWaitMs } from '../utils/queue';

// Covers the permission prompt and the location provider's own timeout.
const LOCATION_TIMEOUT_MS = 60_000;

/** Stores a new meeting. It is due after `setMeetingLocation`, or else after LOCATION_TIMEOUT_MS. */
export function enqueueMeeting({ database }: UserStorage, meeting: LocalMeeting): Promise<void> {
  const locationDeadlineMs = Date.now() + LOCATION_TIMEOUT_MS;
  return database.runTransaction(async (connection) => {
    await insertQueueRow(
      connection,
      meeting.body.id,
      { type: 'createMeeting', locationDeadlineMs, ...meeting },
      locationDeadlineMs,
    );
    // In this transaction, so that a crash cannot leave a draft of the saved meeting.
    await deleteFormDraftRow(connection, NEW_MEETING_DRAFT_KEY);
  });
}

/** Stores the result of the location fix, unless the meeting no longer waits for it. */
export function setMeetingLocation(
  { database }: UserStorage,
  meetingId: string,
  coordinates: Coordinates | null,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const upload = (await selectMeetingUploads(connection)).find(({ id }) => id === meetingId);
    if (!upload?.isLocating) return;
    await resetQueueRow(connection, upload.currentRow.id, {
      type: 'createMeeting',
      body: { ...upload.body, lat: null, lng: null, ...coordinates },
      product: upload.product,
    });
  });
}

/** Sends the rejected meeting in row `rowId` again, unchanged or corrected. */
export function retryMeeting(
  { database }: UserStorage,
  rowId: number,
  { body, product }: LocalMeeting,
): Promise<void> {
  return database.runTransaction((connection) =>
    resetQueueRow(connection, rowId, { type: 'createMeeting', body, product }),
  );
}

/** Also queues a deletion, because the server may have stored the meeting and lost the response. */
export function discardMeeting({ database }: UserStorage, meetingId: string): Promise<void> {
  return database.runTransaction(async (connection) => {
    await deleteSubjectRows(connection, meetingId);
    await insertQueueRow(connection, meetingId, { type: 'deleteMeeting' });
  });
}

export async function selectMeetingUploads(connection: SqlConnection): Promise<MeetingUpload[]> {
  return (await selectQueueRows(connection)).flatMap((row) => {
    if (row.operation.type !== 'createMeeting') return [];
    const { body, product, locationDeadlineMs } = row.operation;
    const isLocating = row.retryAtMs === locationDeadlineMs && getRemainingWaitMs(row) > 0;
    return { id: row.subjectId, body, product, currentRow: row, isLocating };
  });
}
