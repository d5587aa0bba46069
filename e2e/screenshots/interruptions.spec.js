import { randomUUID } from 'node:crypto';

import { ACCOUNTS, cancelJob, createJob } from '../support/api';
import {
  buildApiPattern,
  holdRequests,
  ID,
  refetchQueries,
  respondWithEmptyPage,
  respondWithRejection,
  respondWithServerError,
} from '../support/apiResponses';
import {
  getButton,
  getText,
  launchApp,
  openInbox,
  openScreen,
  openTab,
  pressInDialog,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { openDashboardEntry } from '../support/dashboard';
import { openEquipment, openJobDetail, registerEquipment } from '../support/dispatch';
import {
  completeReport,
  fillReadings,
  openReportEditor,
  PHOTO_PATHS,
} from '../support/reportEditor';

test('a report that is sending, rejected and corrected', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo);
  await launchApp(page, ACCOUNTS.engineer);
  await completeReport(page, job, { photoPaths: PHOTO_PATHS.slice(0, 1) });
  const submitPattern = buildApiPattern('/reports/[^/]+/submit');
  await page.route(submitPattern, (route) =>
    respondWithRejection(route, 400, "Running hours can't be less than 53,000."),
  );
  await getButton(page, 'Submit report').click();
  await getText(page, 'Report not sent').waitFor();
  await captureScreen(page, 'report-not-sent');
  await getButton(page, 'View uploads').click();
  await getButton(page, 'Edit report').click();
  await captureScreen(page, 'report-correction');
  await holdRequests(page, submitPattern);
  await getButton(page, 'Summary').click();
  await getButton(page, 'Submit report').click();
  await getButton(page, 'View uploads').click();
  await getText(page, '2 of 2 files').waitFor();
  await captureScreen(page, 'report-sending');
});

test('a report that is left half done', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo);
  await launchApp(page, ACCOUNTS.engineer);
  await openReportEditor(page, job);
  await fillReadings(page);
  await getButton(page, 'Go back').click();
  await getButton(page, 'Resume report').scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-in-progress');
  await getButton(page, 'Resume report').click();
  await getButton(page, 'Job details').click();
  await pressInDialog(page, 'Delete draft');
  await getButton(page, 'Close').waitFor({ state: 'hidden' });
  await captureScreen(page, 'draft-deletion');
  await cancelJob(job);
});

test('a report with a photo that the server refuses', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo);
  await page.route(buildApiPattern('/attachments'), (route) =>
    route.fulfill({
      status: 400,
      json: { errors: [{ code: 'invalid', message: 'This image is damaged.', field: 'file' }] },
    }),
  );
  await launchApp(page, ACCOUNTS.engineer);
  await completeReport(page, job, { photoPaths: PHOTO_PATHS.slice(0, 1) });
  await getButton(page, 'Submit report').click();
  await getButton(page, 'Back to jobs').click();
  const banner = getButton(page, /couldn't be sent/);
  await banner.scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-jobs-not-sent');
  await banner.click();
  await getButton(page, 'Send without it').waitFor();
  await captureScreen(page, 'photo-refused');
  await cancelJob(job);
});

test('a signed report that is edited to unlikely hours', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo);
  await launchApp(page, ACCOUNTS.engineer);
  await completeReport(page, job);
  await page.getByLabel('Running hours').fill('99000');
  await getText(page, 'Change the signed report?').waitFor();
  await captureScreen(page, 'signed-report-change');
  await pressInDialog(page, 'Clear signature');
  await getButton(page, 'Add signature').waitFor();
  await page.getByLabel('Running hours').fill('99000');
  await getButton(page, 'Add signature').click();
  await getButton(page, 'Correct it').waitFor();
  await captureScreen(page, 'unlikely-hours');
  await cancelJob(job);
});

