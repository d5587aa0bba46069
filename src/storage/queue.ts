import type { SqlConnection } from '../types/device';
import type { QueueRow, SyncOperation } from '../types/sync';

type StoredRow = Omit<QueueRow, 'operation' | 'error'> & {
  operation: string;
  error: string | null;
};

/** Returns every row in creation order. */
export async function selectQueueRows(connection: SqlConnection): Promise<QueueRow[]> {
  const rows = await connection.getAllAsync<StoredRow>(
    `SELECT id, subject_id AS subjectId, operation, status, attempt_count AS attemptCount,
            retry_at_ms AS retryAtMs, error
     FROM sync_queue ORDER BY id`,
    [],
  );
  return rows.map((row) => ({
    ...row,
    operation: JSON.parse(row.operation),
    error: row.error && JSON.parse(row.error),
  }));
}

export async function insertQueueRow(
  connection: SqlConnection,
  subjectId: string,
  operation: SyncOperation,
  retryAtMs = 0,
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO sync_queue (subject_id, operation, retry_at_ms) VALUES (?, ?, ?)',
    [subjectId, JSON.stringify(operation), retryAtMs],
  );
}

/** Makes a row due with `operation`. It keeps its position in the queue. */
export async function resetQueueRow(
  connection: SqlConnection,
  rowId: number,
  operation: SyncOperation,
): Promise<void> {
  await connection.runAsync(
    `UPDATE sync_queue
     SET operation = ?, status = 'queued', attempt_count = 0, retry_at_ms = 0, error = NULL
     WHERE id = ?`,
    [JSON.stringify(operation), rowId],
  );
}

export async function updateQueueRow(connection: SqlConnection, row: QueueRow): Promise<void> {
  await connection.runAsync(
    'UPDATE sync_queue SET status = ?, attempt_count = ?, retry_at_ms = ?, error = ? WHERE id = ?',
    [row.status, row.attemptCount, row.retryAtMs, row.error && JSON.stringify(row.error), row.id],
  );
}

export async function deleteQueueRow(connection: SqlConnection, rowId: number): Promise<void> {
  await connection.runAsync('DELETE FROM sync_queue WHERE id = ?', [rowId]);
}

export async function deleteSubjectRows(
  connection: SqlConnection,
  subjectId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM sync_queue WHERE subject_id = ?', [subjectId]);
}

/** Counts drafts and queued records. A queued deletion is not work that the user could lose. */
export async function countUnsentRecords(connection: SqlConnection): Promise<number> {
  const subjects = await connection.getAllAsync(
    `SELECT report_id FROM drafts
     UNION SELECT subject_id FROM sync_queue
     WHERE operation ->> 'type' NOT IN ('deleteReport', 'deleteMeeting')`,
    [],
  );
  return subjects.length;
}

export async function clearRetryDelays(connection: SqlConnection): Promise<void> {
  await connection.runAsync('UPDATE sync_queue SET retry_at_ms = 0', []);
}
