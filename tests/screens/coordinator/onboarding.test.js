import { screen } from '@testing-library/react-native';

import { buildCoordinator } from '../../support/builders';
import {
  buildErrorResponse,
  buildPage,
  buildResponse,
  getLastParams,
} from '../../support/fakeNetwork';
import { buildApplicant, UNCONFIRMED_LINK } from '../../support/onboardingBuilders';
import { pressButton, pressRadio, renderApp, typeText } from '../../support/renderApp';

const SIMILAR_CUSTOMERS = [{ id: 'customer-1', companyName: 'Kaveri Textiles' }];

function renderOnboarding(applicant = buildApplicant(), routes = {}) {
  return renderApp({
    user: buildCoordinator(),
    routes: {
      'GET /onboarding': buildPage([applicant]),
      'GET /onboarding/counts': { approvalCount: 1, confirmationCount: 0 },
      'GET /onboarding/visitor-1': applicant,
      'POST /onboarding/visitor-1/*': applicant,
      'GET /customer-names': buildPage([{ id: 'customer-2', companyName: 'Mula Pharma' }]),
      ...routes,
    },
  });
}

async function openRequest(applicant, routes) {
  const app = await renderOnboarding(applicant, routes);
  await pressButton('Review');
  return app;
}

test('the call button dials the applicant', async () => {
  const { device } = await renderOnboarding();

  await pressButton('Call Rohan Shah');

  expect(device.externalApps.openUrl).toHaveBeenCalledWith('tel:+919800000001');
});

test("an unconfirmed link is checked on the contact's number, not the profile's", async () => {
  const contact = { name: 'Meera Iyer', mobile: '+919800000002' };
  const { device } = await renderOnboarding(buildApplicant({ ...UNCONFIRMED_LINK, contact }));

  await pressButton('Call Rohan Shah');

  expect(device.externalApps.openUrl).toHaveBeenCalledWith('tel:+919800000002');
});

test.each([
  ['No one is waiting', buildPage([])],
  ["Couldn't load this", buildResponse(500)],
])('the list shows "%s"', async (title, response) => {
  await renderOnboarding(buildApplicant(), { 'GET /onboarding': response });

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('the "To confirm" chip requests linked users', async () => {
  const { network } = await renderOnboarding();

  await pressRadio(/To confirm/);

  expect(getLastParams(network, '/onboarding').isLinked).toBe(true);
});

test.each([
  ['Same number as Meera, but another email', { email: 'meera@kaveri.test' }],
  ['Same number as Meera, who already has an account', { isClaimed: true }],
  ['Same email as Meera, but another number', { mobile: '+919800000002' }],
])('a suggestion reads "%s"', async (expectedText, overrides) => {
  const match = {
    customerId: 'customer-1',
    companyName: 'Kaveri Textiles',
    name: 'Meera',
    mobile: '+919800000001',
    ...overrides,
  };

  await openRequest(buildApplicant({ contactMatches: [match] }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a suggested customer is not preselected', async () => {
  await openRequest(buildApplicant({ similarCustomers: SIMILAR_CUSTOMERS }));

  await pressButton('Approve');

  expect(screen.getByText('Choose a customer, or create a new one.')).toBeOnTheScreen();
});

test('approval sends the customer found by search', async () => {
  const { network } = await openRequest();
  await pressButton(/Find a customer/);
  await pressButton('Mula Pharma');

  await pressButton('Approve');

  expect(network.getRequests('POST /onboarding/*/approve')).toMatchObject([
    { body: { customerId: 'customer-2' } },
  ]);
});

test("another coordinator's decision is explained", async () => {
  await openRequest(buildApplicant({ similarCustomers: SIMILAR_CUSTOMERS }), {
    'POST /onboarding/visitor-1/approve': buildErrorResponse(409, 'Already rejected.'),
  });
  await pressRadio(/Kaveri Textiles/);

  await pressButton('Approve');

  expect(screen.getByText('Already rejected.')).toBeOnTheScreen();
});

test('a new customer is prefilled from the profile', async () => {
  const { network } = await openRequest();
  await pressButton(/New customer/);
  await typeText('Address', 'MIDC Chakan');

  await pressButton('Create and approve');

  expect(network.getRequests('POST /onboarding/*/approve-new-customer')[0].body).toMatchObject({
    companyName: 'Shree Packaging',
    sites: [{ address: 'MIDC Chakan' }],
    contacts: [{ name: 'Rohan Shah', mobile: '+91 98000 00001', email: 'rohan@shree.test' }],
  });
});

test('rejection requires a reason', async () => {
  await openRequest();
  await pressButton('Reject');

  await pressButton('Reject request');

  expect(screen.getByText('Choose or write a reason.')).toBeOnTheScreen();
});

test('rejection sends the chosen preset', async () => {
  const { network } = await openRequest();
  await pressButton('Reject');
  await pressRadio('Not an employee');

  await pressButton('Reject request');

  expect(network.getRequests('POST /onboarding/*/reject')[0].body).toEqual({
    reason: "Your company couldn't confirm that you work there.",
  });
});

test.each([
  ['Unlink', 1],
  ['Cancel', 0],
])('"%s" in the unlink warning sends %i requests', async (buttonName, expectedCount) => {
  const { network } = await openRequest(buildApplicant(UNCONFIRMED_LINK));
  await pressButton('Unlink');

  await pressButton(buttonName);

  expect(network.getRequests('POST /onboarding/*/unlink')).toHaveLength(expectedCount);
});
