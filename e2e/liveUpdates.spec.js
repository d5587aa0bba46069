import { expect } from '@playwright/test';

import { ACCOUNTS, cancelJob, createJob } from './support/api';
import {
  test as appTest,
  disconnectApi,
  getButton,
  getField,
  getText,
  launchApp,
  openInbox,
  openTab,
  reconnectApi,
  setCondition,
} from './support/app';
import { buildPerson, createApplicant, createVisitor, findRequest } from './support/onboarding';
import { createQuery, openThread, postReply, sendReply } from './support/queries';
import { fetchMessages } from '../dev/preview/devApi';

// Shorter than the interval at which a pending visitor's app polls.
const LIVE_TIMEOUT = { timeout: 8000 };

const test = appTest.extend({
  coordinatorPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

async function createVisitorWithQuery() {
  const email = await createVisitor();
  return { email, query: await createQuery(email) };
}

/** Resolves to the page's next socket once the server has authenticated it. */
async function waitForReadySocket(page) {
  const socket = await page.waitForEvent('websocket', (candidate) =>
    candidate.url().endsWith('/live'),
  );
  await socket.waitForEvent('framereceived');
  return socket;
}

async function readMailBodies(email) {
  return (await fetchMessages(email)).map(({ body }) => body).join();
}

test('replies arrive on both sides with no refresh', async ({ page, coordinatorPage }) => {
  const { email, query } = await createVisitorWithQuery();
  await openThread(page, email, query.subject);
  await openThread(coordinatorPage, ACCOUNTS.coordinator, query.subject);

  await sendReply(coordinatorPage, 'Within two weeks.');
  await expect(getText(page, 'Within two weeks.')).toBeVisible(LIVE_TIMEOUT);

  await sendReply(page, 'Please send a quote.');
  await expect(getText(coordinatorPage, 'Please send a quote.')).toBeVisible(LIVE_TIMEOUT);
});

test("an approval switches the visitor's tabs with no refresh", async ({
  page,
  coordinatorPage,
}) => {
  const person = buildPerson();
  await createApplicant(person);
  await findRequest(coordinatorPage, person);
  await getButton(coordinatorPage, 'Review').click();
  await getButton(coordinatorPage, /New customer/).click();
  await getField(coordinatorPage, 'Address').fill('Plot 12, MIDC Chakan, Pune');
  await Promise.all([waitForReadySocket(page), launchApp(page, person.signInEmail)]);
  await page.getByRole('tab', { name: 'Products' }).waitFor();

  await getButton(coordinatorPage, 'Create and approve').click();

  await expect(page.getByRole('tab', { name: 'Equipment' })).toBeVisible(LIVE_TIMEOUT);
});

test('the bell counts a reply, and its row opens the thread', async ({ page }) => {
  const { email, query } = await createVisitorWithQuery();
  await Promise.all([waitForReadySocket(page), launchApp(page, email)]);

  await postReply(query, 'Within two weeks.');
  await getButton(page, 'Notifications, 1 unread').click();
  await getButton(page, /^New reply/).click();

  await expect(getText(page, 'Within two weeks.')).toBeVisible();
});

test("a new job appears in the engineer's open inbox", async ({ page }) => {
  await launchApp(page, ACCOUNTS.engineer);
  await openInbox(page);
  await getButton(page, /^Job/).first().waitFor();

  const job = await createJob('VS22-10482', {
    scheduledAt: new Date(Date.now() + 20 * 24 * 3_600_000).toISOString(),
  });

  await expect(getText(page, `Job ${job.number} is assigned to you`)).toBeVisible(LIVE_TIMEOUT);
  await cancelJob(job);
});

test('events resume after a lost connection', async ({ page }) => {
  const { email, query } = await createVisitorWithQuery();
  const [socket] = await Promise.all([
    waitForReadySocket(page),
    openThread(page, email, query.subject),
  ]);
  await Promise.all([socket.waitForEvent('close'), disconnectApi(page)]);
  await postReply(query, 'Sent while offline.');

  await Promise.all([waitForReadySocket(page), reconnectApi(page)]);
  await expect(getText(page, 'Sent while offline.')).toBeVisible();
  await postReply(query, 'Sent after reconnecting.');

  await expect(getText(page, 'Sent after reconnecting.')).toBeVisible(LIVE_TIMEOUT);
});

test("the preview's airplane mode cuts the socket", async ({ page, context }) => {
  const email = await createVisitor();
  const [socket] = await Promise.all([waitForReadySocket(page), launchApp(page, email)]);
  const controlPage = await context.newPage();
  await controlPage.goto('/status');

  await setCondition(controlPage, 'airplaneMode', true);

  await expect.poll(() => socket.isClosed()).toBe(true);
});

test('signing out on another phone ends the session', async ({ page }) => {
  const email = await createVisitor();
  const [, client] = await Promise.all([waitForReadySocket(page), launchApp(page, email)]);
  await getButton(page, /Vayu/).first().waitFor();

  await client.postJson('/auth/sign-out');

  await expect(page.getByLabel('Email')).toBeVisible(LIVE_TIMEOUT);
});

test('replies are emailed only while the switch in Profile is on', async ({ page }) => {
  const { email, query } = await createVisitorWithQuery();
  await launchApp(page, email);
  await openTab(page, 'Profile');
  const toggleEmail = () =>
    Promise.all([
      page.waitForResponse('**/notification-settings'),
      page.getByRole('switch').click(),
    ]);

  await toggleEmail();
  await postReply(query, 'Sent while off.');
  await toggleEmail();
  await postReply(query, 'Sent while on.');

  await expect.poll(() => readMailBodies(email)).toContain('Sent while on.');
  expect(await readMailBodies(email)).not.toContain('Sent while off.');
});
