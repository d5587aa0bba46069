import { screen } from '@testing-library/react-native';

import { CUSTOMER_FIGURES, openDashboard } from '../../support/dashboard';
import { getLastParams } from '../../support/fakeNetwork';
import { pressButton } from '../../support/renderApp';

test.each([
  ['Due within 30 days: 1', '/equipment', { isDueSoon: true }],
  ['View all: Services due', '/equipment', { isDueSoon: true }],
  ['Units down: 1', '/equipment', { status: 'down' }],
  ['6 units', '/equipment', {}],
  ['Running: 5 units', '/equipment', { status: 'running' }],
  ['Under service: 0 units', '/equipment', { status: 'under_service' }],
  ['View all: Latest reports', '/reports', {}],
  [/Service due in 2 days/, '/equipment/equipment-1', {}],
  [/Preventive · 15 Oct 2026/, '/reports/report-1', {}],
])('"%s" opens %s', async (name, path, expectedParams) => {
  const { network } = await openDashboard(CUSTOMER_FIGURES);
  network.requests = [];

  await pressButton(name);

  expect(getLastParams(network, path)).toEqual(expectedParams);
});

test('an unconfirmed customer is told when reports open', async () => {
  await openDashboard(
    { ...CUSTOMER_FIGURES, latestReports: [] },
    { userOverrides: { isLinkConfirmed: false } },
  );

  expect(
    screen.getByText('Reports open once your coordinator confirms your account.'),
  ).toBeOnTheScreen();
});

test('a customer without equipment gets guidance on each card', async () => {
  await openDashboard({
    role: 'customer',
    equipmentByStatus: [],
    dueSoonCount: 0,
    nextDueEquipment: [],
    latestReports: [],
  });

  expect(screen.getByText('Your units will appear here')).toBeOnTheScreen();
  expect(screen.getByText('Nothing is due in the next 30 days.')).toBeOnTheScreen();
  expect(screen.getByText('A report appears after each visit.')).toBeOnTheScreen();
});
