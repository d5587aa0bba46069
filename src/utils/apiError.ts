import type { ErrorDetail } from '../types/api';

/**
 * `offline`: no response, or one that is not from the API, such as a captive portal's page.
 * `server`: a 5xx status or a timeout. `rejected`: a 4xx status other than 401 and 429.
 */
export type ApiErrorKind = 'offline' | 'server' | 'unauthorized' | 'rateLimited' | 'rejected';

const DEFAULT_MESSAGES: Record<ApiErrorKind, string> = {
  offline: "We can't reach the server. Check your connection and try again.",
  server: "The server isn't responding. Try again in a moment.",
  unauthorized: 'Your session has ended. Sign in again.',
  rateLimited: 'Too many attempts. Wait a moment and try again.',
  rejected: "The server didn't accept this.",
};

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly details: ErrorDetail[] = [],
    readonly retryAfterMs: number | null = null,
  ) {
    super(`API request failed: kind=${kind}, codes=[${details.map(({ code }) => code).join()}]`);
  }
}

export function hasErrorKind(error: unknown, kind: ApiErrorKind): boolean {
  return error instanceof ApiError && error.kind === kind;
}

/** Returns text for the user. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong. Try again.';
  return error.details.map(({ message }) => message).join(' ') || DEFAULT_MESSAGES[error.kind];
}
