import { API_URL } from '../support/addresses';
import { ACCOUNTS } from '../support/api';
import {
  disconnectApi,
  getButton,
  getText,
  launchApp,
  openTab,
  test,
  waitForStoredText,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { openDashboard } from '../support/dashboard';
import { buildPerson, createApplicant, createCustomer } from '../support/onboarding';

const DASHBOARD_URL = `${API_URL}/dashboard`;

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
}

/** The demo database is never empty, so the figures are removed from the real response. */
function clearFigures(page) {
  return page.route(DASHBOARD_URL, async (route) => {
    const response = await route.fetch();
    const { role, reportsByWeek } = await response.json();
    const json = {
      role,
      openQueryCount: 0,
      jobsByGroup: [],
      reportsByWeek: reportsByWeek?.map((week) => ({ ...week, count: 0 })),
      equipmentByStatus: [],
      enquiriesByStatus: [],
      recentlyClosedByStatus: [],
    };
    await route.fulfill({ response, json });
  });
}

test('coordinator', async ({ page }) => {
  await openDashboard(page, ACCOUNTS.coordinator);
  await captureScreen(page, 'coordinator');
  await scrollToHeading(page, 'Sales team');
  await captureScreen(page, 'coordinator-sales');
  await scrollToHeading(page, 'Reports per week');
  await captureScreen(page, 'coordinator-reports');
  await getButton(page, /: [1-9]\d* reports$/)
    .last()
    .click();
  await page.getByTestId('report-card').first().waitFor();
  await captureScreen(page, 'report-list-week');
  await page.getByRole('searchbox').fill('turbine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'report-list-no-results');
});

test('customer', async ({ page }) => {
  await openDashboard(page, ACCOUNTS.customer);
  await captureScreen(page, 'customer');
  await scrollToHeading(page, 'Latest reports');
  await captureScreen(page, 'customer-reports');
  await getButton(page, 'View all: Latest reports').click();
  await page.getByTestId('report-card').first().waitFor();
  await captureScreen(page, 'report-list');
});

test('sales engineer, online and offline', async ({ page }) => {
  await openDashboard(page, ACCOUNTS.salesEngineer);
  await captureScreen(page, 'sales');
  await waitForStoredText(page, 'recentlyClosedByStatus');
  await disconnectApi(page);
  await page.reload();
  await openTab(page, 'Dashboard');
  await getText(page, 'Won versus lost').waitFor();
  await captureScreen(page, 'state-offline');
});

test('unconfirmed customer without equipment', async ({ page }) => {
  const person = buildPerson();
  await createCustomer(person);
  await createApplicant(person);
  await openDashboard(page, person.signInEmail);
  await captureScreen(page, 'zero-customer');
  await scrollToHeading(page, 'Latest reports');
  await captureScreen(page, 'state-unconfirmed');
});

test('staff zero states', async ({ page }) => {
  await clearFigures(page);
  await openDashboard(page, ACCOUNTS.coordinator);
  await captureScreen(page, 'zero-coordinator');
  await scrollToHeading(page, 'Jobs by status');
  await captureScreen(page, 'zero-coordinator-charts');
  await openDashboard(page, ACCOUNTS.salesEngineer);
  await captureScreen(page, 'zero-sales');
});

test('loading and error', async ({ page }) => {
  const pendingRoutes = [];
  await page.route(DASHBOARD_URL, (route) => pendingRoutes.push(route));
  await launchApp(page, ACCOUNTS.coordinator);
  await openTab(page, 'Dashboard');
  await captureScreen(page, 'state-loading');
  await disconnectApi(page);
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureScreen(page, 'state-error');
});
