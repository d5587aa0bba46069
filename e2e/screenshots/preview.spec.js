import { ACCOUNTS } from '../support/api';
import { getButton, test } from '../support/app';
import { captureScreen } from '../support/capture';

test.use({ viewport: { width: 1280, height: 900 } });

test('preview page', async ({ page }) => {
  await page.goto('/');
  await page.getByTitle(ACCOUNTS.engineer).click();
  await getButton(page.frameLocator('iframe'), 'Directions').first().waitFor();
  await captureScreen(page, 'page');
});
