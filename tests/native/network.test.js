import { addNetworkStateListener } from 'expo-network';

import { network } from '../../src/native/network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI_STATE = { type: 'WIFI', isConnected: true, isInternetReachable: true };

function emitState(state) {
  addNetworkStateListener.mock.lastCall[0](state);
}

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, false],
])('reports %j as %s', (state, expected) => {
  const listener = jest.fn();
  network.addListener(listener);

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('reports a state that repeats only once', () => {
  const listener = jest.fn();
  network.addListener(listener);

  emitState(WIFI_STATE);
  emitState({ ...WIFI_STATE });

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([{ type: 'CELLULAR' }, { isInternetReachable: false }])(
  'reports the change %j of a connected network',
  (change) => {
    const listener = jest.fn();
    network.addListener(listener);

    emitState(WIFI_STATE);
    emitState({ ...WIFI_STATE, ...change });

    expect(listener).toHaveBeenCalledTimes(2);
  },
);
