import { addNetworkStateListener } from 'expo-network';

import type { NetworkMonitor } from '../types/device';

export const network: NetworkMonitor = {
  addListener(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected === true),
    );
    return () => subscription.remove();
  },
};
