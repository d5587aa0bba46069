import type { QueueRow } from '../types/sync';

/** A blocked row is not sent again until the user acts on it. */
export function isBlocked({ status }: QueueRow): boolean {
  return status === 'failed' || status === 'rejected';
}

/** No row is made to wait longer, so a longer wait means that the phone's clock was set back. */
export const MAX_WAIT_MS = 3_600_000;

/** Returns the time until `row` is due, or 0 if it is due. */
export function getRemainingWaitMs({ retryAtMs }: QueueRow): number {
  const waitMs = retryAtMs - Date.now();
  return waitMs > 0 && waitMs <= MAX_WAIT_MS ? waitMs : 0;
}
