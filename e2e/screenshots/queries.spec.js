import { API_URL } from '../support/addresses';
import { ACCOUNTS } from '../support/api';
import {
  chooseFiles,
  disconnectApi,
  getButton,
  getText,
  launchApp,
  openTab,
  setCondition,
  test,
  waitForStoredText,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { createVisitor } from '../support/onboarding';
import { buildUniqueSubject, fillQueryForm, sendReply } from '../support/queries';
import { PHOTO_PATHS } from '../support/reportEditor';

test('products', async ({ page }) => {
  await launchApp(page, ACCOUNTS.visitor);
  await getButton(page, /Vayu S22/).waitFor();
  await captureScreen(page, 'products');
  await page.getByRole('searchbox').fill('turbine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'products-no-results');
  await getButton(page, 'Clear filters').click();
  await getButton(page, /Vayu S22/).click();
  await getText(page, 'Specifications').waitFor();
  await captureScreen(page, 'product-detail');
});

test("a customer's queries", async ({ page }) => {
  await launchApp(page, ACCOUNTS.customer);
  await getButton(page, /VS22-10482/).click();
  await getButton(page, 'Request service').click();
  await captureScreen(page, 'request-service');
  await getButton(page, 'Cancel').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(page, 'Go back').click();
  await openTab(page, 'Queries');
  await getButton(page, /No pressure above/).waitFor();
  await captureScreen(page, 'list');
  await getButton(page, 'Raise query').click();
  await captureScreen(page, 'form');
  await getButton(page, 'Go back').click();
  await getButton(page, /Which oil/).click();
  await getText(page, /This query is closed/).waitFor();
  await captureScreen(page, 'thread-closed');
  await getButton(page, 'Go back').click();
  await getButton(page, /No pressure above/).click();
  await getText(page, /^Visit /)
    .first()
    .waitFor();
  await captureScreen(page, 'thread');
  await disconnectApi(page);
  await getButton(page, 'Add photos').click();
  await chooseFiles(page, 'Gallery', PHOTO_PATHS.slice(1));
  await sendReply(page, 'Here is the filter.');
  await getText(page, /can't reach the server/).waitFor();
  await captureScreen(page, 'thread-offline');
});

test("the coordinator's queries", async ({ page }) => {
  await launchApp(page, ACCOUNTS.coordinator);
  await openTab(page, 'Queries');
  await getButton(page, /Vayu S22 is down/).waitFor();
  await captureScreen(page, 'list-coordinator');
  await page.getByRole('searchbox', { name: /^Subject/ }).fill('turbine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'list-no-results');
  await getButton(page, 'Clear filters').click();
  await getButton(page, /Vayu S22 is down/).click();
  await getButton(page, 'Create job').waitFor();
  await captureScreen(page, 'thread-coordinator');
});

test('a restored query', async ({ page }) => {
  await launchApp(page, ACCOUNTS.visitor);
  await getButton(page, /Vayu S22/).click();
  await getButton(page, 'Raise query').click();
  await fillQueryForm(page, 'Price and delivery', 'Please quote for two units.');
  await waitForStoredText(page, 'Please quote for two units.');
  await page.reload();
  await openTab(page, 'Queries');
  await getButton(page, 'Raise query').click();
  await getText(page, 'Draft restored').waitFor();
  await captureScreen(page, 'form-restored');
});

test("the engineer's complaint", async ({ page }) => {
  await launchApp(page, ACCOUNTS.otherEngineer);
  await getButton(page, /Water in the air line/).click();
  await getButton(page, 'Job details').click();
  await captureScreen(page, 'complaint');
});

test("a new visitor's first query", async ({ page }) => {
  await launchApp(page, await createVisitor());
  await openTab(page, 'Queries');
  await getText(page, 'No queries yet').waitFor();
  await captureScreen(page, 'list-empty');
  await getButton(page, 'Raise query').click();
  await fillQueryForm(page, '', 'How much');
  await getButton(page, 'Send query').click();
  await captureScreen(page, 'form-validation');
  await setCondition(page, 'cameraDenied', true);
  await getButton(page, 'Camera').click();
  await getButton(page, 'Open settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-camera-denied');
  await fillQueryForm(
    page,
    buildUniqueSubject('पुराने कंप्रेसर के बदले नए स्क्रू कंप्रेसर की कीमत और डिलीवरी'),
    'हमारा पुराना कंप्रेसर बार-बार बंद हो रहा है। कृपया नए मॉडल की कीमत भेजें।',
  );
  await chooseFiles(page, 'Gallery', PHOTO_PATHS);
  await getText(page, '3 of 3 added').waitFor();
  await page.route(`${API_URL}/attachments`, (route) => route.abort(), { times: 1 });
  await getButton(page, 'Send query').click();
  await getText(page, /but a photo wasn't/).waitFor();
  await captureScreen(page, 'form-photo-failed');
  await getButton(page, 'Send query').click();
  await getButton(page, 'Delete query').waitFor();
  await getText(page, 'Query sent').waitFor({ state: 'hidden' });
  await captureScreen(page, 'thread-new');
  await getButton(page, 'Delete query').click();
  await captureScreen(page, 'thread-deletion');
});
