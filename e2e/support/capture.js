import { test } from '@playwright/test';

const ANIMATION_MS = 500;

/** Saves the page as screenshots/<width>/<spec file>-<name>.png. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_MS);
  const area = test.info().titlePath[0].replace('.spec.js', '').split('/').at(-1);
  await page.screenshot({ path: `screenshots/${page.viewportSize().width}/${area}-${name}.png` });
}
