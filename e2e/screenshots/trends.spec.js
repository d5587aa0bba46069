import { API_URL } from '../support/addresses';
import { ACCOUNTS, cancelJob } from '../support/api';
import { holdRequests } from '../support/apiResponses';
import { getButton, getText, launchApp, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { openEquipment } from '../support/dispatch';
import { openReportEditor } from '../support/reportEditor';
import { chooseParameter, createEquipmentWithHistory, createRepeatJob } from '../support/trends';

test('demo history', async ({ page }) => {
  await launchApp(page, ACCOUNTS.otherCustomer);
  await openEquipment(page, { serialNo: 'VS22-10533' });
  await getText(page, 'Estimates').waitFor();
  await captureScreen(page, 'falling');
  await getText(page, /^The last meter reading/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'forecast');
  await getButton(page, /^Discharge pressure/).click();
  await captureScreen(page, 'parameters');
});

test('negative and one-sided ranges', async ({ page }) => {
  await launchApp(page, ACCOUNTS.customer);
  await openEquipment(page, { serialNo: 'VD60-00412' });
  await chooseParameter(page, 'Pressure dew point');
  await captureScreen(page, 'negative-range');
  await chooseParameter(page, 'Inlet temperature');
  await captureScreen(page, 'one-sided-range');
});

for (const [name, temperatures, expectedText] of [
  ['empty', [], 'No readings yet'],
  ['one-reading', [82], /One reading so far/],
  ['rising', [75, 76, 78, 81, 86, 91], 'Rising'],
  ['out-of-range', [80, 82, 79, 66, 84, 83, 104], 'Out of range'],
]) {
  test(`${name} chart`, async ({ page }) => {
    const equipment = await createEquipmentWithHistory(temperatures);
    await launchApp(page, ACCOUNTS.otherCustomer);
    await openEquipment(page, equipment);
    await getText(page, expectedText).waitFor();
    await captureScreen(page, name);
  });
}

test('error and loading', async ({ page }) => {
  await page.route(`${API_URL}/equipment/*/trends`, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await holdRequests(page, `${API_URL}/equipment/*/hours-forecast`);
  await launchApp(page, ACCOUNTS.customer);
  await openEquipment(page, { serialNo: 'VD60-00412' });
  await getText(page, /Couldn't be loaded/).waitFor();
  await captureScreen(page, 'error-and-loading');
});

test('before the visit', async ({ page }) => {
  const job = await createRepeatJob();
  await launchApp(page, ACCOUNTS.engineer);
  await openReportEditor(page, job);
  await getText(page, 'Rising').waitFor();
  await captureScreen(page, 'last-visit');
  await getButton(page, 'Checklist').click();
  await getText(page, /^Last visit/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'last-visit-checklist');
  await cancelJob(job);
});
