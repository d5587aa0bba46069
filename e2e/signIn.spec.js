import { expect } from '@playwright/test';

import { ACCOUNTS } from './support/api';
import { getButton, test } from './support/app';
import { fetchLatestCode, waitForNewCode } from '../dev/preview/devApi';

test('the emailed code signs an engineer in to My Jobs', async ({ page }) => {
  const previousCode = await fetchLatestCode(ACCOUNTS.engineer);
  await page.goto('/');
  await page.getByLabel('Email').fill(` ${ACCOUNTS.engineer.toUpperCase()} `);
  await getButton(page, 'Sign in').click();

  await page.getByLabel('6-digit code').fill(await waitForNewCode(ACCOUNTS.engineer, previousCode));

  await expect(page.getByRole('heading', { name: 'My Jobs' })).toBeVisible();
});

test("the preview's account switcher signs in with one tap", async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');

  await getButton(page, /Meera Iyer/).click();

  await expect(page.frameLocator('iframe').getByText('Kaveri Textiles')).toBeVisible();
});
