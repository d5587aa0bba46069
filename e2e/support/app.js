import { test as baseTest, expect } from '@playwright/test';

import { API_URL } from './addresses';
import { createApiClient } from './api';
import { blockLiveSockets, interceptLiveSockets, unblockLiveSockets } from './liveSocket';

// Chromium logs every rejected or aborted request as a console error.
const NETWORK_ERROR = /Failed to load resource|WebSocket connection/;

/** Fails a test if the app throws or logs an error that does not match `expectedError`. */
export const test = baseTest.extend({
  expectedError: [null, { option: true }],
  page: async ({ page, expectedError }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR.test(message.text()))
        errors.push(message.text());
    });
    await interceptLiveSockets(page);
    await runTest(page);
    expect(errors.filter((error) => !expectedError?.test(error))).toEqual([]);
  },
});

/** Launches the app signed in as `email` and returns that user's API client. */
export async function launchApp(page, email) {
  const client = await createApiClient(email);
  await interceptLiveSockets(page);
  // Metro's status page gives access to the origin's storage without loading the app.
  await page.goto('/status');
  await page.evaluate(
    (session) => localStorage.setItem('session', session),
    JSON.stringify({ token: client.token, user: client.user }),
  );
  await page.goto('/');
  return client;
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens under the top one stay mounted but hidden, so only visible text is matched. */
export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
}

/** Presses `name` in the open sheet or dialog. */
export function pressInDialog(page, name) {
  return getButton(page.getByRole('dialog'), name).click();
}

export function openInbox(page) {
  return getButton(page, /^Notifications/).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Opens `tab` and presses the first button that matches each of `buttonNames`. */
export async function openScreen(page, tab, buttonNames) {
  await openTab(page, tab);
  for (const name of buttonNames) await getButton(page, name).first().click();
}

export async function leaveScreen(page, stackDepth) {
  for (let index = 0; index < stackDepth; index++) await getButton(page, 'Go back').click();
}

export function setCondition(page, condition, isActive) {
  return page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [condition, String(isActive)],
  );
}

/** Blocks the API only, so that the page can still be reloaded to simulate a restart. */
export async function disconnectApi(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await blockLiveSockets(page);
}

export async function reconnectApi(page) {
  await page.unroute(`${API_URL}/**`);
  unblockLiveSockets(page);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

export async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

/** Waits until the signed-in user's database contains `text`; it is written once a second. */
export function waitForStoredText(page, text) {
  const readDatabase = async () => {
    const { user } = JSON.parse(localStorage.getItem('session'));
    const response = await (await caches.open('databases')).match(`/${user.id}.db`);
    return response ? response.text() : '';
  };
  return expect.poll(async () => (await page.evaluate(readDatabase)).includes(text)).toBe(true);
}
