import { getJson } from '../../src/services/apiClient';
import { createSession, requestSignInCode, type Session } from '../../src/services/auth';
import type { Role } from '../../src/types/api';

const MAIL_POLL_INTERVAL_MS = 100;
const MAIL_TIMEOUT_MS = 30_000;

export type DevAccount = { email: string; name: string; role: Role };
export type DevMessage = { to: string; subject: string; body: string };

export function fetchAccounts(): Promise<DevAccount[]> {
  return getJson('/dev/accounts');
}

export function fetchMessages(to?: string): Promise<DevMessage[]> {
  return getJson('/dev/mail', { to });
}

export async function fetchLatestCode(email: string): Promise<string | undefined> {
  const messages = await fetchMessages(email);
  return messages
    .find(({ subject }) => subject.includes('sign-in code'))
    ?.subject.match(/\d{6}/)?.[0];
}

export async function waitForNewCode(email: string, previousCode?: string): Promise<string> {
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const code = await fetchLatestCode(email);
    if (code && code !== previousCode) return code;
    await new Promise((resolve) => setTimeout(resolve, MAIL_POLL_INTERVAL_MS));
  }
  throw new Error(`No sign-in code for ${email} reached the mailbox within ${MAIL_TIMEOUT_MS} ms`);
}

/** Signs in with the real API calls, reading the code from the development mailbox. */
export async function signInThroughMailbox(email: string): Promise<Session> {
  const previousCode = await fetchLatestCode(email);
  const { challengeId } = await requestSignInCode(email);
  return createSession({ challengeId, code: await waitForNewCode(email, previousCode) });
}
