import { expect } from '@playwright/test';

import { API_URL } from './support/addresses';
import { ACCOUNTS, createApiClient, createJob } from './support/api';
import {
  disconnectApi,
  getButton,
  getText,
  launchApp,
  reconnectApi,
  test,
  waitForStoredText,
} from './support/app';
import { completeReport, PHOTO_PATHS } from './support/reportEditor';

async function queueReportOffline(page, job, options) {
  await launchApp(page, ACCOUNTS.engineer);
  await waitForStoredText(page, `"number":${job.number}`);
  await disconnectApi(page);
  await page.reload();
  await completeReport(page, job, options);
  await getButton(page, 'Submit report').click();
  await expect(getText(page, 'Queued')).toBeVisible();
}

test('acceptance check 7: a report queued offline survives a restart and reaches the customer', async ({
  page,
}) => {
  const job = await createJob('VS11-30877');
  await queueReportOffline(page, job, {
    photoPaths: PHOTO_PATHS,
    workDone: 'Filed in the basement.',
  });
  await page.reload();
  await expect(getText(page, 'Offline. 1 report will send when you reconnect.')).toBeVisible();

  await reconnectApi(page);
  await expect(page.getByTestId(`job-${job.id}`)).toBeHidden();

  await launchApp(page, ACCOUNTS.customer);
  await getButton(page, /VS11-30877/).click();
  await getButton(page, /Filed in the basement/).click();
  await expect(getButton(page, /^View Photo/)).toHaveCount(3);
});

test('a report for a cancelled job is sent whole after the job is assigned back', async ({
  page,
}) => {
  const coordinator = await createApiClient(ACCOUNTS.coordinator);
  const job = await createJob('VS22-10533');
  await queueReportOffline(page, job, { photoPaths: PHOTO_PATHS.slice(0, 1) });
  await coordinator.postJson(`/jobs/${job.id}/cancel`);
  await reconnectApi(page);
  await getButton(page, 'View uploads').click();
  await expect(getText(page, /This job was cancelled/)).toBeVisible();

  await coordinator.postJson(`/jobs/${job.id}/assign`, { engineerId: job.engineerId });
  await getButton(page, 'Retry').click();

  await expect(getText(page, 'Everything is sent')).toBeVisible();
  const { results } = await coordinator.getJson(`/reports?equipmentId=${job.equipmentId}`);
  expect(results[0]).toMatchObject({ jobId: job.id, attachmentCount: 1 });
});

test('a lost submit response results in one report', async ({ page }) => {
  const job = await createJob('VS22-10790');
  const engineer = await launchApp(page, ACCOUNTS.engineer);
  await completeReport(page, job);
  const loseResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`${API_URL}/reports/*/submit`, loseResponse, { times: 1 });
  const lostRequest = page.waitForEvent('requestfailed');

  await getButton(page, 'Submit report').click();
  await lostRequest;
  await reconnectApi(page);

  await expect(getText(page, 'Report sent')).toBeVisible();
  const { results } = await engineer.getJson(`/reports?equipmentId=${job.equipmentId}`);
  expect(results.filter(({ jobId }) => jobId === job.id)).toHaveLength(1);
});
