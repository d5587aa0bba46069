import { expect } from '@playwright/test';

import { ACCOUNTS, createApiClient, createJob } from './support/api';
import { getButton, getText, launchApp, test } from './support/app';
import {
  completeReport,
  fillReadings,
  fillSummary,
  markChecklistOk,
  openReportEditor,
} from './support/reportEditor';

async function submitReport(page, job, options) {
  const engineer = await launchApp(page, ACCOUNTS.engineer);
  await completeReport(page, job, options);
  await getButton(page, 'Submit report').click();
  await expect(getText(page, 'Report sent')).toBeVisible();
  const { results } = await engineer.getJson(`/reports?equipmentId=${job.equipmentId}`);
  return { engineer, report: await engineer.getJson(`/reports/${results[0].id}`) };
}

test('acceptance check 5: Submit scrolls to a failed item that has no comment', async ({
  page,
}) => {
  const job = await createJob('VS22-10702');
  await launchApp(page, ACCOUNTS.engineer);
  await openReportEditor(page, job);
  await fillReadings(page);
  await markChecklistOk(page);
  await page.getByRole('radio', { name: 'Safety valve: Failed' }).click();
  await fillSummary(page, { runningHours: job.equipment.runningHours });

  await getButton(page, 'Submit report').click();

  await expect(
    getText(page.getByTestId('checklist-safety_valve'), 'Add a comment for a failed item.'),
  ).toBeInViewport();
});

test('acceptance check 6: an out-of-range reading is submitted and stored as out of range', async ({
  page,
}) => {
  const { report } = await submitReport(page, await createJob('VS22-10851'), {
    readings: { 'Discharge pressure': '12' },
  });

  expect(report.parameters[0]).toMatchObject({
    key: 'discharge_pressure',
    value: 12,
    outOfRange: true,
  });
});

test('acceptance checks 8 and 9: a preventive report updates the hours and the next service date', async ({
  page,
}) => {
  const job = await createJob('VS22-10918');

  const { engineer, report } = await submitReport(page, job);

  const submitDay = Date.parse(report.submittedAt.slice(0, 10));
  expect(await engineer.getJson(`/equipment/${job.equipmentId}`)).toMatchObject({
    runningHours: job.equipment.runningHours + 200,
    nextServiceDate: new Date(submitDay + 90 * 24 * 3_600_000).toISOString().slice(0, 10),
  });
});

test('a large photo arrives as a JPEG with a long edge of 1,600 px', async ({ page }) => {
  const base64 = await page.evaluate(
    () =>
      Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 })
        .toDataURL()
        .split(',')[1],
  );
  const photo = { name: 'large.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') };

  const { report } = await submitReport(page, await createJob('VS11-30904'), {
    photoPaths: [photo],
  });

  await getButton(page, 'View report').click();
  await getButton(page, 'View Photo 1').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalHeight', 1600);
  expect(report.attachments[0].mime).toBe('image/jpeg');
});

test("acceptance check 11: a customer gets 403 for another customer's report", async () => {
  const owner = await createApiClient(ACCOUNTS.customer);
  const otherCustomer = await createApiClient(ACCOUNTS.otherCustomer);
  const { results } = await owner.getJson('/reports');

  const response = await otherCustomer.sendRequest('GET', `/reports/${results[0].id}`);

  expect(response.status).toBe(403);
});
