import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildCustomerUser, buildVisitor } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeNetwork';
import { FakeWebSocket, getLatestSocket } from '../../support/fakeWebSocket';
import { buildMessage, buildQuery, openThread } from '../../support/queries';
import { advanceTime, renderApp } from '../../support/renderApp';

const REPLY = buildMessage({ id: 'message-2', body: 'We will visit tomorrow.' });

function addReply(network) {
  const query = buildQuery({ messages: [buildMessage(), REPLY] });
  network.routes[`GET /queries/${query.id}`] = query;
}

async function changeAppState(state) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await advanceTime();
}

function getClosedStates() {
  return FakeWebSocket.instances.map(({ isClosed }) => isClosed);
}

beforeEach(() => AppState.addEventListener.mockClear());

test('an event shows a reply in the open thread', async () => {
  const { network } = await openThread();
  addReply(network);

  getLatestSocket().deliverEvent('queries');
  await advanceTime();

  expect(screen.getByText(REPLY.body)).toBeOnTheScreen();
});

test('reconnecting shows a reply whose event was missed', async () => {
  const { network } = await openThread();
  getLatestSocket().close(1006);
  addReply(network);
  await advanceTime(1200);

  getLatestSocket().acceptConnection();
  await advanceTime();

  expect(screen.getByText(REPLY.body)).toBeOnTheScreen();
});

test('a changed role switches the tabs', async () => {
  const { network } = await renderApp({ user: buildVisitor() });
  network.routes['GET /me'] = buildCustomerUser({ id: 'visitor-1' });

  getLatestSocket().close(4409);
  await advanceTime(1200);

  expect(screen.getByRole('heading', { name: 'Equipment' })).toBeOnTheScreen();
});

test('a revoked token ends the session without reconnecting', async () => {
  const { network, device } = await renderApp();
  network.routes['GET /me'] = buildErrorResponse(401, 'Your session has ended.');

  getLatestSocket().close(4401);
  await advanceTime();
  await advanceTime(60_000);

  expect(await device.tokenStorage.readSession()).toBeNull();
  expect(getClosedStates()).toEqual([true]);
});

test('the background closes the socket', async () => {
  await renderApp();

  await changeAppState('background');

  expect(getClosedStates()).toEqual([true]);
});

test('the foreground opens a new socket', async () => {
  await renderApp();
  await changeAppState('background');

  await changeAppState('active');

  expect(getClosedStates()).toEqual([true, false]);
});

test('a network change replaces the socket at once', async () => {
  const { device } = await renderApp();

  device.networkEvents.emit(true);
  await advanceTime();

  expect(getClosedStates()).toEqual([true, false]);
});
