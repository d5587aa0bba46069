import { ACCOUNTS } from './api';
import { getButton, launchApp, openTab } from './app';

/** Opens the dashboard of `email` and returns that user's API client. */
export async function openDashboard(page, email) {
  const client = await launchApp(page, email);
  await openTab(page, 'Dashboard');
  await page
    .getByRole('heading', { name: /by status$/ })
    .first()
    .waitFor();
  return client;
}

/** Signs in as the coordinator and presses the dashboard's button `name`. */
export async function openDashboardEntry(page, name) {
  await launchApp(page, ACCOUNTS.coordinator);
  await openTab(page, 'Dashboard');
  await getButton(page, name).click();
}
