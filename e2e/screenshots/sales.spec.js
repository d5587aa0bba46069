import { API_URL } from '../support/addresses';
import { ACCOUNTS, createApiClient } from '../support/api';
import { respondWithRejection } from '../support/apiResponses';
import {
  disconnectApi,
  getButton,
  getField,
  getText,
  launchApp,
  openTab,
  setCondition,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import {
  chooseModel,
  createMeeting,
  fillContact,
  fillNewMeeting,
  fillStatusChange,
  generateCompanyName,
} from '../support/sales';

test('meetings and enquiries', async ({ page }) => {
  await launchApp(page, ACCOUNTS.salesEngineer);
  await getButton(page, /Vayu|units/)
    .first()
    .waitFor();
  await captureScreen(page, 'meetings');
  await page.getByRole('searchbox').fill('turbine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'meetings-no-results');
  await page.getByRole('searchbox').fill('Indus Polymers');
  await getButton(page, /Indus Polymers/).click();
  await captureScreen(page, 'meeting');
  await getButton(page, /Vayu S37/).click();
  await getText(page, 'Status history').waitFor();
  await captureScreen(page, 'enquiry');
  await page.reload();
  await openTab(page, 'Enquiries');
  await getText(page, 'Open pipeline').waitFor();
  await captureScreen(page, 'enquiries');
  await page.getByRole('searchbox', { name: /model$/ }).fill('turbine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'enquiries-no-results');
  await getButton(page, 'Clear filters').click();
  const newEnquiry = getButton(page, /Bhima Castings/).first();
  await newEnquiry.waitFor();
  await page.getByRole('radio', { name: /Quoted/ }).click();
  await newEnquiry.waitFor({ state: 'hidden' });
  await getButton(page, /Overdue/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'enquiries-overdue');
  await getButton(page, /Overdue/).click();
  await getText(page, 'Status history').waitFor();
  await captureScreen(page, 'enquiry-overdue');
});

test('meeting form and queue', async ({ page }) => {
  await launchApp(page, ACCOUNTS.salesEngineer);
  await getButton(page, 'New meeting').click();
  await getButton(page, 'Save meeting').click();
  await captureScreen(page, 'form-errors');
  await getField(page, 'Company').fill('Dec');
  await fillContact(page);
  await getButton(page, 'Deccan Forge Works').waitFor();
  await captureScreen(page, 'form');
  await getButton(page, 'Deccan Forge Works').click();
  await getButton(page, 'Add enquiry').click();
  await chooseModel(page, 'Vayu S22');
  await getField(page, 'Budget').fill('12,50,000');
  await getText(page, /^Your location/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-enquiry');
  await setCondition(page, 'locationDenied', true);
  await disconnectApi(page);
  await getButton(page, 'Save meeting').click();
  await getText(page, /^Offline/).waitFor();
  await captureScreen(page, 'meetings-queued');
});

test('rejected meeting', async ({ page }) => {
  await launchApp(page, ACCOUNTS.salesEngineer);
  await fillNewMeeting(page, 'Tapi Gears');
  await page.route(`${API_URL}/meetings`, (route) =>
    respondWithRejection(route, 400, 'Enter one valid mobile number.'),
  );
  await getButton(page, 'Save meeting').click();
  await getButton(page, /couldn't be sent/).click();
  await captureScreen(page, 'upload-rejected');
});

test('status change with long names', async ({ page }) => {
  const { companyName } = await createMeeting(await createApiClient(ACCOUNTS.salesEngineer), {
    companyName: generateCompanyName('श्री गणेश Heavy Engineering and Fabrication Works'),
    contactName: 'Venkatanarasimha Rajuvaripeta रमेश',
    enquiry: null,
  });
  await launchApp(page, ACCOUNTS.salesEngineer);
  await getButton(page, new RegExp(companyName)).click();
  await captureScreen(page, 'meeting-long-names');
  await getButton(page, /^Add enquiry/).click();
  await captureScreen(page, 'enquiry-form');
  await getButton(page, 'Save enquiry').click();
  await getButton(page, /model undecided/).click();
  await fillStatusChange(page, 'won', 'Purchase order received with a 30% advance.');
  await captureScreen(page, 'status-form');
  await getButton(page, 'Save status').click();
  await captureScreen(page, 'status-confirmation');
  await getButton(page, 'Mark as won').click();
  await getButton(page, 'Reopen').waitFor();
  await captureScreen(page, 'enquiry-won');
});
