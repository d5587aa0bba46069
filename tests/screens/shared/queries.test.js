import { screen } from '@testing-library/react-native';

import { buildCoordinator, buildCustomerUser, buildEquipment } from '../../support/builders';
import { buildPage, getLastParams, loseNextResponse } from '../../support/fakeNetwork';
import { buildMessage, buildQuery, openThread, renderQueryApp } from '../../support/queries';
import { openRoute, pressButton, pressRadio, pressTab, typeText } from '../../support/renderApp';

async function sendReply(text) {
  await typeText('Reply', text);
  await pressButton('Send reply');
}

async function requestService(condition) {
  await pressButton('Request service');
  await pressButton(condition);
}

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

test('two replies with the same text are two messages', async () => {
  await openThread();

  await sendReply('Yes');
  await sendReply('Yes');

  expect(screen.getAllByText('Yes')).toHaveLength(2);
});

test('a reply retried after a lost response appears once', async () => {
  const { network } = await openThread();
  loseNextResponse(network, 'POST /queries/*/messages');
  await sendReply('Yes');

  await pressButton('Send reply');

  expect(screen.getAllByText('Yes')).toHaveLength(1);
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
});

test('a failed reply keeps its text and photo', async () => {
  const { network } = await openThread();
  await pressButton('Add photos');
  await pressButton('Camera');
  network.isOffline = true;

  await sendReply('Here it is');

  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Here it is');
  expect(screen.getByRole('button', { name: 'Remove Photo 1' })).toBeOnTheScreen();
});

test('an unsent reply and its photo are restored after a restart', async () => {
  const { restartApp } = await openThread();
  await pressButton('Add photos');
  await pressButton('Camera');
  await typeText('Reply', 'Here it is');

  await restartApp();

  await openRoute('QueryThread', { queryId: 'query-1' });
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Here it is');
  expect(screen.getByRole('button', { name: 'Remove Photo 1' })).toBeOnTheScreen();
});

test('an unsent reply is not restored in another thread', async () => {
  const { network, restartApp } = await openThread();
  network.routes['GET /queries/query-2'] = buildQuery({ id: 'query-2' });
  await typeText('Reply', 'Here it is');

  await restartApp();

  await openRoute('QueryThread', { queryId: 'query-2' });
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
});

test('a restored reply says that only its photo is unsent', async () => {
  const { network, restartApp } = await openThread();
  await pressButton('Add photos');
  await pressButton('Camera');
  loseNextResponse(network, 'POST /attachments');
  await sendReply('Here it is');

  await restartApp();

  await openRoute('QueryThread', { queryId: 'query-1' });
  expect(screen.getByText(/Your text was sent, but a photo wasn't/)).toBeOnTheScreen();
});

test.each([
  ['sent', ['Send reply']],
  ['discarded', ['Go back', 'Discard']],
])('a %s reply is not restored', async (_state, buttonNames) => {
  const { restartApp } = await openThread();
  await typeText('Reply', 'Here it is');
  for (const name of buttonNames) await pressButton(name);

  await restartApp();

  await openRoute('QueryThread', { queryId: 'query-1' });
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
});

test('leaving with an unsent reply asks first', async () => {
  await openThread();
  await typeText('Reply', 'One more thing');

  await pressButton('Go back');

  expect(screen.getByText('Discard your reply?')).toBeOnTheScreen();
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

test.each([
  ["It's down", true],
  ['It needs service', false],
])('"%s" raises an equipment query in two taps', async (condition, isEquipmentDown) => {
  const { network } = await renderQueryApp();
  await pressButton(/VS22-10482/);

  await requestService(condition);

  expect(network.getRequests('POST /queries')).toMatchObject([
    { body: { equipmentId: 'equipment-1', isEquipmentDown } },
  ]);
});

test('a retried service request repeats its id', async () => {
  const { network } = await renderQueryApp();
  await pressButton(/VS22-10482/);
  loseNextResponse(network, 'POST /queries');
  await requestService("It's down");

  await requestService("It's down");

  const [first, second] = network.getRequests('POST /queries');
  expect(second.body.id).toBe(first.body.id);
});
