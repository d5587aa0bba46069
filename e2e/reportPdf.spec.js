import { expect } from '@playwright/test';

import { ACCOUNTS, createApiClient, createJob } from './support/api';
import { getButton, getText, launchApp, test } from './support/app';
import { completeReport } from './support/reportEditor';

const EMAIL_TIMEOUT_MS = 30_000;

test("a submitted report reaches the customer's mailbox as a PDF", async ({ page }) => {
  const customer = await createApiClient(ACCOUNTS.customer);
  const job = await createJob('VS37-00655');
  await launchApp(page, ACCOUNTS.engineer);
  await completeReport(page, job);

  await getButton(page, 'Submit report').click();

  await expect(getText(page, 'Report sent')).toBeVisible();
  await expect
    .poll(() => customer.getJson(`/dev/mail?to=${ACCOUNTS.customer}`), {
      timeout: EMAIL_TIMEOUT_MS,
    })
    .toContainEqual(
      expect.objectContaining({
        subject: expect.stringContaining(`Service report ${job.number}`),
        attachments: [`Service-report-${job.number}.pdf`],
      }),
    );
});
