import { ACCOUNTS, createJob } from '../support/api';
import { getButton, getText, launchApp, pressInDialog, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { openDashboardEntry } from '../support/dashboard';
import { openEquipment, registerEquipment } from '../support/dispatch';

const UNCONFIRMED_CUSTOMER = 'ganesh@pavana.example';

test('registration', async ({ page }) => {
  await openDashboardEntry(page, 'Equipment');
  await getButton(page, /Vayu/).first().waitFor();
  await captureScreen(page, 'list');
  await getButton(page, 'New unit').click();
  await getButton(page, 'Add unit').click();
  await captureScreen(page, 'form-validation');
  await page.getByRole('textbox', { name: 'Notes' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-service');
});

test('editing, correction and decommissioning', async ({ page }) => {
  const equipment = await registerEquipment();
  await createJob(equipment.serialNo);
  await openDashboardEntry(page, 'Equipment');
  await openEquipment(page, equipment);
  await getText(page, 'Open jobs').waitFor();
  await getButton(page, 'Manage').click();
  await captureScreen(page, 'manage');
  await pressInDialog(page, /Correct running hours/);
  await page.getByRole('textbox', { name: 'Correct reading' }).fill('5,200');
  await page.getByRole('radio', { name: 'Typing mistake' }).click();
  await captureScreen(page, 'hours-correction');
  await getButton(page, 'Save correction').click();
  await getText(page, 'Hours corrected').scrollIntoViewIfNeeded();
  await getText(page, 'Running hours corrected').waitFor({ state: 'hidden' });
  await captureScreen(page, 'detail');
  await getButton(page, 'Edit unit').click();
  await captureScreen(page, 'form-edit');
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Manage').click();
  await pressInDialog(page, /Stop servicing/);
  await getText(page, /1 open job will be cancelled/).waitFor();
  await captureScreen(page, 'decommission-warning');
  await pressInDialog(page, 'Decommission');
  await getButton(page, 'Return to service').waitFor();
  await captureScreen(page, 'decommissioned');
});

test("customer's form", async ({ page }) => {
  await launchApp(page, ACCOUNTS.customer);
  await openEquipment(page, { serialNo: 'VS37-00655' });
  await getButton(page, 'Edit unit').click();
  await captureScreen(page, 'form-customer');
});

test('unconfirmed customer', async ({ page }) => {
  await launchApp(page, UNCONFIRMED_CUSTOMER);
  await getButton(page, /Vayu/).first().waitFor();
  await captureScreen(page, 'unconfirmed-list');
  await openEquipment(page, { serialNo: 'VS37-01133' });
  await getText(page, /^History and edits open/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'unconfirmed-detail');
});
