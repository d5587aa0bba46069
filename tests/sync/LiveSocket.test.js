import { setApiUrl } from '../../src/services/apiClient';
import { LiveSocket } from '../../src/sync/LiveSocket';
import { FakeWebSocket, getLatestSocket } from '../support/fakeWebSocket';

const ABNORMAL_CLOSURE = 1006;

function connectSocket() {
  setApiUrl('https://api.plenum.test');
  const listeners = { onReady: jest.fn(), onEvent: jest.fn(), onSessionChange: jest.fn() };
  const liveSocket = new LiveSocket('secret', listeners);
  liveSocket.connect();
  return { liveSocket, ...listeners };
}

function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  getLatestSocket().close(ABNORMAL_CLOSURE);
  jest.advanceTimersToNextTimer();
  return getLatestSocket().createdAtMs - closedAtMs;
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));
afterEach(() => Math.random.mockRestore());

test('sends the token in the first message and not in the URL', () => {
  connectSocket();

  getLatestSocket().acceptConnection();

  expect(getLatestSocket()).toMatchObject({
    url: 'wss://api.plenum.test/live',
    sentMessages: [{ token: 'secret' }],
  });
});

test('doubles the reconnect delay up to 30 seconds', () => {
  connectSocket();

  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('jitter shortens the delay by at most half', () => {
  Math.random.mockReturnValue(0);
  connectSocket();

  expect(measureReconnectDelayMs()).toBe(500);
});

test.each([
  [10_000, 1000],
  [100, 2000],
])('after a reconnection that lasted %i ms, waits %i ms', (durationMs, expectedDelayMs) => {
  connectSocket();
  measureReconnectDelayMs();

  getLatestSocket().acceptConnection();
  jest.advanceTimersByTime(durationMs);

  expect(measureReconnectDelayMs()).toBe(expectedDelayMs);
});

test('replaces a connection that is not ready within 15 seconds', () => {
  connectSocket();

  jest.advanceTimersByTime(16_000);

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test.each([
  [4401, 1],
  [4409, 1],
  [ABNORMAL_CLOSURE, 0],
])('close code %i reports %i session changes', (code, expectedCount) => {
  const { onSessionChange } = connectSocket();

  getLatestSocket().close(code);

  expect(onSessionChange).toHaveBeenCalledTimes(expectedCount);
});

test('disconnect cancels a pending reconnection', () => {
  const { liveSocket } = connectSocket();
  getLatestSocket().close(ABNORMAL_CLOSURE);

  liveSocket.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
