import { screen } from '@testing-library/react-native';

import { openDashboard, SALES_FIGURES } from '../../support/dashboard';
import { getLastParams } from '../../support/fakeNetwork';
import { pressButton } from '../../support/renderApp';

test.each([
  ['Open pipeline: ₹12.5 lakh', {}],
  ['New: 2 enquiries, ₹5 lakh', { status: 'new' }],
  ['Negotiating: 0 enquiries, ₹0', { status: 'negotiating' }],
  ['Won: 5 enquiries, ₹40 lakh', { status: 'won' }],
  ['Won: 3 in the last 90 days, ₹20 lakh', { status: 'won', isRecentlyClosed: true }],
  ['Lost: 1 in the last 90 days, ₹30 lakh', { status: 'lost', isRecentlyClosed: true }],
  ['75% won', { isRecentlyClosed: true }],
  [/40% won/, { isRecentlyClosed: true }],
])('"%s" opens the enquiries that it counts', async (name, expectedParams) => {
  const { network } = await openDashboard(SALES_FIGURES);
  network.requests = [];

  await pressButton(name);

  expect(getLastParams(network, '/enquiries')).toEqual(expectedParams);
});

test('no win rate is shown if nothing was closed', async () => {
  await openDashboard({ ...SALES_FIGURES, recentlyClosedByStatus: [] });

  expect(screen.getByText('Nothing closed in the last 90 days')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test('no share by value is shown if the closed enquiries have no budget', async () => {
  await openDashboard({
    ...SALES_FIGURES,
    recentlyClosedByStatus: [{ status: 'won', count: 1, value: 0 }],
  });

  expect(screen.getByRole('button', { name: '100% won' })).toBeOnTheScreen();
  expect(screen.queryByText('By value')).toBeNull();
});

test('an engineer without enquiries is guided to record a meeting', async () => {
  await openDashboard({ ...SALES_FIGURES, enquiriesByStatus: [], recentlyClosedByStatus: [] });

  expect(screen.getByRole('button', { name: 'Record a meeting' })).toBeOnTheScreen();
});
