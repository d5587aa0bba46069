import { screen } from '@testing-library/react-native';

import { buildCoordinator, buildCustomerUser, buildEquipment } from '../../support/builders';
import { buildPage, getLastParams } from '../../support/fakeNetwork';
import { buildMessage, buildQuery, openThread, renderQueryApp } from '../../support/queries';
import { pressButton, pressRadio, pressTab, typeText } from '../../support/renderApp';

test('search and status are sent to the server', async () => {
  const { network } = await renderQueryApp({ query: buildQuery() });
  await pressTab('Queries');

  await typeText('Subject or model', 'trip');
  await pressRadio(/Answered/);

  expect(getLastParams(network, '/queries')).toEqual({
    search: 'trip',
    status: 'answered',
  });
});

test('an unconfirmed customer is told what is hidden', async () => {
  await renderQueryApp({ user: buildCustomerUser({ isLinkConfirmed: false }) });

  await pressTab('Queries');

  expect(screen.getByText(/colleagues' queries appear once/)).toBeOnTheScreen();
});

test("a colleague's thread is read-only", async () => {
  await openThread({ user: buildCustomerUser({ id: 'user-9' }) });

  expect(screen.getByText(/Only Meera Iyer and the coordinator can reply/)).toBeOnTheScreen();
});

test('the author deletes a query without replies', async () => {
  await openThread();

  await pressButton('Delete query');
  await pressButton('Delete');

  expect(screen.getByText('No queries yet')).toBeOnTheScreen();
});

test('a query with a reply offers no deletion', async () => {
  await openThread({
    query: buildQuery({ messages: [buildMessage(), buildMessage({ id: 'reply-1' })] }),
  });

  expect(screen.queryByRole('button', { name: 'Delete query' })).toBeNull();
});

test('a coordinator closes a query after confirming', async () => {
  await openThread({ user: buildCoordinator() });

  await pressButton('Close query');
  await pressButton('Close query');

  expect(screen.getByText(/This query is closed/)).toBeOnTheScreen();
});

test('the thread shows the visit', async () => {
  const job = {
    id: 'job-1',
    type: 'breakdown',
    status: 'assigned',
    engineerName: 'Arjun Kale',
    scheduledAt: '2027-01-11T10:30:00+05:30',
    createdAt: '2027-01-11T08:00:00+05:30',
  };

  await openThread({
    query: buildQuery({ equipment: buildEquipment() }),
    routes: { 'GET /jobs': buildPage([job]) },
  });

  expect(screen.getByRole('button', { name: /Visit booked/ })).toHaveTextContent(
    /Today, 10:30 am.*Arjun Kale/,
  );
});
