import { expect } from '@playwright/test';

import { ACCOUNTS, cancelJob } from './support/api';
import {
  disconnectApi,
  getButton,
  getText,
  launchApp,
  test,
  waitForStoredText,
} from './support/app';
import { openEquipment } from './support/dispatch';
import { openReportEditor } from './support/reportEditor';
import { chooseParameter, createEquipmentWithHistory, createRepeatJob } from './support/trends';

async function openChart(page, temperatures) {
  const equipment = await createEquipmentWithHistory(temperatures);
  await launchApp(page, ACCOUNTS.otherCustomer);
  await openEquipment(page, equipment);
}

test('a point of a rising parameter opens its report', async ({ page }) => {
  await openChart(page, [78, 81, 86, 91]);
  await expect(getText(page, 'Rising')).toBeVisible();

  await getButton(page, /^86 °C on/).click();

  await expect(getText(page, 'Readings')).toBeVisible();
  await expect(getText(page, '86 °C')).toBeVisible();
});

test('points are 48 px wide on the narrowest screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openChart(page, [78, 81, 80, 79, 82]);
  await chooseParameter(page, 'Outlet temperature');

  const { width } = await getButton(page, /^82 °C on/).boundingBox();

  expect(width).toBeGreaterThanOrEqual(48);
});

test("the editor shows the last visit's findings offline", async ({ page }) => {
  const job = await createRepeatJob();
  await launchApp(page, ACCOUNTS.engineer);
  await waitForStoredText(page, 'Fins clogged with lint');
  await disconnectApi(page);
  await page.reload();

  await openReportEditor(page, job);

  await expect(getText(page, /^Fins clogged with lint/)).toBeVisible();
  await expect(getText(page, 'Rising')).toBeVisible();
  await cancelJob(job);
});
