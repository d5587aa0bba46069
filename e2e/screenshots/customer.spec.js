import { ACCOUNTS } from '../support/api';
import { getButton, getText, launchApp, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('equipment and report', async ({ page }) => {
  await launchApp(page, ACCOUNTS.customer);
  await getButton(page, /VS22-10482/).waitFor();
  await captureScreen(page, 'equipment');
  await getButton(page, 'All sites').click();
  await captureScreen(page, 'equipment-site-filter');
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('searchbox').fill('turbine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'equipment-no-results');
  await getButton(page, 'Clear filters').click();
  await getButton(page, /VS22-10482/).click();
  await getButton(page, /Preventive service/)
    .first()
    .waitFor();
  await captureScreen(page, 'equipment-detail');
  await getButton(page, /Preventive service/)
    .first()
    .click();
  await getText(page, 'Readings').waitFor();
  await captureScreen(page, 'report');
  await getText(page, /^Location/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-sign-off');
  await getButton(page, /^View /)
    .first()
    .click();
  await captureScreen(page, 'report-photo');
});
