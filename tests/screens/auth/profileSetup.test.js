import { screen } from '@testing-library/react-native';

import { buildVisitor } from '../../support/builders';
import { buildErrorResponse, NETWORK_FAILURE } from '../../support/fakeNetwork';
import { UNCONFIRMED_LINK } from '../../support/onboardingBuilders';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

async function submitProfile({ savedUser = buildVisitor(), failure, mobile = '98000 00001' } = {}) {
  const app = await renderApp({ user: buildVisitor({ name: '', mobile: '', companyName: '' }) });
  const saveUser = () => {
    app.network.routes['GET /me'] = savedUser;
    return savedUser;
  };
  app.network.routes['PUT /profile'] = failure ?? saveUser;
  await typeText('Full name', 'Rohan Shah');
  await typeText('Mobile number', mobile);
  await typeText('Company name', 'Shree Packaging');
  await pressButton('Continue');
  return app;
}

test('an unmatched profile opens the visitor tabs', async () => {
  await submitProfile();

  expect(screen.getByRole('heading', { name: 'Products' })).toBeOnTheScreen();
});

test('a matched profile names the company', async () => {
  await submitProfile({ savedUser: buildVisitor(UNCONFIRMED_LINK) });

  expect(screen.getByRole('heading', { name: 'Linked to Kaveri Textiles' })).toBeOnTheScreen();
});

test('the link notice leads to the Equipment tab', async () => {
  await submitProfile({ savedUser: buildVisitor(UNCONFIRMED_LINK) });

  await pressButton('View equipment');

  expect(screen.getByRole('heading', { name: 'Equipment' })).toBeOnTheScreen();
});

test('an incomplete number is rejected before any request', async () => {
  const { network } = await submitProfile({ mobile: '98000' });

  expect(screen.getByText('Enter one valid mobile number.')).toBeOnTheScreen();
  expect(network.getRequests('PUT /profile')).toEqual([]);
});

test("the server's field error is shown", async () => {
  await submitProfile({ failure: buildErrorResponse(400, 'Not a mobile.', { field: 'mobile' }) });

  expect(screen.getByText('Not a mobile.')).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
  await submitProfile({ failure: NETWORK_FAILURE });

  expect(screen.getByText(/can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Shree Packaging');
});
