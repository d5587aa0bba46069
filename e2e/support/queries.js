import { randomInt, randomUUID } from 'node:crypto';

import { ACCOUNTS, createApiClient } from './api';
import { getButton, getField, launchApp, openTab } from './app';

export function buildUniqueSubject(prefix) {
  return `${prefix} ${randomInt(1e5, 1e6)}`;
}

/** Raises a query with a unique subject as `email`. */
export async function createQuery(email, overrides) {
  const client = await createApiClient(email);
  return client.postJson('/queries', {
    id: randomUUID(),
    subject: buildUniqueSubject('Delivery'),
    message: 'How soon can you deliver?',
    ...overrides,
  });
}

export async function postReply(query, body) {
  const coordinator = await createApiClient(ACCOUNTS.coordinator);
  await coordinator.postJson(`/queries/${query.id}/messages`, { id: randomUUID(), body });
}

export async function fillQueryForm(page, subject, message) {
  await getField(page, 'Subject').fill(subject);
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
