import { randomInt, randomUUID } from 'node:crypto';

import { createApiClient } from './api';
import { getButton, launchApp, openTab } from './app';

export function buildUniqueSubject(prefix) {
  return `${prefix} ${randomInt(1e5, 1e6)}`;
}

/** Signs up a visitor with an unmatched number and returns their email address. */
export async function createVisitor(profile) {
  const email = `${randomUUID()}@visitor.example`;
  const client = await createApiClient(email);
  await client.requestJson('PUT', '/profile', {
    name: 'Kavita Menon',
    mobile: `+9196${randomInt(1e7, 1e8)}`,
    companyName: 'Menon Plastics',
    ...profile,
  });
  return email;
}

export async function fillQueryForm(page, subject, message) {
  await page.getByRole('textbox', { name: 'Subject', exact: true }).fill(subject);
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
}

export async function openThread(page, email, subject) {
  const client = await launchApp(page, email);
  await openTab(page, 'Queries');
  await page.getByRole('searchbox', { name: /^Subject/ }).fill(subject);
  await getButton(page, new RegExp(subject)).click();
  return client;
}

export async function sendReply(page, text) {
  await page.getByRole('textbox', { name: 'Reply' }).fill(text);
  await getButton(page, 'Send reply').click();
}
