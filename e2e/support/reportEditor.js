import { expect } from '@playwright/test';

import { chooseFiles, getButton } from './app';

export const PHOTO_PATHS = ['pressure-gauge', 'air-filter', 'cooler'].map(
  (name) => `server/dev/demo/artwork/${name}.jpg`,
);

const SCREW_READINGS = {
  'Discharge pressure': '7.5',
  'Outlet temperature': '88',
  'Separator drop': '0.6',
  'Motor current': '39.5',
  'Supply voltage': '412',
};

export function openReportEditor(page, job) {
  return getButton(page.getByTestId(`job-${job.id}`), /(Start|Resume) report/).click();
}

export async function fillReadings(page, overrides = {}) {
  for (const [label, value] of Object.entries({ ...SCREW_READINGS, ...overrides })) {
    await page.getByRole('textbox', { name: label }).fill(value);
  }
}

export async function markChecklistOk(page) {
  await getButton(page, 'Checklist').click();
  const options = page.getByRole('radio', { name: /: OK$/ });
  await options.first().waitFor();
  for (const option of await options.all()) await option.click();
}

export async function takePhotos(page, paths) {
  await getButton(page, 'Media').click();
  for (const [index, path] of paths.entries()) {
    await chooseFiles(page, 'Take photo', path);
    await expect(page.getByLabel(`Caption for Photo ${index + 1}`)).toBeVisible();
  }
}

export async function fillSummary(
  page,
  { runningHours, workDone = 'Oil and oil filter changed.' },
) {
  await getButton(page, 'Summary').click();
  await page.getByLabel('Running hours').fill(String(runningHours));
  await page.getByLabel('Work done').fill(workDone);
  await page.getByLabel('Customer representative').fill('Meera Iyer');
}

export async function drawSignature(page) {
  await getButton(page, 'Add signature').click();
  const pad = page.getByLabel('Signature pad');
  await pad.hover({ position: { x: 40, y: 140 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (let step = 1; step <= 24; step++) {
    await page.mouse.move(x + 40 + step * 8 + 16 * Math.cos(step), y + 120 - 40 * Math.sin(step));
  }
  await page.mouse.up();
}

export async function signReport(page) {
  await drawSignature(page);
  await getButton(page, 'Save signature').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Sign again')).toBeVisible();
}

/** Opens a rotary screw job and completes its report up to, but not including, Submit. */
export async function completeReport(page, job, { readings, photoPaths = [], workDone } = {}) {
  await openReportEditor(page, job);
  await fillReadings(page, readings);
  await markChecklistOk(page);
  await takePhotos(page, photoPaths);
  await fillSummary(page, { runningHours: job.equipment.runningHours + 200, workDone });
  await signReport(page);
}
