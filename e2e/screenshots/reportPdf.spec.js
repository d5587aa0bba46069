import { ACCOUNTS } from '../support/api';
import { disconnectApi, getButton, getText, launchApp, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('sharing a report', async ({ page }) => {
  await launchApp(page, ACCOUNTS.customer);
  await getButton(page, /VS22-10482/).click();
  await getButton(page, /Preventive service/)
    .first()
    .click();
  await getButton(page, 'Share PDF').waitFor();
  await captureScreen(page, 'share');
  await disconnectApi(page);
  await getButton(page, 'Share PDF').click();
  await getText(page, /Couldn't share the PDF/).waitFor();
  await captureScreen(page, 'share-offline');
});
