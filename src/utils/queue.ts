import type { QueueRow } from '../types/sync';

/** A blocked row is not sent again until the user acts on it. */
export function isBlocked({ status }: QueueRow): boolean {
  return status === 'failed' || status === 'rejected';
}