test.describe('a phone whose storage is full', () => {
  test.use({ expectedError: /Storage is full/ });

  test('marks the report as not saved', async ({ page }) => {
    const job = await createJob((await registerEquipment()).serialNo);
    await launchApp(page, ACCOUNTS.engineer);
    await openReportEditor(page, job);
    // The preview stores its database in Cache Storage.
    await page.evaluate(() => {
      Cache.prototype.put = () => Promise.reject(new Error('Storage is full'));
    });
    await page.getByRole('textbox', { name: 'Discharge pressure' }).fill('7.5');
    await getText(page, 'Not saved').waitFor();
    await captureScreen(page, 'report-not-saved');
    await cancelJob(job);
  });
});

test('a form that is left while it is saving', async ({ page }) => {
  await launchApp(page, ACCOUNTS.customer);
  await holdRequests(page, buildApiPattern('/profile'));
  await openScreen(page, 'Profile', ['Edit profile', 'Save profile', 'Go back']);
  await getText(page, 'Leave while saving?').waitFor();
  await captureScreen(page, 'form-saving');
});

test('a session that has ended', async ({ page }) => {
  const client = await launchApp(page, ACCOUNTS.otherEngineer);
  await getButton(page, 'Open profile').waitFor();
  await client.postJson('/auth/sign-out', {});
  await getText(page, /^Your session has ended/).waitFor();
  await captureScreen(page, 'session-ended');
});

test('a failed refresh and a refused record', async ({ page }) => {
  await launchApp(page, ACCOUNTS.customer);
  await getButton(page, /VP5-22031/).waitFor();
  await page.route(buildApiPattern('/equipment'), respondWithServerError);
  await refetchQueries(page);
  await getText(page, /^Couldn't refresh/).waitFor();
  await captureScreen(page, 'refresh-failed');
  await page.route(buildApiPattern(`/equipment/${ID}`), (route) =>
    respondWithRejection(route, 403, "You don't have access to this."),
  );
  await getButton(page, /VP5-22031/).click();
  await getText(page, "You don't have access to this.").waitFor();
  await captureScreen(page, 'record-refused');
});

test('a form that is invalid and then discarded', async ({ page }) => {
  const equipment = await registerEquipment();
  await openDashboardEntry(page, 'Equipment');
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
  const heldRoutes = await holdRequests(page, pattern);
  await getButton(page, 'All sites').click();
  await captureScreen(page, 'sheet-loading');
  await Promise.all(heldRoutes.map(respondWithServerError));
  await captureScreen(page, 'sheet-error');
  await page.route(pattern, respondWithEmptyPage);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'sheet-empty');
});

test('a job whose report is queued', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo);
  await holdRequests(page, buildApiPattern('/reports/[^/]+/submit'));
  await launchApp(page, ACCOUNTS.engineer);
  await completeReport(page, job);
  await getButton(page, 'Submit report').click();
  await getButton(page, 'Back to jobs').click();
  await openInbox(page);
  await getButton(page, new RegExp(`Job ${job.number} is assigned`)).click();
  await getText(page, 'Already submitted').waitFor();
  await captureScreen(page, 'editor-submitted');
  await page.reload();
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out-unsent');
  await cancelJob(job);
});

// An edit form opens on the record that its detail screen cached, so it has no loading state.
for (const [name, path, ...buttonNames] of [
  ['reschedule', `/jobs/${ID}`, 'Reschedule'],
  ['unit-form', `/equipment/${ID}`, /^Vayu/, 'Edit unit'],
  ['hours-correction', `/equipment/${ID}`, /^Vayu/, 'Manage', /Correct running hours/],
]) {
  test(`the ${name} screen after its record is removed`, async ({ page }) => {
    const job = await createJob((await registerEquipment()).serialNo);
    await launchApp(page, ACCOUNTS.coordinator);
    await openJobDetail(page, job);
    for (const buttonName of buttonNames) await getButton(page, buttonName).click();
    await getButton(page, /^Save /).waitFor();
    await page.route(buildApiPattern(path), (route) =>
      route.continue({ url: route.request().url().replace(new RegExp(ID), randomUUID()) }),
    );
    await refetchQueries(page);
    await getText(page, 'Not available').waitFor();
    await captureScreen(page, `${name}-unavailable`);
    await cancelJob(job);
  });
}
