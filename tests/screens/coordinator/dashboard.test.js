import { screen } from '@testing-library/react-native';

import { COORDINATOR_FIGURES, openDashboard } from '../../support/dashboard';
import { buildErrorResponse, buildPage, getLastParams } from '../../support/fakeNetwork';
import { pressButton, typeText } from '../../support/renderApp';

test.each([
  ['Open queries: 7', '/queries', { status: 'open' }],
  ['Unassigned jobs: 4', '/jobs', { group: 'unassigned' }],
  ['Unassigned: 4 jobs', '/jobs', { group: 'unassigned' }],
  ['Assigned: 23 jobs', '/jobs', { group: 'assigned' }],
  ['In progress: 6 jobs', '/jobs', { group: 'in_progress' }],
  ['Submitted: 62 jobs', '/jobs', { group: 'submitted', isRecent: true }],
  ['Cancelled: 1 job', '/jobs', { group: 'cancelled', isRecent: true }],
  ['View all: Reports per week', '/reports', {}],
  ['Running: 49,000 units', '/equipment', { status: 'running' }],
  ['Quoted: 1 enquiry, ₹7.5 lakh', '/enquiries', { status: 'quoted' }],
])('"%s" opens the list that it counts', async (name, path, expectedParams) => {
  const { network } = await openDashboard(COORDINATOR_FIGURES);
  network.requests = [];

  await pressButton(name);

  expect(getLastParams(network, path)).toEqual(expectedParams);
});

test.each([
  ['28 Dec to 3 Jan 2027: 38 reports', '2026-12-28'],
  ['4 Jan to 10 Jan 2027: 0 reports', '2027-01-04'],
])('the week "%s" opens its reports', async (name, expectedWeekStart) => {
  const { network } = await openDashboard(COORDINATOR_FIGURES);
  await pressButton(/^Choose a week/);

  await pressButton(name);

  expect(getLastParams(network, '/reports')).toEqual({ weekStart: expectedWeekStart });
});

test.each([/Due soon/, /Needs attention/])('the shortcut %s opens its screen', async (name) => {
  await openDashboard(COORDINATOR_FIGURES);

  await pressButton(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('a dealer without equipment is guided to add a customer', async () => {
  await openDashboard({ ...COORDINATOR_FIGURES, equipmentByStatus: [] });

  await pressButton('Add a customer');

  expect(screen.getByLabelText('Company name')).toBeOnTheScreen();
});

test('the shortcuts stay available if the figures fail to load', async () => {
  await openDashboard(COORDINATOR_FIGURES, {
    routes: { 'GET /dashboard': buildErrorResponse(500, 'Server error') },
  });

  expect(screen.getByRole('button', { name: 'Due soon' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Needs attention/ })).toBeOnTheScreen();
});

describe('report list', () => {
  test('a row names the unit and the customer', async () => {
    await openDashboard(COORDINATOR_FIGURES);

    await pressButton('View all: Reports per week');

    expect(screen.getByText('Vayu S22 · VS22-10482')).toBeOnTheScreen();
    expect(screen.getByText('Kaveri Textiles')).toBeOnTheScreen();
  });

  test('a search stays within the week', async () => {
    const { network } = await openDashboard(COORDINATOR_FIGURES);
    await pressButton(/^Choose a week/);
    await pressButton(/^28 Dec/);

    await typeText('Serial, model or customer', 'Kaveri');

    expect(getLastParams(network, '/reports')).toEqual({
      weekStart: '2026-12-28',
      search: 'Kaveri',
    });
  });

  test('an empty week offers all reports', async () => {
    const { network } = await openDashboard(COORDINATOR_FIGURES, {
      routes: { 'GET /reports': buildPage([]) },
    });
    await pressButton(/^Choose a week/);
    await pressButton(/^4 Jan to/);

    await pressButton('Show all reports');

    expect(getLastParams(network, '/reports')).toEqual({});
  });
});
