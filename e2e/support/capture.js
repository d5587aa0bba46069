import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const ANIMATION_MS = 500;
// Names, labels and colours are the same at every width, so one viewport is audited.
const AUDITED_WIDTH = 390;
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
  'select-name',
  'svg-img-alt',
];

/**
 * Saves the page as screenshots/<width>/<spec file>-<name>.png.
 * An accessibility violation fails the test once its remaining screens are captured.
 */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_MS);
  const { width } = page.viewportSize();
  const area = test.info().titlePath[0].replace('.spec.js', '').split('/').at(-1);
  await page.screenshot({ path: `screenshots/${width}/${area}-${name}.png` });
  if (width === AUDITED_WIDTH)
    expect.soft(await findViolations(page), `axe violations in ${area}-${name}`).toEqual([]);
}

async function findViolations(page) {
  // Legacy mode skips the extra page that axe opens to merge the results of cross-origin frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().withRules(AXE_RULES);
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}
