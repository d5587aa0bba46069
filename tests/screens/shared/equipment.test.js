import { screen } from '@testing-library/react-native';

import { buildCustomerUser, buildEquipment, buildReport, buildSite } from '../../support/builders';
import { buildPage, buildResponse, getLastParams } from '../../support/fakeNetwork';
import { pressButton, pressRadio, renderApp, typeText } from '../../support/renderApp';

function renderEquipmentList({
  equipment = buildEquipment(),
  report = buildReport(),
  user = buildCustomerUser(),
  routes,
} = {}) {
  return renderApp({
    user,
    routes: {
      'GET /equipment': buildPage([equipment]),
      'GET /equipment/status-counts': [{ status: 'down', count: 1 }],
      'GET /equipment/equipment-1': equipment,
      'GET /equipment/equipment-1/hours-corrections': [],
      'PATCH /equipment/equipment-1': equipment,
      'GET /sites': buildPage([buildSite({ id: 'site-2', label: 'Workshop' })]),
      'GET /reports': buildPage([report]),
      'GET /reports/report-1': report,
      ...routes,
    },
  });
}

test('search and filters are sent to the server', async () => {
  const { network } = await renderEquipmentList();

  await typeText('Serial number or model', ' vs22 ');
  await pressRadio(/Down/);
  await pressButton('All sites');
  await pressButton(/Workshop/);

  expect(getLastParams(network, '/equipment')).toEqual({
    search: 'vs22',
    status: 'down',
    siteId: 'site-2',
  });
});

test.each([
  ['2027-01-10', 'Service overdue by 1 day'],
  ['2027-01-11', 'Service due today'],
  ['2027-01-13', 'Service due in 2 days'],
  ['2027-03-18', 'Next service 18 Mar 2027'],
])('describes a service date of %s', async (nextServiceDate, expectedText) => {
  await renderEquipmentList({ equipment: buildEquipment({ nextServiceDate }) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an empty list shows guidance', async () => {
  await renderEquipmentList({ routes: { 'GET /equipment': buildPage([]) } });

  expect(screen.getByText('Your coordinator will add units after onboarding.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Raise query' })).toBeOnTheScreen();
});

test('a customer edits the site label', async () => {
  const { network } = await renderEquipmentList();
  await pressButton(/VS22-10482/);
  await pressButton('Edit unit');
  await typeText('Site name', 'Dye house');

  await pressButton('Save changes');

  expect(network.getRequests('PATCH /equipment/*')[0].body).toEqual({ siteLabel: 'Dye house' });
});

test('an unconfirmed customer is told when history and edits open', async () => {
  await renderEquipmentList({
    user: buildCustomerUser({ isLinkConfirmed: false }),
    routes: { 'GET /reports': buildPage([]) },
  });

  await pressButton(/VS22-10482/);

  expect(screen.getByText(/^History and edits open once/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit unit' })).toBeNull();
});

test('the history lists an hours correction above older reports', async () => {
  const correction = {
    id: 'correction-1',
    previousHours: 52_000,
    runningHours: 5200,
    reason: 'Typing mistake',
    authorName: 'Priya Nair',
    recordedAt: '2026-10-16T12:00:00+05:30',
  };
  await renderEquipmentList({
    routes: { 'GET /equipment/equipment-1/hours-corrections': [correction] },
  });

  await pressButton(/VS22-10482/);

  const entries = screen.getAllByText(/Typing mistake|Oil changed/);
  expect(entries.map((entry) => entry.props.children)).toEqual(['Typing mistake', 'Oil changed.']);
});

test('Retry loads the list after a server error', async () => {
  const { network } = await renderEquipmentList({
    routes: { 'GET /equipment': buildResponse(500, '') },
  });
  network.routes['GET /equipment'] = buildPage([buildEquipment()]);

  await pressButton('Retry');

  expect(screen.getByText('VS22-10482')).toBeOnTheScreen();
});
