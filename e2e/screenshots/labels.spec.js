import { ACCOUNTS } from '../support/api';
import { buildApiPattern, holdRequests, ID, respondWithServerError } from '../support/apiResponses';
import { disconnectApi, getButton, getText, launchApp, setCondition, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { chooseCode, scanCode } from '../support/labels';

test('scanning a label', async ({ page }) => {
  await launchApp(page, ACCOUNTS.customer);
  await getButton(page, 'Scan label').click();
  await captureScreen(page, 'scanner');
  await page.getByRole('switch', { name: 'Torch' }).click();
  await chooseCode(page, 'Foreign code');
  await captureScreen(page, 'foreign-code');
  await chooseCode(page, 'Unknown unit');
  await getText(page, "You can't open this unit").waitFor();
  await captureScreen(page, 'no-access');
  await disconnectApi(page);
  await getButton(page, 'Scan another label').click();
  await chooseCode(page, 'Unknown unit');
  await getText(page, "You're offline").waitFor();
  await captureScreen(page, 'offline');
});

test('looking a label up', async ({ page }) => {
  await launchApp(page, ACCOUNTS.customer);
  const pattern = buildApiPattern(`/equipment/${ID}`);
  const heldRoutes = await holdRequests(page, pattern);
  await scanCode(page, 'Unknown unit');
  await page.getByRole('heading', { name: 'Scanned label' }).waitFor();
  await captureScreen(page, 'loading');
  await page.route(pattern, respondWithServerError);
  await Promise.all(heldRoutes.map(respondWithServerError));
  await getText(page, "Couldn't load this").waitFor();
  await captureScreen(page, 'error');
});

test('scanning without the camera permission', async ({ page }) => {
  await launchApp(page, ACCOUNTS.engineer);
  await setCondition(page, 'cameraDenied', true);
  await getButton(page, 'Scan label').click();
  await getText(page, 'Camera access is off').waitFor();
  await captureScreen(page, 'camera-denied');
});
