import { ACCOUNTS } from '../support/api';
import { buildApiPattern } from '../support/apiResponses';
import { getText, launchApp, test } from '../support/app';
import { captureScreen } from '../support/capture';

test.describe('a render error', () => {
  test.use({ expectedError: /Cannot read properties of undefined/ });

  test('shows the error boundary', async ({ page }) => {
    await page.route(buildApiPattern('/equipment'), (route) =>
      route.fulfill({ json: { results: [{ id: 'without-fields' }], next: null } }),
    );
    await launchApp(page, ACCOUNTS.customer);
    await getText(page, 'Something went wrong').waitFor();
    await captureScreen(page, 'error-boundary');
  });
});

test.describe('an unreadable session', () => {
  test.use({ expectedError: /SyntaxError/ });

  test('offers a retry', async ({ page }) => {
    await page.addInitScript(() => localStorage.setItem('session', '{'));
    await page.goto('/');
    await getText(page, "Couldn't open your data").waitFor();
    await captureScreen(page, 'unreadable-session');
  });
});
