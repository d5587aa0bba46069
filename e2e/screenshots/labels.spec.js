import { ACCOUNTS } from '../support/api';
import { disconnectApi, getButton, getText, launchApp, setCondition, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { chooseCode } from '../support/labels';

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

test('scanning without the camera permission', async ({ page }) => {
  await launchApp(page, ACCOUNTS.engineer);
  await setCondition(page, 'cameraDenied', true);
  await getButton(page, 'Scan label').click();
  await getText(page, 'Camera access is off').waitFor();
  await captureScreen(page, 'camera-denied');
});
