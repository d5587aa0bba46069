import { fetchCurrentUser } from '../services/auth';
import type { QueueRow } from '../types/sync';
import { type ApiError, getErrorMessage } from '../utils/apiError';

const MAX_RETRY_DELAY_MS = 120_000;
const RETRY_DELAYS_MS = [5_000, 30_000, MAX_RETRY_DELAY_MS];

/** Returns the state of `row` after a request that ended in `error`. */
export async function applyRetryPolicy(row: QueueRow, error: ApiError): Promise<QueueRow> {
  const queuedRow: QueueRow = { ...row, status: 'queued' };
  switch (error.kind) {
    case 'offline':
    case 'unauthorized':
      return queuedRow;
    case 'rateLimited':
      return { ...queuedRow, retryAtMs: Date.now() + (error.retryAfterMs ?? MAX_RETRY_DELAY_MS) };
    case 'rejected': {
      const { code = 'rejected', field = null } = error.details[0] ?? {};
      return {
        ...row,
        status: 'rejected',
        error: { code, field, message: getErrorMessage(error) },
      };
    }
    case 'server': {
      if (await hasUploadFailed(row)) return { ...row, status: 'failed' };
      const delayMs = RETRY_DELAYS_MS[row.attemptCount] ?? MAX_RETRY_DELAY_MS;
      return { ...queuedRow, attemptCount: row.attemptCount + 1, retryAtMs: Date.now() + delayMs };
    }
  }
}

/** An upload fails after its last retry only if the server is otherwise healthy. */
async function hasUploadFailed(row: QueueRow): Promise<boolean> {
  if (row.operation.type !== 'uploadAttachment' || row.attemptCount < RETRY_DELAYS_MS.length)
    return false;
  return fetchCurrentUser().then(
    () => true,
    () => false,
  );
}
