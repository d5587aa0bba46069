import { expect } from '@playwright/test';

import { ACCOUNTS, createJob } from './support/api';
import {
  disconnectApi,
  getButton,
  getText,
  launchApp,
  test,
  waitForStoredText,
} from './support/app';
import { registerEquipment } from './support/dispatch';
import { openLabelLink, scanCode } from './support/labels';

test('a customer scans a listed unit offline', async ({ page }) => {
  const customer = await launchApp(page, ACCOUNTS.customer);
  const [{ serialNo, site }] = (await customer.getJson('/equipment')).results;
  await waitForStoredText(page, serialNo);
  await disconnectApi(page);
  await page.reload();

  await scanCode(page, serialNo);

  await expect(getText(page, `${serialNo} · ${site.label}`)).toBeVisible();
  await expect(getText(page, 'Maintenance history')).toBeVisible();
});

test("a label's link opens the engineer's job offline", async ({ page }) => {
  const equipment = await registerEquipment();
  const scheduledAt = new Date(Date.now() + 20 * 24 * 3_600_000).toISOString();
  const job = await createJob(equipment.serialNo, { scheduledAt });
  await launchApp(page, ACCOUNTS.engineer);
  await waitForStoredText(page, job.id);
  await disconnectApi(page);
  await page.goto('/status');

  await openLabelLink(page, equipment);

  await expect(getButton(page, 'Next: Checklist')).toBeVisible();
  await expect(getText(page, new RegExp(equipment.serialNo))).toBeVisible();
});

test("another customer's label shows a message and no data", async ({ page }) => {
  const equipment = await registerEquipment(ACCOUNTS.otherCustomer);
  await launchApp(page, ACCOUNTS.customer);

  await openLabelLink(page, equipment);

  await expect(getText(page, "You can't open this unit")).toBeVisible();
  await expect(page.getByText(equipment.serialNo)).toHaveCount(0);
});
