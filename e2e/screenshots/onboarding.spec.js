import { ACCOUNTS, createApiClient } from '../support/api';
import { getButton, getText, launchApp, openTab, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { openDashboardEntry } from '../support/dashboard';
import {
  buildPerson,
  completeProfileSetup,
  createApplicant,
  createCustomer,
  findRequest,
  openCustomer,
} from '../support/onboarding';

const LONG_NAMES = {
  name: 'रमेश चंद्रशेखर Venkatanarasimha Rajuvaripeta',
  companyName: 'Shri Siddhivinayak Precision Engineering and Heavy Fabrication Works',
};

test('profile setup and link', async ({ page }) => {
  const person = buildPerson({ companyName: 'Bhima Castings' });
  await createCustomer(person);
  await launchApp(page, person.signInEmail);
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'setup');
  await completeProfileSetup(page, { name: person.name, mobile: '98000', companyName: '' });
  await captureScreen(page, 'setup-errors');
  await completeProfileSetup(page, person);
  await getButton(page, 'View equipment').waitFor();
  await captureScreen(page, 'setup-linked');
  await getButton(page, 'View equipment').click();
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-unconfirmed');
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'profile-deletion');
});

test('pending and rejected profile', async ({ page }) => {
  const person = buildPerson(LONG_NAMES);
  const user = await createApplicant(person);
  const coordinator = await createApiClient(ACCOUNTS.coordinator);
  await launchApp(page, person.signInEmail);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-pending');
  await coordinator.postJson(`/onboarding/${user.id}/reject`, {
    reason: "We couldn't reach you on this number. Check it and ask again.",
  });
  await getButton(page, 'Check again').click();
  await getButton(page, 'Correct and ask again').waitFor();
  await captureScreen(page, 'profile-rejected');
  await getButton(page, 'Correct and ask again').click();
  await captureScreen(page, 'profile-form');
});

test('request list', async ({ page }) => {
  await launchApp(page, ACCOUNTS.coordinator);
  await getButton(page, 'Review').first().waitFor();
  await captureScreen(page, 'list');
  await page.getByRole('searchbox').fill('turbine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'list-no-results');
});

test('request review', async ({ page }) => {
  const person = buildPerson({ companyName: 'Kaveri Textile Pvt Ltd' });
  await createApplicant(person);
  await findRequest(page, person);
  await getButton(page, 'Review').click();
  await page.getByRole('radio', { name: /Kaveri Textiles/ }).click();
  await captureScreen(page, 'review');
  await getButton(page, 'Reject').click();
  await page.getByRole('radio', { name: 'No answer' }).click();
  await captureScreen(page, 'review-rejection');
  await getButton(page, 'Close').click();
  await getButton(page, /New customer/).click();
  await captureScreen(page, 'review-new-customer');
  await getButton(page, 'Create and approve').click();
  await captureScreen(page, 'review-new-customer-errors');
});

test('link confirmation with long names', async ({ page }) => {
  const person = buildPerson(LONG_NAMES);
  await createCustomer(person);
  await createApplicant(person);
  await findRequest(page, person);
  await captureScreen(page, 'list-long-names');
  await getButton(page, 'Review').click();
  await getButton(page, 'Unlink').waitFor();
  await captureScreen(page, 'review-link');
  await getButton(page, /Equipment only/).click();
  await getButton(page, 'Edit customer').waitFor();
  await captureScreen(page, 'customer-long-names');
});

test('customers', async ({ page }) => {
  await openDashboardEntry(page, 'Customers');
  await getButton(page, /\d sites?/)
    .first()
    .waitFor();
  await captureScreen(page, 'customer-list');
  await page.getByRole('searchbox', { name: /^Company/ }).fill('turbine');
  await getText(page, 'No matches').waitFor();
  await captureScreen(page, 'customer-list-no-results');
  await openCustomer(page, 'Kaveri Textiles');
  await captureScreen(page, 'customer-detail');
  await getText(page, 'Linked users').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'customer-equipment');
  await getButton(page, /^Ramesh Pawar/).click();
  await captureScreen(page, 'customer-contact-form');
  await getButton(page, 'Go back').click();
  await getButton(page, 'Add site').click();
  await captureScreen(page, 'customer-site-form');
  await getButton(page, 'Go back').click();
  await getButton(page, 'Edit customer').click();
  await captureScreen(page, 'customer-form');
});
