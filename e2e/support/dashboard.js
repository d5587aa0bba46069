import { launchApp, openTab } from './app';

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
