import { expect } from '@playwright/test';

import {
  disconnectApi,
  getButton,
  getText,
  pressInDialog,
  reconnectApi,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { openDashboardEntry } from '../support/dashboard';
import { chooseOption } from '../support/dispatch';
import { createDownEquipment, createDueSite, getSearchBox } from '../support/planning';
import { createEquipmentWithHistory } from '../support/trends';

const LONG_NAMES = {
  namePrefix: 'श्री वारणा सहकारी साखर कारखाना Cooperative Sugar and Distillery Limited',
  label: 'Cogeneration plant, instrument air room behind the second boiler',
};

test('due soon', async ({ page }) => {
  await openDashboardEntry(page, /^Due soon/);
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen(page, 'due');
  await getSearchBox(page).fill('turbine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'due-no-results');
  await getSearchBox(page).fill('Krishna Cement');
  await page.getByRole('checkbox', { name: 'Krishna Cement' }).click();
  await captureScreen(page, 'due-selected');
  await getButton(page, /^Schedule \d+ units/).click();
  await chooseOption(page, /^Engineer:/, /Imran Shaikh/);
  await captureScreen(page, 'due-form');
});

test('scheduling with long names', async ({ page }) => {
  const { searchTerm, equipment } = await createDueSite(2, LONG_NAMES);
  await openDashboardEntry(page, /^Due soon/);
  await getSearchBox(page).fill(searchTerm);
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await page.getByRole('checkbox', { name: equipment[0].serialNo }).click();
  await captureScreen(page, 'due-long-names');
  await getButton(page, 'Schedule 1 unit').click();
  await disconnectApi(page);
  await getButton(page, 'Create 1 job').click();
  await getText(page, new RegExp(searchTerm)).scrollIntoViewIfNeeded();
  await captureScreen(page, 'due-form-offline');
  await reconnectApi(page);
  await getButton(page, 'Create 1 job').click();
  await getText(page, '1 job created').waitFor();
  await captureScreen(page, 'due-scheduled');
});

test('needs attention', async ({ page }) => {
  await openDashboardEntry(page, /Needs attention/);
  await getButton(page, 'Follow up').first().waitFor();
  await captureScreen(page, 'attention');
  await page.getByRole('radio', { name: 'Dismissed' }).click();
  await getText(page, /^Dismissed by/)
    .first()
    .waitFor();
  await captureScreen(page, 'attention-dismissed');
});

test('follow-up of a drift', async ({ page }) => {
  const { serialNo } = await createEquipmentWithHistory([78, 81, 86, 91], {
    coolers: { result: 'failed', comment: 'Fins clogged with lint. कूलर की सफ़ाई ज़रूरी है।' },
  });
  await openDashboardEntry(page, /Needs attention/);
  await getSearchBox(page).fill(serialNo);
  await expect(getButton(page, 'Follow up')).toHaveCount(1);
  await captureScreen(page, 'attention-drift');
  await getButton(page, 'Follow up').click();
  await captureScreen(page, 'attention-follow-up');
});

test('dismissal with long names', async ({ page }) => {
  const { searchTerm } = await createDownEquipment(LONG_NAMES);
  await openDashboardEntry(page, /Needs attention/);
  await getSearchBox(page).fill(searchTerm);
  await expect(getButton(page, 'Dismiss')).toHaveCount(1);
  await captureScreen(page, 'attention-long-names');
  await getButton(page, 'Dismiss').click();
  await pressInDialog(page, 'Dismiss with note');
  await captureScreen(page, 'attention-sheet-validation');
  await page.getByRole('radio', { name: 'Customer declined' }).click();
  await captureScreen(page, 'attention-sheet');
  await pressInDialog(page, 'Dismiss with note');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'attention-no-results');
});
