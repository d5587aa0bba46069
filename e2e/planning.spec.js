import { expect } from '@playwright/test';

import { ACCOUNTS } from './support/api';
import { getButton, getText, launchApp, openTab, pressInDialog, test } from './support/app';
import { openDashboardEntry } from './support/dashboard';
import { chooseOption } from './support/dispatch';
import { createDownEquipment, createDueSite, getSearchBox } from './support/planning';

/** Returns a function that reads how many pointer presses the page has received since this call. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

test("a site's 10 due units are found and scheduled in 8 taps", async ({ page }) => {
  const { coordinator, searchTerm } = await createDueSite(10);
  await launchApp(page, ACCOUNTS.coordinator);
  await openTab(page, 'Dashboard');
  const getTapCount = await startTapCounter(page);

  await getButton(page, /^Due soon/).click();
  await getSearchBox(page).click();
  await page.keyboard.insertText(searchTerm);
  await expect(page.getByRole('checkbox')).toHaveCount(11);
  await page.getByRole('checkbox', { name: searchTerm }).click();
  await getButton(page, 'Schedule 10 units').click();
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').last().click();
  await chooseOption(page, /^Engineer:/, /Sneha Joshi/);
  await getButton(page, 'Create 10 jobs').click();

  await expect(getText(page, '10 jobs created')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  expect(await getTapCount()).toBe(8);
  const { results } = await coordinator.getJson(`/jobs?search=${searchTerm}`);
  expect(results).toMatchObject(
    Array(10).fill({ type: 'preventive', engineerName: 'Sneha Joshi' }),
  );
});

test('a follow-up job removes a unit from Needs attention', async ({ page }) => {
  const { searchTerm } = await createDownEquipment();
  await openDashboardEntry(page, /Needs attention/);
  await getSearchBox(page).fill(searchTerm);
  await expect(getButton(page, 'Follow up')).toHaveCount(1);

  await getButton(page, 'Follow up').click();
  await getButton(page, 'Create job').click();
  await getButton(page, 'Reschedule').waitFor();
  await getButton(page, 'Go back').click();

  await expect(getText(page, 'No matches')).toBeVisible();
});

test('a dismissed unit moves to Dismissed with its note and author', async ({ page }) => {
  const { searchTerm } = await createDownEquipment();
  await openDashboardEntry(page, /Needs attention/);
  await getSearchBox(page).fill(searchTerm);
  await expect(getButton(page, 'Dismiss')).toHaveCount(1);

  await getButton(page, 'Dismiss').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('The plant is shut until March.');
  await pressInDialog(page, 'Dismiss with note');
  await getText(page, 'No matches').waitFor();
  await page.getByRole('radio', { name: 'Dismissed' }).click();

  await expect(getText(page, 'The plant is shut until March.')).toBeVisible();
  await expect(getText(page, /^Dismissed by Priya Nair/)).toBeVisible();
});
