import { screen } from '@testing-library/react-native';

import { buildCustomerUser } from '../../support/builders';
import { createFakeDevice } from '../../support/fakeDevice';
import { buildErrorResponse } from '../../support/fakeNetwork';
import { advanceTime, pressButton, pressTab, renderApp } from '../../support/renderApp';
import { openProfileWithQueuedReport, renderMyJobs } from '../../support/reports';

test('a rejected token returns to sign-in with an explanation', async () => {
  await renderApp({ routes: { 'GET /me': buildErrorResponse(401, 'Invalid token.') } });

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});

test('a keychain read error is not a sign-out', async () => {
  const device = createFakeDevice();
  jest
    .spyOn(device.tokenStorage, 'readSession')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  await renderApp({ device });

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'My Jobs' })).toBeOnTheScreen();
});

test('sign-out deletes cached reads from the phone', async () => {
  const { device } = await renderApp({ user: buildCustomerUser() });
  await advanceTime(3000);
  await pressTab('Profile');

  await pressButton('Sign out');
  await pressButton('Sign out');
  await advanceTime(3000);

  const connection = await device.openDatabase('user-2.db');
  expect(await connection.getAllAsync('SELECT * FROM query_cache', [])).toEqual([]);
});

test('sign-out warns of unsent work', async () => {
  await openProfileWithQueuedReport({ isOffline: true });

  await pressButton('Sign out');

  expect(screen.getByText(/1 item has not been sent/)).toBeOnTheScreen();
});

test('a report queued before sign-out is sent when its author returns', async () => {
  const { device } = await openProfileWithQueuedReport({ isOffline: true });
  await pressButton('Sign out');
  await pressButton('Sign out');
  screen.unmount();

  const { network } = await renderMyJobs({ device });

  expect(network.getRequests('POST /reports/*/submit')).toMatchObject([
    { authorization: 'Token token-user-1' },
  ]);
});
