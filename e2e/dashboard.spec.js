import { expect } from '@playwright/test';

import { ACCOUNTS } from './support/api';
import { getButton, getText, test } from './support/app';
import { openDashboard } from './support/dashboard';

const UNIT_FIGURES = [/^Running: /, /^Under service: /, /^Down: /, /^Decommissioned: /];
const JOB_FIGURES = [
  /^Unassigned: /,
  /^Assigned: /,
  /^In progress: /,
  /^Submitted: /,
  /^Cancelled: /,
];
const SALES_FIGURES = [
  /^New: /,
  /^Quoted: /,
  /^Negotiating: /,
  /^Won: \d+ enquir/,
  /^Lost: \d+ enquir/,
  /^Won: \d+ in the last/,
  /^Lost: \d+ in the last/,
];
const FIGURES_BY_ACCOUNT = {
  customer: [/^Due within 30 days: /, /^Units down: /, ...UNIT_FIGURES],
  coordinator: [/^Open queries: /, /^Unassigned jobs: /, ...JOB_FIGURES, /^Down: /, /^Quoted: /],
  salesEngineer: SALES_FIGURES,
};

/** Presses `figure` and returns the count in its label. */
async function openFigure(figure) {
  const [, count] = /: (\d+)/.exec(await figure.getAttribute('aria-label'));
  await figure.click();
  return Number(count);
}

for (const [account, figureNames] of Object.entries(FIGURES_BY_ACCOUNT))
  test(`each ${account} figure opens a list with the same count`, async ({ page }) => {
    await openDashboard(page, ACCOUNTS[account]);

    for (const name of figureNames) {
      const count = await openFigure(getButton(page, name));

      await expect(page.getByRole('radio', { checked: true })).toHaveText(
        new RegExp(`\\D${count}$`),
      );
      await getButton(page, 'Go back').click();
    }
  });

test('each week opens as many reports as it counts', async ({ page }) => {
  await openDashboard(page, ACCOUNTS.coordinator);
  const weeks = getButton(page.getByRole('dialog'), /: \d+ reports?$/);

  for (let index = 0; index < 8; index++) {
    await getButton(page, /^Choose a week/).click();
    await expect(weeks).toHaveCount(8);
    const count = await openFigure(weeks.nth(index));
    await page.getByRole('heading', { name: 'Reports', exact: true }).waitFor();

    await expect(page.getByRole('progressbar')).toBeHidden();
    await expect(page.getByTestId('report-card')).toHaveCount(count);
    await getButton(page, 'Go back').click();
  }
});

test('a customer opens a report from the dashboard', async ({ page }) => {
  await openDashboard(page, ACCOUNTS.customer);

  await getButton(page, /Preventive ·/)
    .first()
    .click();

  await expect(getText(page, 'Readings')).toBeVisible();
});
