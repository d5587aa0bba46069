import { fetchCurrentUser } from '../services/auth';
import type { QueueRow } from '../types/sync';
import { type ApiError, getErrorMessage } from '../utils/apiError';
import { MAX_WAIT_MS } from '../utils/queue';

const MAX_RETRY_DELAY_MS = 120_000;
const RETRY_DELAYS_MS = [5_000, 30_000, MAX_RETRY_DELAY_MS];

/** The API is reachable, but did not answer this request. A firewall may be blocking its content. */
export const UNDELIVERED_DETAIL = {
  code: 'undelivered',
  message: "It didn't get through on this network.",
  field: null,
};

/** Returns the state of `row` after a request that ended in `error`. */
export async function applyRetryPolicy(row: QueueRow, error: ApiError): Promise<QueueRow> {
  const queuedRow: QueueRow = { ...row, status: 'queued', error: null };
  switch (error.kind) {
    case 'offline':
      return (await isServerHealthy()) ? { ...queuedRow, error: UNDELIVERED_DETAIL } : queuedRow;
    case 'unauthorized':
      return queuedRow;
    case 'rateLimited': {
      const delayMs = Math.min(error.retryAfterMs ?? MAX_RETRY_DELAY_MS, MAX_WAIT_MS);
      return { ...queuedRow, retryAtMs: Date.now() + delayMs };
    }
    case 'rejected': {
      const { code = 'rejected', field = null } = error.details[0] ?? {};
      return {
        ...row,
        status: 'rejected',
        error: { code, field, message: getErrorMessage(error) },
      };
    }
    case 'server': {
      if (await hasUploadFailed(row)) return { ...queuedRow, status: 'failed' };
      const delayMs = RETRY_DELAYS_MS[row.attemptCount] ?? MAX_RETRY_DELAY_MS;
      return { ...queuedRow, attemptCount: row.attemptCount + 1, retryAtMs: Date.now() + delayMs };
    }
  }
}

/** An upload fails after its last retry only if the server is otherwise healthy. */
async function hasUploadFailed(row: QueueRow): Promise<boolean> {
  if (row.operation.type !== 'uploadAttachment' || row.attemptCount < RETRY_DELAYS_MS.length)
    return false;
  return isServerHealthy();
}

function isServerHealthy(): Promise<boolean> {
  return fetchCurrentUser().then(
    () => true,
    () => false,
  );
}
