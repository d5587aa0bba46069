import { addNetworkStateListener } from 'expo-network';

import type { NetworkMonitor } from '../types/device';

export const network: NetworkMonitor = {
  addListener(listener) {
    let previousKey: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android repeats the state for each change of the link's capabilities, such as its bandwidth.
      const stateKey = [type, isConnected, isInternetReachable].join();
      if (stateKey === previousKey) return;
      previousKey = stateKey;
      listener(isConnected === true);
    });
    return () => subscription.remove();
  },
};
