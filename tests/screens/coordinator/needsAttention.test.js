import { screen } from '@testing-library/react-native';

import { buildJob } from '../../support/builders';
import { renderCoordinatorTab } from '../../support/dispatch';
import { buildErrorResponse, buildPage, NETWORK_FAILURE } from '../../support/fakeNetwork';
import { buildFindings, buildFlaggedReading } from '../../support/planning';
import { openRoute, pressButton, pressRadio, typeText } from '../../support/renderApp';

const LIST_ROUTE = 'GET /planning/findings';
const DISMISS_ROUTE = 'POST /planning/dismissals';

async function renderNeedsAttention(routes) {
  const app = await renderCoordinatorTab('Jobs', {
    [LIST_ROUTE]: buildPage([buildFindings()]),
    [DISMISS_ROUTE]: { id: 'dismissal-1' },
    ...routes,
  });
  await openRoute('NeedsAttention');
  return app;
}

async function dismissWithPreset() {
  await pressButton('Dismiss');
  await pressRadio('Customer declined');
  await pressButton('Dismiss with note');
}

test('a row lists every reason, most severe first', async () => {
  const findings = buildFindings({
    downSince: '2027-01-10T12:00:00+05:30',
    flaggedReadings: [buildFlaggedReading()],
  });

  await renderNeedsAttention({ [LIST_ROUTE]: buildPage([findings]) });

  const titles = screen.getAllByText(/^(Unit is|Air filter|Pressure) /);
  expect(titles.map((title) => title.props.children)).toEqual([
    'Unit is down',
    'Air filter failed',
    'Pressure out of range',
  ]);
});

test('an empty list says that nothing needs attention', async () => {
  await renderNeedsAttention({ [LIST_ROUTE]: buildPage([]) });

  expect(screen.getByText('Nothing needs attention')).toBeOnTheScreen();
});

test('a follow-up job is prefilled from the findings', async () => {
  const { network } = await renderNeedsAttention({ 'POST /jobs': buildJob() });

  await pressButton('Follow up');
  await pressButton('Create job');

  expect(network.getRequests('POST /jobs')[0].body).toMatchObject({
    equipmentId: 'equipment-1',
    type: 'breakdown',
    description: 'Air filter failed. Torn.',
    followUpReportId: 'report-1',
  });
});

test('a dismissal requires a note', async () => {
  await renderNeedsAttention();

  await pressButton('Dismiss');
  await pressButton('Dismiss with note');

  expect(screen.getByText('Choose or write a note.')).toBeOnTheScreen();
});

test('a dismissal sends its note and identifies the findings on screen', async () => {
  const { network } = await renderNeedsAttention();

  await dismissWithPreset();

  expect(network.getRequests(DISMISS_ROUTE)[0].body).toMatchObject({
    equipmentId: 'equipment-1',
    reportId: 'report-1',
    downSince: null,
    note: 'The customer declined a visit.',
  });
});

test('a retried dismissal repeats its id', async () => {
  const { network } = await renderNeedsAttention({ [DISMISS_ROUTE]: NETWORK_FAILURE });
  await dismissWithPreset();

  await pressButton('Dismiss with note');

  const [firstRequest, secondRequest] = network.getRequests(DISMISS_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a rejection stays visible after the row has left the list', async () => {
  const { network } = await renderNeedsAttention({
    [DISMISS_ROUTE]: buildErrorResponse(409, 'This unit was already dismissed.'),
  });
  network.routes[LIST_ROUTE] = buildPage([]);

  await dismissWithPreset();

  expect(screen.getByText('This unit was already dismissed.')).toBeOnTheScreen();
});

test('reopening the sheet keeps the typed note', async () => {
  await renderNeedsAttention();
  await pressButton('Dismiss');
  await typeText('Note', 'Part on order.');
  await pressButton('Close');

  await pressButton('Dismiss');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Part on order.');
});

test('a dismissed row shows its note and author', async () => {
  const dismissal = buildFindings({
    note: 'Part on order.',
    authorName: 'Priya Nair',
    createdAt: '2027-01-09T10:00:00+05:30',
  });
  await renderNeedsAttention({ 'GET /planning/dismissals': buildPage([dismissal]) });

  await pressRadio('Dismissed');

  expect(screen.getByText('Part on order.')).toBeOnTheScreen();
  expect(screen.getByText('Dismissed by Priya Nair · 9 Jan 2027')).toBeOnTheScreen();
});
