import { ACCOUNTS, createJob } from '../support/api';
import {
  buildApiPattern,
  refetchQueries,
  respondWithEmptyPage,
  respondWithServerError,
} from '../support/apiResponses';
import { getButton, getText, launchApp, openTab, test } from '../support/app';
import { captureScreen } from '../support/capture';
import {
  openEquipment,
  openEquipmentList,
  pressInDialog,
  registerEquipment,
} from '../support/dispatch';
import { completeReport, PHOTO_PATHS } from '../support/reportEditor';

function rejectRequest(route, status, message) {
  return route.fulfill({ status, json: { errors: [{ code: 'rejected', message, field: null }] } });
}

test('a report that is sending, rejected and corrected', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo);
  await launchApp(page, ACCOUNTS.engineer);
  await completeReport(page, job, { photoPaths: PHOTO_PATHS.slice(0, 1) });
  const submitPattern = buildApiPattern('/reports/[^/]+/submit');
  await page.route(submitPattern, (route) =>
    rejectRequest(route, 400, "Running hours can't be less than 53,000."),
  );
  await getButton(page, 'Submit report').click();
  await getText(page, 'Report not sent').waitFor();
  await captureScreen(page, 'report-not-sent');
  await getButton(page, 'View uploads').click();
  await getButton(page, 'Edit report').click();
  await captureScreen(page, 'report-correction');
  await page.route(submitPattern, () => undefined);
  await getButton(page, 'Summary').click();
  await getButton(page, 'Submit report').click();
  await getButton(page, 'View uploads').click();
  await getText(page, '2 of 2 files').waitFor();
  await captureScreen(page, 'report-sending');
});

test('a failed refresh and a refused record', async ({ page }) => {
  await launchApp(page, ACCOUNTS.customer);
  await getButton(page, /VP5-22031/).waitFor();
  await page.route(buildApiPattern('/equipment'), respondWithServerError);
  await refetchQueries(page);
  await getText(page, /^Couldn't refresh/).waitFor();
  await captureScreen(page, 'refresh-failed');
  await page.route(buildApiPattern('/equipment/[0-9a-f-]{36}'), (route) =>
    rejectRequest(route, 403, "You don't have access to this."),
  );
  await getButton(page, /VP5-22031/).click();
  await getText(page, "You don't have access to this.").waitFor();
  await captureScreen(page, 'record-refused');
});

test('a form that is invalid and then discarded', async ({ page }) => {
  const equipment = await registerEquipment();
  await launchApp(page, ACCOUNTS.coordinator);
  await openEquipmentList(page);
  await openEquipment(page, equipment);
  await getButton(page, 'Manage').click();
  await getButton(page, /Correct running hours/).click();
  await page.getByLabel('Correct reading').fill('5.2.0');
  await getButton(page, 'Save correction').click();
  await captureScreen(page, 'form-invalid');
  await getButton(page, 'Go back').click();
  await captureScreen(page, 'form-discard');
  await pressInDialog(page, 'Discard');
});

test('a select sheet in each data state', async ({ page }) => {
  await launchApp(page, ACCOUNTS.engineer);
  await openTab(page, 'Equipment');
  const pattern = buildApiPattern('/sites');
  const heldRoutes = [];
  await page.route(pattern, (route) => heldRoutes.push(route));
  await getButton(page, 'All sites').click();
  await captureScreen(page, 'sheet-loading');
  await Promise.all(heldRoutes.map(respondWithServerError));
  await captureScreen(page, 'sheet-error');
  await page.route(pattern, respondWithEmptyPage);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'sheet-empty');
});
