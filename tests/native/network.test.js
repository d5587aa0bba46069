import { addNetworkStateListener } from 'expo-network';

import { network } from '../../src/native/network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, false],
])('reports %j as %s', (state, expected) => {
  const listener = jest.fn();
  network.addListener(listener);

  addNetworkStateListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
