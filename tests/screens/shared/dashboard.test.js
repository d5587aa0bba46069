import { screen } from '@testing-library/react-native';

import { CUSTOMER_FIGURES, openDashboard } from '../../support/dashboard';
import { buildErrorResponse, NO_RESPONSE } from '../../support/fakeNetwork';
import { advanceTime, pressButton, pressTab } from '../../support/renderApp';

test('the figures load in one request', async () => {
  const { network } = await openDashboard(CUSTOMER_FIGURES);

  expect(network.getRequests('GET /dashboard')).toHaveLength(1);
});

test('a skeleton is shown while the figures load', async () => {
  await openDashboard(CUSTOMER_FIGURES, { routes: { 'GET /dashboard': NO_RESPONSE } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads the figures after an error', async () => {
  const { network } = await openDashboard(CUSTOMER_FIGURES, {
    routes: { 'GET /dashboard': buildErrorResponse(500, 'Server error') },
  });
  network.routes['GET /dashboard'] = CUSTOMER_FIGURES;

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Units down: 1' })).toBeOnTheScreen();
});

test('stale figures are refetched on returning to the tab', async () => {
  const { network } = await openDashboard(CUSTOMER_FIGURES);
  await pressTab('Queries');
  network.routes['GET /dashboard'] = { ...CUSTOMER_FIGURES, dueSoonCount: 2 };
  await advanceTime(12_000);

  await pressTab('Dashboard');

  expect(screen.getByRole('button', { name: 'Due within 30 days: 2' })).toBeOnTheScreen();
});

test('cached figures are shown under a banner after an offline restart', async () => {
  const { network, restartApp } = await openDashboard(CUSTOMER_FIGURES);
  await advanceTime(3000);
  network.isOffline = true;

  await restartApp();
  await pressTab('Dashboard');

  expect(screen.getByText('Offline. Showing saved data.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Units down: 1' })).toBeOnTheScreen();
});
