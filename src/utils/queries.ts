import { formatNumber } from './numbers';
import type { Query, User } from '../types/api';

export const MAX_SUBJECT_LENGTH = 120;
export const MIN_OPENING_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_PHOTOS_PER_MESSAGE = 3;

export const MESSAGE_TOO_LONG_ERROR = `Write at most ${formatNumber(MAX_MESSAGE_LENGTH)} characters.`;

/** Counts the code points of the trimmed text, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function canRaiseQuery({ role }: User): boolean {
  return role === 'visitor' || role === 'customer';
}

/** Returns the reason why `user` cannot reply, as text for the user, or null if they can. */
export function getReplyRestriction(query: Query, user: User): string | null {
  if (query.status === 'closed') return 'This query is closed and takes no more replies.';
  if (user.role === 'coordinator' || query.authorId === user.id) return null;
  return `Only ${query.authorName} and the coordinator can reply here.`;
}
