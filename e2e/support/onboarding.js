import { randomInt } from 'node:crypto';

import { ACCOUNTS, createApiClient } from './api';
import { getButton, getField, launchApp } from './app';
import { openDashboardEntry } from './dashboard';

/** Returns a person whose address, number and company no other test uses. */
export function buildPerson(overrides) {
  const suffix = String(randomInt(10_000_000, 100_000_000));
  return {
    signInEmail: `asha${suffix}@mail.example`,
    name: 'Asha Verma',
    mobile: `+9197${suffix}`,
    companyName: `Lotus Castings ${suffix.slice(3)}`,
    ...overrides,
  };
}

/** Signs `person` up through the API and returns their user. */
export async function createApplicant({ signInEmail, ...profile }) {
  const client = await createApiClient(signInEmail);
  return client.requestJson('PUT', '/profile', profile);
}

/** Signs up a person whose number matches no contact, and returns their email address. */
export async function createVisitor() {
  const person = buildPerson();
  await createApplicant(person);
  return person.signInEmail;
}

/** Creates the company of `person`, with them as a contact without an email. */
export async function createCustomer({ name, mobile, companyName }) {
  const coordinator = await createApiClient(ACCOUNTS.coordinator);
  return coordinator.postJson('/customers', {
    companyName,
    sites: [{ label: 'Foundry', address: 'Plot 12, MIDC Chakan, Pune 410501' }],
    contacts: [{ name, mobile }],
  });
}

export async function completeProfileSetup(page, { name, mobile, companyName }) {
  await getField(page, 'Full name').fill(name);
  await getField(page, 'Mobile number').fill(mobile);
  await getField(page, 'Company name').fill(companyName);
  await getButton(page, 'Continue').click();
}

/** Opens the coordinator's Onboarding tab, narrowed to the request of `person`. */
export async function findRequest(page, person) {
  await launchApp(page, ACCOUNTS.coordinator);
  await page.getByRole('searchbox').fill(person.signInEmail);
  await page.getByRole('radio', { name: 'All 1', exact: true }).waitFor();
  await getButton(page, 'Review').nth(1).waitFor({ state: 'detached' });
}

export async function openCustomer(page, companyName) {
  await openDashboardEntry(page, 'Customers');
  await page.getByRole('searchbox', { name: 'Company, contact or mobile' }).fill(companyName);
  await page.getByRole('button', { name: companyName }).click();
  await getButton(page, 'Edit customer').waitFor();
}
