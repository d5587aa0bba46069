import { expect } from '@playwright/test';

import { ACCOUNTS, createApiClient } from './support/api';
import {
  disconnectApi,
  getButton,
  getField,
  getText,
  launchApp,
  openTab,
  reconnectApi,
  setCondition,
  test,
  waitForStoredText,
} from './support/app';
import {
  chooseModel,
  createMeeting,
  fillNewMeeting,
  fillStatusChange,
  generateCompanyName,
} from './support/sales';
import { formatDateTime, setDealerTimeZone } from '../src/utils/dates';

async function findMeetings(client, search) {
  return (await client.getJson(`/meetings?search=${encodeURIComponent(search)}`)).results;
}

async function openNewEnquiry(page) {
  const meeting = await createMeeting(await createApiClient(ACCOUNTS.salesEngineer));
  const client = await launchApp(page, ACCOUNTS.salesEngineer);
  await openTab(page, 'Enquiries');
  await getButton(page, new RegExp(meeting.companyName)).click();
  return { client, meeting };
}

test('acceptance check 10: the history shows a status change with its user and time', async ({
  page,
}) => {
  const { client, meeting } = await openNewEnquiry(page);

  await fillStatusChange(page, 'quoted', 'Sent the offer for two units.');
  await getButton(page, 'Save status').click();

  const entry = getText(page, 'New → Quoted').locator('..');
  await expect(entry).toContainText('Sent the offer for two units.');
  const { statusChanges } = await client.getJson(`/enquiries/${meeting.enquiries[0].id}`);
  setDealerTimeZone(client.user.timeZone);
  await expect(entry).toContainText(`Vikram Rao · ${formatDateTime(statusChanges[0].at)}`);
});

test('acceptance check 12: with location denied, a meeting is saved without coordinates', async ({
  page,
}) => {
  const companyName = generateCompanyName('Tapi Gears');
  const client = await launchApp(page, ACCOUNTS.salesEngineer);
  await setCondition(page, 'locationDenied', true);

  await fillNewMeeting(page, companyName);
  await getButton(page, 'Save meeting').click();

  await expect(getButton(page, new RegExp(companyName))).toContainText('Location not captured');
  await expect
    .poll(() => findMeetings(client, companyName))
    .toMatchObject([{ lat: null, lng: null }]);
});

test('a meeting saved offline survives a restart and arrives once', async ({ page }) => {
  const contactName = generateCompanyName('Ramesh');
  const client = await launchApp(page, ACCOUNTS.salesEngineer);
  await waitForStoredText(page, '["sales","customerNames"]');
  await waitForStoredText(page, '["sales","products"]');
  await disconnectApi(page);
  await page.reload();
  await fillNewMeeting(page, 'kaveri tex');
  await getButton(page, 'Kaveri Textiles').click();
  await getField(page, 'Contact person').fill(contactName);
  await getButton(page, 'Add enquiry').click();
  await chooseModel(page, 'Vayu S37');
  await getField(page, 'Budget').fill('₹ 12,50,000');
  await getButton(page, 'Save meeting').click();
  await expect(getText(page, 'Queued')).toBeVisible();
  await waitForStoredText(page, '"lat":18.6298,');

  await page.reload();
  await expect(getButton(page, new RegExp(contactName))).toContainText('Queued');
  await reconnectApi(page);

  await expect
    .poll(() => findMeetings(client, contactName))
    .toMatchObject([
      {
        customerId: expect.any(String),
        contactMobile: '+919800000042',
        lat: 18.6298,
        enquiries: [{ budget: 1250000, product: { model: 'Vayu S37' } }],
      },
    ]);
  await expect(getButton(page, new RegExp(contactName))).not.toContainText(/Queued|Sending/);
});

test('a lost enquiry is reopened as a new one', async ({ page }) => {
  const { client, meeting } = await openNewEnquiry(page);
  await fillStatusChange(page, 'lost', 'Postponed.');
  await getButton(page, 'Save status').click();
  await getButton(page, 'Mark as lost').click();

  await getButton(page, 'Reopen').click();
  await getButton(page, 'Create enquiry').click();

  await expect(getText(page, 'Enquiry reopened')).toBeVisible();
  const { enquiries } = await client.getJson(`/meetings/${meeting.id}`);
  expect(enquiries.map(({ status }) => status)).toEqual(['new', 'lost']);
});

test('deleting a meeting deletes its enquiry', async ({ page }) => {
  const { client, meeting } = await openNewEnquiry(page);
  await getButton(page, /Present units/).click();

  await getButton(page, 'Delete meeting').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Meeting deleted')).toBeVisible();
  const response = await client.sendRequest('GET', `/enquiries/${meeting.enquiries[0].id}`);
  expect(response.status).toBe(404);
});
