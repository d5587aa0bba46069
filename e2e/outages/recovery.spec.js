import { test as baseTest, expect } from '@playwright/test';

import { createPhone } from './phone';
import { runPython, services } from './processes';
import { fetchMessages } from '../../dev/preview/devApi';
import { apiClient } from '../../src/services/apiClient';
import { requestSignInCode } from '../../src/services/auth';
import { ACCOUNTS } from '../support/api';

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
  phone: async ({}, runTest) => {
    const phone = await createPhone();
    await runTest(phone);
    phone.worker.stop();
  },
});

test.beforeAll(async () => {
  await runPython('manage.py prepare_database --reset');
  for (const service of Object.values(services)) await service.startService();
});

test.afterAll(async () => {
  for (const service of Object.values(services)) await service.stopService();
});

async function expectReportStored(phone) {
  await expect.poll(phone.getQueueRows).toEqual([]);
  const { status, attachments } = await phone.fetchReport();
  expect([status, attachments.length]).toEqual(['submitted', 3]);
}

function expectOneEmail({ job }) {
  const countEmails = async () => {
    const messages = await fetchMessages(ACCOUNTS.customer);
    return messages.filter(({ attachments }) =>
      attachments.some((name) => name.includes(String(job.number))),
    ).length;
  };
  return expect.poll(countEmails).toBe(1);
}

/** Runs the periodic task now, in place of the scheduler. */
function sendMissedEmails() {
  return runPython(
    '-m celery --app plenum.config call plenum.report_pdf.tasks.send_missed_report_emails',
  );
}

/** Throttles the next upload, and resolves when it has sent part of its body. */
function waitForPartialUpload() {
  return new Promise((resolve) => {
    const interceptorId = apiClient.interceptors.request.use((config) => {
      if (config.url !== '/attachments') return config;
      apiClient.interceptors.request.eject(interceptorId);
      return {
        ...config,
        maxRate: [4096],
        onUploadProgress: resolve,
      };
    });
  });
}

test('a report arrives after the API is killed mid-upload', async ({ phone }) => {
  const apiKilled = waitForPartialUpload().then(services.api.stopService);
  await Promise.all([phone.worker.processQueue(), apiKilled]);
  expect(await phone.getQueueRows()).not.toEqual([]);

  await services.api.startService();

  await expectReportStored(phone);
  await expectOneEmail(phone);
});

test('a report arrives after PostgreSQL returns', async ({ phone }) => {
  services.database.stopService();
  await phone.worker.processQueue();
  expect(await phone.getQueueRows()).not.toEqual([]);

  await services.database.startService();

  await expectReportStored(phone);
  await expectOneEmail(phone);
});

for (const serviceName of ['worker', 'smtp']) {
  test(`a report is stored without ${serviceName}, and emailed after it returns`, async ({
    phone,
  }) => {
    await services[serviceName].stopService();
    await phone.worker.processQueue();
    await expectReportStored(phone);

    await services[serviceName].startService();

    await expectOneEmail(phone);
  });
}

test('a report is stored without Redis, and emailed by the next periodic run', async ({
  phone,
}) => {
  await services.redis.stopService();
  await phone.worker.processQueue();
  await expectReportStored(phone);

  await services.redis.startService();
  await sendMissedEmails();

  await expectOneEmail(phone);
});

test('the worker keeps running if Redis stops during an unfinished task', async ({ phone }) => {
  await services.smtp.stopService();
  await phone.worker.processQueue();
  await services.smtp.startService();

  await services.redis.stopService();
  await services.redis.startService();
  await sendMissedEmails();

  await expectOneEmail(phone);
});

test('sign-in names the outage while Redis is down', async () => {
  await services.redis.stopService();

  const error = await requestSignInCode(ACCOUNTS.engineer).catch((reason) => reason);
  await services.redis.startService();

  expect(error.details).toMatchObject([{ code: 'email_unavailable' }]);
});
