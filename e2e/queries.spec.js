import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { ACCOUNTS, createApiClient, createJob } from './support/api';
import {
  chooseFiles,
  disconnectApi,
  getButton,
  getText,
  launchApp,
  openTab,
  test,
  waitForStoredText,
} from './support/app';
import {
  buildUniqueSubject,
  createQuery,
  fillQueryForm,
  openThread,
  sendReply,
} from './support/queries';
import { openReportEditor, PHOTO_PATHS } from './support/reportEditor';

function countLoadedPhotos(page) {
  return getButton(page, /^View Photo/)
    .locator('img')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
}

async function waitForStoredPhotos(page, photoIds) {
  const readPaths = async () =>
    (await (await caches.open('media')).keys()).map(({ url }) => url).join();
  for (const photoId of photoIds)
    await expect.poll(() => page.evaluate(readPaths)).toContain(photoId);
}

test('acceptance check 4: a product query is rejected with 8 characters and saved as open with 20', async ({
  page,
}) => {
  const subject = buildUniqueSubject('Price');
  const visitor = await launchApp(page, ACCOUNTS.visitor);
  await getButton(page, /Vayu S22/).click();
  await getButton(page, 'Raise query').click();

  await fillQueryForm(page, subject, 'How much');
  await getButton(page, 'Send query').click();
  await expect(getText(page, 'Write at least 10 characters.')).toBeVisible();

  await fillQueryForm(page, subject, 'Please send a quote.');
  await getButton(page, 'Send query').click();
  await expect(getText(page, 'Open')).toBeVisible();
  const { results } = await visitor.getJson(`/queries?search=${subject}`);
  expect(results).toMatchObject([{ status: 'open', product: { model: 'Vayu S22' } }]);
});

test('an unsent query and its photo are sent after a restart', async ({ page }) => {
  const subject = buildUniqueSubject('Price');
  await launchApp(page, ACCOUNTS.visitor);
  await getButton(page, /Vayu S22/).click();
  await getButton(page, 'Raise query').click();
  await chooseFiles(page, 'Gallery', PHOTO_PATHS[0]);
  await getText(page, '1 of 3 added').waitFor();
  await fillQueryForm(page, subject, 'Please quote for two units.');
  await waitForStoredText(page, 'Please quote for two units.');

  await page.reload();
  await openTab(page, 'Queries');
  await getButton(page, 'Raise query').click();
  await getButton(page, 'Send query').click();

  await getButton(page, 'Delete query').waitFor();
  await expect(getText(page, subject)).toBeVisible();
  await expect.poll(() => countLoadedPhotos(page)).toBe(1);
});

test("a coordinator's reply and its photo reach the visitor", async ({ page }) => {
  const { subject } = await createQuery(ACCOUNTS.visitor);
  await openThread(page, ACCOUNTS.coordinator, subject);
  await getButton(page, 'Add photos').click();
  await chooseFiles(page, 'Gallery', PHOTO_PATHS[0]);
  await sendReply(page, 'Two years.');
  await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('');

  await openThread(page, ACCOUNTS.visitor, subject);

  await expect(getText(page, 'Two years.')).toBeVisible();
  await expect.poll(() => countLoadedPhotos(page)).toBe(1);
});

test('a unit reported down is listed above a newer query for the coordinator', async ({ page }) => {
  await launchApp(page, ACCOUNTS.customer);
  await page.getByRole('searchbox').fill('VP10-40218');
  await getButton(page, /VP10-40218/).click();
  await getButton(page, 'Request service').click();
  await getButton(page, "It's down").click();
  await getText(page, 'Service request sent').waitFor();
  await createQuery(ACCOUNTS.visitor);

  await launchApp(page, ACCOUNTS.coordinator);
  await openTab(page, 'Queries');

  await expect(page.getByRole('button').filter({ hasText: 'Open' }).first()).toContainText(
    'VP10-40218 is down',
  );
});

test('a query with three photos becomes a job, and the engineer sees all three offline', async ({
  page,
}) => {
  const subject = buildUniqueSubject('Oil leak');
  const customer = await launchApp(page, ACCOUNTS.customer);
  await page.getByRole('searchbox').fill('VS37-00655');
  await getButton(page, /VS37-00655/).click();
  await getButton(page, 'Raise query').click();
  await fillQueryForm(page, subject, 'Oil is pooling under the cooler.');
  await chooseFiles(page, 'Gallery', PHOTO_PATHS);
  await getText(page, '3 of 3 added').waitFor();
  await getButton(page, 'Send query').click();
  await getText(page, 'Query sent').waitFor();
  const { results } = await customer.getJson(`/queries?search=${subject}`);
  const query = await customer.getJson(`/queries/${results[0].id}`);

  const job = await createJob('VS37-00655', { sourceQueryId: query.id });

  await launchApp(page, ACCOUNTS.engineer);
  await waitForStoredText(page, `"number":${job.number}`);
  await waitForStoredPhotos(page, query.messages[0].photoIds);
  await disconnectApi(page);
  await page.reload();
  await openReportEditor(page, job);
  await getButton(page, 'Job details').click();

  await expect(getText(page.getByRole('dialog'), 'Oil is pooling under the cooler.')).toBeVisible();
  await expect.poll(() => countLoadedPhotos(page)).toBe(3);
});

test('a job created from a query is prefilled, and the customer sees its visit', async ({
  page,
}) => {
  const customer = await createApiClient(ACCOUNTS.otherCustomer);
  const { results: equipment } = await customer.getJson('/equipment?search=VS22-10790');
  const query = await customer.postJson('/queries', {
    id: randomUUID(),
    subject: buildUniqueSubject('Stopped'),
    message: 'The motor does not start.',
    equipmentId: equipment[0].id,
    isEquipmentDown: true,
  });

  await openThread(page, ACCOUNTS.coordinator, query.subject);
  await getButton(page, 'Create job').click();
  await getText(page, 'New job').waitFor();
  await getButton(page, 'Create job').click();
  await getText(page, /^Job \d+ created$/).waitFor();

  const { results: jobs } = await customer.getJson(`/jobs?sourceQueryId=${query.id}`);
  expect(jobs).toMatchObject([{ type: 'breakdown', description: 'The motor does not start.' }]);
  await openThread(page, ACCOUNTS.otherCustomer, query.subject);
  await expect(getText(page, 'Visit booked')).toBeVisible();
});
