import { expect } from '@playwright/test';

import { ACCOUNTS, createApiClient, createJob } from './support/api';
import { getButton, getText, launchApp, pressInDialog, test } from './support/app';
import { openDashboardEntry } from './support/dashboard';
import {
  chooseOption,
  generateSerialNo,
  openEquipment,
  openJobDetail,
  registerEquipment,
} from './support/dispatch';

test("a job on newly registered equipment reaches the engineer's list", async ({ page }) => {
  const serialNo = generateSerialNo();
  await openDashboardEntry(page, 'Equipment');
  await getButton(page, 'New unit').click();
  await getButton(page, /^Customer:/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Sahyadri Dairy');
  await pressInDialog(page, 'Sahyadri Dairy');
  await chooseOption(page, /^Site:/, /Packing hall/);
  await chooseOption(page, /^Model:/, /Vayu S22/);
  await page.getByRole('textbox', { name: 'Serial number' }).fill(serialNo);
  await page.getByRole('textbox', { name: 'Running hours' }).fill('5,000');
  await getButton(page, 'Add unit').click();

  await getButton(page, 'New job').click();
  await chooseOption(page, /^Engineer:/, /Imran Shaikh/);
  await getButton(page, 'Create job').dblclick();

  await expect(getText(page, /^Job \d+ created$/)).toBeVisible();
  const engineer = await createApiClient(ACCOUNTS.otherEngineer);
  expect((await engineer.getJson(`/jobs?search=${serialNo}`)).results).toHaveLength(1);
});

test('a cancelled job is reopened for another engineer', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo);
  const coordinator = await launchApp(page, ACCOUNTS.coordinator);
  await openJobDetail(page, job);
  await chooseOption(page, 'Cancel job', 'Cancel job');

  await chooseOption(page, 'Reopen and assign', /Imran Shaikh/);

  await expect(getText(page, 'Assigned to Imran Shaikh')).toBeVisible();
  expect(await coordinator.getJson(`/jobs/${job.id}`)).toMatchObject({
    status: 'assigned',
    closedAt: null,
  });
});

test('a stale cancellation shows the conflict and the current job', async ({ page }) => {
  const job = await createJob((await registerEquipment()).serialNo);
  const coordinator = await launchApp(page, ACCOUNTS.coordinator);
  await openJobDetail(page, job);
  await getButton(page, 'Cancel job').click();
  await coordinator.postJson(`/jobs/${job.id}/assign`, { engineerId: null });

  await pressInDialog(page, 'Cancel job');

  await expect(getText(page, /just changed this job. It is now unassigned/)).toBeVisible();
  await expect(getButton(page, 'Assign')).toBeVisible();
});

test('an hours correction appears in the history', async ({ page }) => {
  const equipment = await registerEquipment();
  await openDashboardEntry(page, 'Equipment');
  await openEquipment(page, equipment);
  await chooseOption(page, 'Manage', /Correct running hours/);
  await page.getByRole('textbox', { name: 'Correct reading' }).fill('5,200');
  await page.getByRole('radio', { name: 'Typing mistake' }).click();

  await getButton(page, 'Save correction').click();

  await expect(getText(page, 'Priya Nair · 52,000 h to 5,200 h')).toBeVisible();
});

test('a customer edits the notes', async ({ page }) => {
  const equipment = await registerEquipment();
  const customer = await launchApp(page, ACCOUNTS.otherCustomer);
  await openEquipment(page, equipment);
  await getButton(page, 'Edit unit').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('गेट 2 से आइए');

  await getButton(page, 'Save changes').click();

  await expect(getText(page, 'Changes saved')).toBeVisible();
  expect((await customer.getJson(`/equipment/${equipment.id}`)).notes).toBe('गेट 2 से आइए');
});
