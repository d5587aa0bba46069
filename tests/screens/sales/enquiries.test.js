import { screen } from '@testing-library/react-native';

import { buildPage, getLastParams } from '../../support/fakeNetwork';
import { pressButton, pressRadio, pressTab, typeText } from '../../support/renderApp';
import { buildEnquiry, buildMeeting, renderSalesApp } from '../../support/sales';

const STATUS_ROUTE = 'POST /enquiries/enquiry-1/status';

async function openList(enquiry = buildEnquiry(), routes) {
  const app = await renderSalesApp({
    routes: {
      'GET /enquiries': buildPage([enquiry]),
      'GET /enquiries/enquiry-1': enquiry,
      'GET /enquiries/status-counts': [
        { status: 'new', count: 2, value: 1000000 },
        { status: 'quoted', count: 1, value: 250000 },
        { status: 'won', count: 4, value: 9000000 },
      ],
      [STATUS_ROUTE]: enquiry,
      ...routes,
    },
  });
  await pressTab('Enquiries');
  return app;
}

async function openEnquiry(enquiry, routes) {
  const app = await openList(enquiry, routes);
  await pressButton(/Indus Polymers/);
  return app;
}

test('the pipeline value leaves out closed enquiries', async () => {
  await openList();

  expect(screen.getByText('₹12.5 lakh')).toBeOnTheScreen();
  expect(screen.getByText('3 enquiries')).toBeOnTheScreen();
});

test('a status chip filters the list and its total', async () => {
  const { network } = await openList();

  await pressRadio(/Won/);

  expect(getLastParams(network, '/enquiries').status).toBe('won');
  expect(screen.getByText('₹90 lakh')).toBeOnTheScreen();
});

test.each([
  [{ expectedClose: '2027-01-10' }, 'Overdue by 1 day'],
  [{ expectedClose: '2027-01-11' }, 'Expected 11 Jan'],
  [
    { expectedClose: '2027-01-01', status: 'won', closedAt: '2027-01-08T06:00:00Z' },
    'Closed 8 Jan',
  ],
])('an enquiry with %j reads %j', async (overrides, expectedText) => {
  await openList(buildEnquiry(overrides));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the history shows each change with its note, user and time', async () => {
  const change = {
    id: 'change-1',
    fromStatus: 'new',
    toStatus: 'quoted',
    note: 'Sent the offer.',
    byName: 'Vikram Rao',
    at: '2027-01-11T08:12:00+05:30',
  };

  await openEnquiry(buildEnquiry({ status: 'quoted', statusChanges: [change] }));

  for (const text of ['New → Quoted', 'Sent the offer.', 'Vikram Rao · Today, 8:12 am'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('Update status sends the next status with the note', async () => {
  const { network } = await openEnquiry();
  await pressButton('Update status');
  await typeText('Note', 'Sent the offer.');

  await pressButton('Save status');

  expect(network.getRequests(STATUS_ROUTE)).toMatchObject([
    { body: { status: 'quoted', note: 'Sent the offer.' } },
  ]);
});

test('a failed status change keeps the note', async () => {
  const { network } = await openEnquiry();
  await pressButton('Update status');
  await typeText('Note', 'Sent the offer.');
  network.isOffline = true;

  await pressButton('Save status');

  expect(screen.getByText(/can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Sent the offer.');
});

test('a final status needs confirmation', async () => {
  const { network } = await openEnquiry(buildEnquiry({ status: 'negotiating' }));
  await pressButton('Update status');

  await pressButton('Save status');

  expect(screen.getByText('Mark as won?')).toBeOnTheScreen();
  expect(network.getRequests(STATUS_ROUTE)).toEqual([]);
});

test('Reopen shows the new enquiry', async () => {
  const newEnquiry = buildEnquiry({ id: 'enquiry-2', reopenedFromId: 'enquiry-1' });
  await openEnquiry(buildEnquiry({ status: 'lost' }), {
    'POST /enquiries/enquiry-1/reopen': newEnquiry,
    'GET /enquiries/enquiry-2': newEnquiry,
  });

  await pressButton('Reopen');
  await pressButton('Create enquiry');

  expect(screen.getByText('Enquiry reopened')).toBeOnTheScreen();
});

test('an enquiry is read-only for anyone but its owner', async () => {
  await openEnquiry(buildEnquiry({ meeting: buildMeeting({ salesEngineerId: 'user-9' }) }));

  expect(screen.getByText('Status history')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Update status' })).toBeNull();
});
