import { ACCOUNTS, cancelJob, createApiClient, createJob } from '../support/api';
import { buildApiPattern, respondWithLongText } from '../support/apiResponses';
import {
  disconnectApi,
  getButton,
  getText,
  launchApp,
  openTab,
  reconnectApi,
  setCondition,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { registerEquipment } from '../support/dispatch';
import {
  completeReport,
  drawSignature,
  fillReadings,
  fillSummary,
  markChecklistOk,
  openReportEditor,
  PHOTO_PATHS,
  takePhotos,
} from '../support/reportEditor';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'sign-in');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-validation');
  await page.getByLabel('Email').fill(ACCOUNTS.engineer);
  await disconnectApi(page);
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-unreachable');
  await reconnectApi(page);
  await getButton(page, 'Sign in').click();
  await page.getByLabel('6-digit code').waitFor();
  await captureScreen(page, 'sign-in-code');
  await page.getByLabel('6-digit code').fill('000000');
  await captureScreen(page, 'sign-in-wrong-code');
});

test('report', async ({ page }) => {
  const job = await createJob((await registerEquipment(ACCOUNTS.customer)).serialNo, {
    scheduledAt: new Date().toISOString(),
    description: 'Quarterly service. Carry an oil filter.',
  });
  await launchApp(page, ACCOUNTS.engineer);
  await getText(page, 'Overdue').waitFor();
  await captureScreen(page, 'my-jobs');
  await openReportEditor(page, job);
  await fillReadings(page, { 'Discharge pressure': '12' });
  await captureScreen(page, 'editor-parameters');
  await getButton(page, 'Job details').click();
  await captureScreen(page, 'editor-job-details');
  await getButton(page, 'Close').click();
  await markChecklistOk(page);
  await page.getByRole('radio', { name: 'Air filter: Failed' }).click();
  await page.getByRole('radio', { name: 'Oil filter: Attention' }).click();
  await getButton(page, 'Media').click();
  await captureScreen(page, 'editor-media-empty');
  await setCondition(page, 'cameraDenied', true);
  await getButton(page, 'Take photo').click();
  await captureScreen(page, 'editor-camera-denied');
  await setCondition(page, 'cameraDenied', false);
  await takePhotos(page, PHOTO_PATHS);
  await page.getByLabel('Caption for Photo 3').fill('Cooler after cleaning');
  await captureScreen(page, 'editor-media');
  await fillSummary(page, { runningHours: job.equipment.runningHours + 200 });
  await captureScreen(page, 'editor-summary');
  await getButton(page, 'Submit report').click();
  await captureScreen(page, 'editor-checklist-error');
  await page.getByLabel('Comment on Air filter').fill('Element is torn.');
  await getButton(page, 'Summary').click();
  await drawSignature(page);
  await captureScreen(page, 'editor-signature');
  await getButton(page, 'Save signature').click();
  await getButton(page, 'Sign again').waitFor();
  await disconnectApi(page);
  await getButton(page, 'Submit report').click();
  await captureScreen(page, 'editor-status-prompt');
  await getButton(page, 'Running').click();
  await getText(page, 'Report saved').waitFor();
  await captureScreen(page, 'completion-queued');
  await getButton(page, 'Back to jobs').click();
  await getButton(page, /^Offline/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-jobs-offline');
  await getButton(page, /^Offline/).click();
  await captureScreen(page, 'uploads-queued');

  const coordinator = await createApiClient(ACCOUNTS.coordinator);
  await coordinator.postJson(`/jobs/${job.id}/cancel`);
  await reconnectApi(page);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'uploads-rejected');
  await coordinator.postJson(`/jobs/${job.id}/assign`, { engineerId: job.engineerId });
  await getButton(page, 'Retry').click();
  await getText(page, 'Everything is sent').waitFor();
  await captureScreen(page, 'uploads-empty');
});

test('sent report, equipment and profile', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo);
  await launchApp(page, ACCOUNTS.engineer);
  await completeReport(page, job);
  await captureScreen(page, 'editor-signed');
  await getButton(page, 'Submit report').click();
  await getText(page, 'Report sent').waitFor();
  await captureScreen(page, 'completion-sent');
  await getButton(page, 'Back to jobs').click();
  await openTab(page, 'Equipment');
  await getButton(page, 'All sites').waitFor();
  await captureScreen(page, 'equipment');
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');
  await getButton(page, 'Sign out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-dealer');
});

test('withdrawn job with long text', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo, { description: 'Trips.' });
  await page.route(buildApiPattern('/assignments'), respondWithLongText);
  await launchApp(page, ACCOUNTS.engineer);
  await openReportEditor(page, job);
  await fillReadings(page);
  await cancelJob(job);
  await getText(page, /^This job was cancelled/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-withdrawn');
  await getButton(page, 'Job details').click();
  await captureScreen(page, 'editor-job-details-long-text');
  await getButton(page, 'Close').click();
  await getButton(page, 'Go back').click();
  await getButton(page, 'Delete draft').scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-jobs-withdrawn');
});

test('job with empty templates', async ({ page }) => {
  await page.route(buildApiPattern('/assignments'), async (route) => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (field, value) =>
      field === 'items' ? [] : value,
    );
    await route.fulfill({ response, json });
  });
  await launchApp(page, ACCOUNTS.otherEngineer);
  await getButton(page, 'Start report').first().click();
  await getText(page, 'No readings needed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-parameters-empty');
  await getButton(page, 'Checklist').click();
  await captureScreen(page, 'editor-checklist-empty');
});
