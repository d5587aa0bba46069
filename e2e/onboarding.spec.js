import { expect } from '@playwright/test';

import { ACCOUNTS, createApiClient } from './support/api';
import { getButton, getField, getText, launchApp, openTab, test } from './support/app';
import { openDashboardEntry } from './support/dashboard';
import {
  buildPerson,
  completeProfileSetup,
  createApplicant,
  createCustomer,
  findRequest,
  openCustomer,
} from './support/onboarding';
import { waitForNewCode } from '../dev/preview/devApi';

const CUSTOMER_TABS = [/Equipment/, /Queries/, /Dashboard/, /Profile/];
const VISITOR_TABS = [/Products/, /Queries/, /Profile/];

async function signInAsNewUser(page, email) {
  await page.goto('/');
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Sign in').click();
  await page.getByLabel('6-digit code').fill(await waitForNewCode(email));
}

async function fetchUser(person) {
  return (await createApiClient(person.signInEmail)).user;
}

test("acceptance check 1: a new user with a contact's number is linked and sees the Equipment tab", async ({
  page,
}) => {
  const person = buildPerson({ mobile: '+919800000001' });
  await createCustomer(person);
  await signInAsNewUser(page, person.signInEmail);

  await completeProfileSetup(page, { ...person, mobile: '098000-00001' });

  await expect(getText(page, `Linked to ${person.companyName}`)).toBeVisible();
  await getButton(page, 'View equipment').click();
  await expect(page.getByRole('tab')).toHaveText(CUSTOMER_TABS);
});

test('acceptance check 2: a new user with an unmatched number is a visitor in the Onboarding list', async ({
  page,
}) => {
  const person = buildPerson();
  await signInAsNewUser(page, person.signInEmail);

  await completeProfileSetup(page, person);

  await expect(page.getByRole('tab')).toHaveText(VISITOR_TABS);
  await findRequest(page, person);
  await expect(getText(page, person.companyName)).toBeVisible();
});

test("acceptance check 3: approval against a new customer switches the visitor's tabs on refresh", async ({
  page,
  browser,
}) => {
  const person = buildPerson();
  await createApplicant(person);
  const visitorPage = await browser.newPage();
  await launchApp(visitorPage, person.signInEmail);
  await expect(visitorPage.getByRole('tab')).toHaveText(VISITOR_TABS);
  await findRequest(page, person);
  await getButton(page, 'Review').click();
  await getButton(page, /New customer/).click();
  await getField(page, 'Address').fill('Plot 12, MIDC Chakan, Pune');

  await getButton(page, 'Create and approve').click();
  await getText(page, 'Linked users').waitFor();
  await visitorPage.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(visitorPage.getByRole('tab')).toHaveText(CUSTOMER_TABS);
  await visitorPage.close();
});

test('a request is approved against a suggested customer', async ({ page }) => {
  const customer = await createCustomer(buildPerson());
  const person = buildPerson({ companyName: `${customer.companyName} Pvt Ltd` });
  await createApplicant(person);
  await findRequest(page, person);
  await getButton(page, 'Review').click();

  await page.getByRole('radio', { name: customer.companyName }).click();
  await getButton(page, 'Approve').click();

  await getText(page, 'No matches').waitFor();
  expect(await fetchUser(person)).toMatchObject({ customerId: customer.id, isLinkConfirmed: true });
});

test('a rejected visitor reads the reason and asks again', async ({ page }) => {
  const person = buildPerson();
  await createApplicant(person);
  await findRequest(page, person);
  await getButton(page, 'Review').click();
  await getButton(page, 'Reject').click();
  await getField(page, 'Reason').fill('Use your work number.');
  await getButton(page, 'Reject request').click();
  await getText(page, 'No matches').waitFor();
  await launchApp(page, person.signInEmail);
  await openTab(page, 'Profile');
  await expect(getText(page, 'Use your work number.')).toBeVisible();

  await getButton(page, 'Correct and ask again').click();
  await getField(page, 'Mobile number').fill(buildPerson().mobile);
  await getButton(page, 'Save and ask again').click();

  await expect(getText(page, 'Waiting for approval')).toBeVisible();
});

test('one tap confirms a link made by number', async ({ page }) => {
  const person = buildPerson();
  await createCustomer(person);
  await createApplicant(person);
  await findRequest(page, person);

  await getButton(page, 'Confirm').click();

  await getText(page, 'No matches').waitFor();
  expect((await fetchUser(person)).isLinkConfirmed).toBe(true);
});

test('an unlinked user returns to the visitor tabs on refresh', async ({ page }) => {
  const person = buildPerson();
  await createCustomer(person);
  const user = await createApplicant(person);
  const coordinator = await createApiClient(ACCOUNTS.coordinator);
  await launchApp(page, person.signInEmail);
  await getText(page, 'No equipment yet').waitFor();

  await coordinator.postJson(`/onboarding/${user.id}/unlink`);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByRole('tab')).toHaveText(VISITOR_TABS);
});

test('the address of a deleted account starts a new, empty one', async ({ page }) => {
  const person = buildPerson();
  await createApplicant(person);
  await launchApp(page, person.signInEmail);
  await openTab(page, 'Profile');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();

  await getButton(page, 'Sign in').waitFor();
  expect(await fetchUser(person)).toMatchObject({ name: '', mobile: '' });
});

test('a duplicate contact number names the customer that has it', async ({ page }) => {
  const person = buildPerson();
  await createCustomer(person);
  await openDashboardEntry(page, 'Customers');
  await getButton(page, 'Add customer').click();
  await getField(page, 'Company name').fill('Second company');
  await getField(page, 'Address').fill('Pune');
  await getField(page, 'Name').fill('Second contact');
  await getField(page, 'Mobile number').fill(person.mobile);

  await getButton(page, 'Save customer').click();

  await expect(
    getText(page, `This number belongs to Asha Verma at ${person.companyName}.`),
  ).toBeVisible();
});

test("an added site appears on the customer's screen", async ({ page }) => {
  const { companyName } = await createCustomer(buildPerson());
  await openCustomer(page, companyName);
  await getButton(page, 'Add site').click();
  await getField(page, 'Site name').fill('Machine shop');
  await getField(page, 'Address').fill('Gat 4, Talawade');

  await getButton(page, 'Save site').click();

  await expect(getButton(page, /Machine shop/)).toBeVisible();
});
