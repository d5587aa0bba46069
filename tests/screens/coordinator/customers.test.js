import { screen } from '@testing-library/react-native';

import { buildCoordinator, buildEquipment } from '../../support/builders';
import {
  buildErrorResponse,
  buildPage,
  buildResponse,
  getLastParams,
  NETWORK_FAILURE,
} from '../../support/fakeNetwork';
import { buildCustomer } from '../../support/onboardingBuilders';
import { pressButton, pressTab, renderApp, typeText } from '../../support/renderApp';

async function openCustomerList(routes) {
  const app = await renderApp({
    user: buildCoordinator(),
    routes: {
      'GET /customers': buildPage([buildCustomer()]),
      'GET /customers/*': buildCustomer(),
      'GET /equipment': buildPage([buildEquipment()]),
      ...routes,
    },
  });
  await pressTab('Dashboard');
  await pressButton('Customers');
  return app;
}

async function openCustomer(routes) {
  const app = await openCustomerList(routes);
  await pressButton(/Kaveri Textiles/);
  return app;
}

async function submitNewCustomer(response) {
  const app = await openCustomerList({ 'POST /customers': response });
  await pressButton('Add customer');
  await typeText('Company name', 'Shree Packaging');
  await typeText('Address', 'MIDC Chakan');
  await typeText('Name', 'Rohan Shah');
  await typeText('Mobile number', '98000 00001');
  await pressButton('Save customer');
  return app;
}

test('search runs on the server', async () => {
  const { network } = await openCustomerList();

  await typeText('Company, contact or mobile', ' meera ');

  expect(getLastParams(network, '/customers').search).toBe('meera');
});

test("the detail screen lists that customer's equipment", async () => {
  const { network } = await openCustomer();

  expect(getLastParams(network, '/equipment').customerId).toBe('customer-1');
  expect(screen.getByText('VS22-10482')).toBeOnTheScreen();
});

test("a duplicate number is shown on the contact's field", async () => {
  await submitNewCustomer(
    buildErrorResponse(400, 'Number in use.', { field: 'contacts.0.mobile' }),
  );

  expect(screen.getByHintText('Number in use.')).toHaveDisplayValue('98000 00001');
});

test('a retried save repeats the customer id', async () => {
  const { network } = await submitNewCustomer(NETWORK_FAILURE);

  await pressButton('Save customer');

  const [first, second] = network.getRequests('POST /customers');
  expect(first.body.id).toEqual(expect.any(String));
  expect(second.body.id).toBe(first.body.id);
});

test.each([
  [/Edit customer/, 'GSTIN or tax ID', 'PATCH /customers/customer-1', 'taxId'],
  [/MIDC Bhosari/, 'Site name', 'PATCH /customers/customer-1/sites/site-1', 'label'],
  [/Plant head/, 'Job title', 'PATCH /customers/customer-1/contacts/contact-1', 'role'],
])('the form behind %p sends only the edited "%s"', async (buttonName, label, route, field) => {
  const { network } = await openCustomer({ [route]: {} });
  await pressButton(buttonName);
  await typeText(label, 'Edited');

  await pressButton(/^Save/);

  expect(network.getRequests(route).map(({ body }) => body)).toEqual([{ [field]: 'Edited' }]);
});

test('removing an edited contact returns to the customer', async () => {
  await openCustomer({ 'DELETE /customers/customer-1/contacts/contact-1': buildResponse(204) });
  await pressButton(/Plant head/);
  await typeText('Job title', 'Retired');
  await pressButton('Remove contact');

  await pressButton('Remove');

  expect(screen.getByRole('heading', { name: 'Linked users' })).toBeOnTheScreen();
});
