import { API_URL } from '../support/addresses';
import { ACCOUNTS } from '../support/api';
import { getButton, getText, scrollToHeading, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { openDashboard } from '../support/dashboard';
import { buildPerson, createApplicant, createCustomer } from '../support/onboarding';

const DASHBOARD_URL = `${API_URL}/dashboard`;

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
  await getButton(page, /^Choose a week/).click();
  await captureScreen(page, 'coordinator-weeks');
  await getButton(page.getByRole('dialog'), /: [1-9]\d* reports$/)
    .first()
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
  await getButton(page, 'Go back').click();
  await getButton(page, /^Due within 30 days/).click();
  await page.getByRole('heading', { name: 'Due within 30 days' }).waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
  await captureScreen(page, 'due-equipment');
});

test('lists behind the figures', async ({ page }) => {
  await openDashboard(page, ACCOUNTS.coordinator);
  for (const [name, buttonName, rowName] of [
    ['open-queries', /^Open queries/, /Vayu S22 is down/],
    ['unassigned-jobs', /^Unassigned jobs/, /Job \d+/],
    ['enquiries', /^Open pipeline/, /Vayu/],
    ['products', 'Products', /Vayu/],
    ['coordinator-profile', 'Open profile', 'Sign out'],
  ]) {
    await getButton(page, buttonName).click();
    await getButton(page, rowName).first().waitFor();
    await captureScreen(page, name);
    await getButton(page, 'Go back').click();
  }
});

test('sales engineer', async ({ page }) => {
  await openDashboard(page, ACCOUNTS.salesEngineer);
  await captureScreen(page, 'sales');
  await getButton(page, 'Open profile').click();
  await getButton(page, 'Sign out').waitFor();
  await captureScreen(page, 'sales-profile');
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
