import { randomUUID } from 'node:crypto';

import { getButton, getField } from './app';

export function generateCompanyName(prefix) {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

export function createMeeting(client, overrides) {
  return client.postJson('/meetings', {
    id: randomUUID(),
    companyName: generateCompanyName('Varna Dyes'),
    contactName: 'Farah Sheikh',
    contactMobile: '+919800000042',
    at: new Date().toISOString(),
    notes: 'Present units run at full load on both shifts.',
    enquiry: { id: randomUUID(), quantity: 2, budget: 1850000, status: 'new' },
    ...overrides,
  });
}

export async function fillContact(page) {
  await getField(page, 'Contact person').fill('Nitin Gaikwad');
  await getField(page, 'Contact mobile').fill('098000-00042');
}

export async function fillNewMeeting(page, companyName) {
  await getButton(page, 'New meeting').click();
  await getField(page, 'Company').fill(companyName);
  await fillContact(page);
}

export async function chooseModel(page, model) {
  await getButton(page, /^Model:/).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(model);
  await getButton(sheet, new RegExp(model)).click();
  await sheet.waitFor({ state: 'hidden' });
}

export async function fillStatusChange(page, status, note) {
  await getButton(page, 'Update status').click();
  await page.getByLabel('New status').selectOption(status);
  await getField(page, 'Note').fill(note);
}
