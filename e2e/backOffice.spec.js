import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { API_URL } from './support/addresses';
import { ACCOUNTS } from './support/api';

test.use({ baseURL: API_URL, viewport: { width: 1280, height: 860 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/admin/');
  await page.getByLabel('Sign-in email').fill(ACCOUNTS.coordinator);
  await page.getByLabel('Password').fill('western-air-demo');
  await page.getByRole('button', { name: 'Log in' }).click();
  await page.getByRole('heading', { name: 'Overview' }).waitFor();
});

test('checklist rows are saved as added, removed and moved', async ({ page }) => {
  await page.goto('/admin/products/checklisttemplate/add/');
  await page.getByLabel('Name').fill(`Checklist ${randomUUID()}`);
  const items = page.getByLabel('Item to check');

  await items.click();
  await page.keyboard.type('Air filter\nBelt\nOil level');
  await page.getByRole('button', { name: 'Remove' }).nth(1).click();
  await page.getByRole('button', { name: 'Move up' }).nth(1).click();
  await page.getByRole('button', { name: 'Save and continue editing' }).click();

  await expect(page.getByText('was added successfully')).toBeVisible();
  await expect(items).toHaveCount(2);
  await expect(items.first()).toHaveValue('Oil level');
  await expect(items.last()).toHaveValue('Air filter');
});

test('an oversized photo is rejected before the form is sent', async ({ page }) => {
  await page.goto('/admin/products/product/add/');
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(16 * 1024 ** 2) };

  await page.getByLabel('Photo').setInputFiles(photo);

  await expect(page.getByText('Pictures must be 15 MB or less.')).toBeVisible();
  await expect(page.getByLabel('Photo')).toHaveValue('');
});
