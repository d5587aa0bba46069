import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { ACCOUNTS } from '../support/api';
import {
  buildApiPattern,
  holdRequests,
  ID,
  refetchQueries,
  respondWithEmptyPage,
  respondWithLongText,
  respondWithServerError,
} from '../support/apiResponses';
import {
  getButton,
  getText,
  launchApp,
  leaveScreen,
  openInbox,
  openScreen,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { openDashboardEntry } from '../support/dashboard';

// Each row is a screen: its name, the API path that it reads, its tab and the buttons that open it.
// A screen has no loading state once its data is cached, so a row precedes those that pass through
// its screen, and each account's first row is the screen that the app opens on.
const SCREENS_BY_ACCOUNT = {
  visitor: [
    ['products', '/products', 'Products'],
    ['product', `/products/${ID}`, 'Products', /Vayu S22/],
    ['visitor-queries', '/queries', 'Queries'],
    ['thread', `/queries/${ID}`, 'Queries', /Sizing for two/],
  ],
  customer: [
    ['equipment', '/equipment', 'Equipment'],
    ['customer-dashboard', '/dashboard', 'Dashboard'],
    ['reports', '/reports', 'Dashboard', 'View all: Latest reports'],
    ['report', `/reports/${ID}`, 'Dashboard', /Preventive/],
  ],
  engineer: [
    ['my-jobs', '/assignments', 'My Jobs'],
    ['engineer-equipment', '/equipment', 'Equipment'],
    ['notifications', '/notifications', 'My Jobs', /^Notifications/],
  ],
  salesEngineer: [
    ['meetings', '/meetings', 'Meetings'],
    ['enquiries', '/enquiries', 'Enquiries'],
    ['enquiry', `/enquiries/${ID}`, 'Enquiries', /Indus Polymers/],
  ],
  coordinator: [
    ['onboarding', '/onboarding', 'Onboarding'],
    ['applicant', `/onboarding/${ID}`, 'Onboarding', 'Review'],
    ['jobs', '/jobs', 'Jobs'],
    ['job', `/jobs/${ID}`, 'Jobs', /Job \d+/],
    ['unit', `/equipment/${ID}`, 'Jobs', /Job \d+/, /^Vayu/],
    ['coordinator-queries', '/queries', 'Queries'],
    ['coordinator-dashboard', '/dashboard', 'Dashboard'],
    ['customers', '/customers', 'Dashboard', 'Customers'],
    ['customer', `/customers/${ID}`, 'Dashboard', 'Customers', /Deccan Forge/],
    ['due-soon', '/planning/due-sites', 'Dashboard', 'Due soon'],
    ['needs-attention', '/planning/findings', 'Dashboard', /Needs attention/],
    ['meeting', `/meetings/${ID}`, 'Dashboard', /^Open pipeline/, /Indus Polymers/, /moulding/],
  ],
};

function isListPath(path) {
  return path !== '/dashboard' && !path.endsWith(ID);
}

async function captureFailureStates(page, name, heldRoutes) {
  await Promise.all(heldRoutes.map(respondWithServerError));
  await getText(page, "Couldn't load this").waitFor();
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureScreen(page, `${name}-error`);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await getButton(page, 'Retry').click();
  await getText(page, "You're offline").waitFor();
  await captureScreen(page, `${name}-offline`);
  await page.unroute(`${API_URL}/**`);
}

async function captureEmptyState(page, name, pattern) {
  await page.route(pattern, respondWithEmptyPage);
  await refetchScreen(page, pattern);
  await getButton(page, 'Retry').waitFor({ state: 'hidden' });
  await captureScreen(page, `${name}-empty`);
}

/** Captures the screen with long text, and the same content from the cache while offline. */
async function captureCachedState(page, name, pattern) {
  await page.route(pattern, respondWithLongText);
  await refetchScreen(page, pattern);
  await getButton(page, 'Retry').waitFor({ state: 'hidden' });
  await captureScreen(page, `${name}-long-text`);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await refetchQueries(page);
  // Earlier tabs stay rendered behind the current one, each with its own banner.
  const banner = getText(page, /^Offline\./).last();
  // A request that was sent before the block can still succeed, which briefly removes the banner.
  await expect(() => banner.scrollIntoViewIfNeeded()).toPass();
  await captureScreen(page, `${name}-offline-cached`);
  await page.unroute(`${API_URL}/**`);
}

function refetchScreen(page, pattern) {
  return Promise.all([page.waitForResponse(pattern), refetchQueries(page)]);
}

/** Captures each state of the screen that reads `path`, which `showScreen` navigates to. */
async function captureDataStates(page, name, path, showScreen) {
  const pattern = buildApiPattern(path);
  const heldRoutes = await holdRequests(page, pattern);
  await showScreen();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, `${name}-loading`);
  await page.route(pattern, respondWithServerError);
  await captureFailureStates(page, name, heldRoutes);
  if (isListPath(path)) await captureEmptyState(page, name, pattern);
  await captureCachedState(page, name, pattern);
  await page.unroute(pattern);
  await refetchScreen(page, pattern);
}

for (const [account, screens] of Object.entries(SCREENS_BY_ACCOUNT)) {
  test(`${account} screens in each data state`, async ({ page }) => {
    test.setTimeout(screens.length * 60_000);
    for (const [index, [name, path, tab, ...buttonNames]] of screens.entries()) {
      await captureDataStates(page, name, path, async () => {
        if (index === 0) await launchApp(page, ACCOUNTS[account]);
        await openScreen(page, tab, buttonNames);
      });
      await leaveScreen(page, buttonNames.length);
    }
  });
}

test('the Dismissed list in each data state', async ({ page }) => {
  await captureDataStates(page, 'dismissed', '/planning/dismissals', async () => {
    await openDashboardEntry(page, /Needs attention/);
    await page.getByRole('radio', { name: 'Dismissed' }).click();
  });
});

test('the report editor without its job', async ({ page }) => {
  const pattern = buildApiPattern('/assignments');
  const heldRoutes = await holdRequests(page, pattern);
  await launchApp(page, ACCOUNTS.engineer);
  await openInbox(page);
  await getButton(page, /assigned to you/)
    .first()
    .click();
  await page.getByRole('heading', { name: 'Service report' }).waitFor();
  await captureScreen(page, 'editor-loading');
  await page.route(pattern, respondWithServerError);
  await captureFailureStates(page, 'editor', heldRoutes);
  await page.route(pattern, respondWithEmptyPage);
  await getButton(page, 'Retry').click();
  await getText(page, 'This job is closed').waitFor();
  await captureScreen(page, 'editor-closed');
});
