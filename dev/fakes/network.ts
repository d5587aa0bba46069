import { AxiosError } from 'axios';

import { isConditionActive } from './conditions';
import { network } from '../../src/native/network';
import { apiClient } from '../../src/services/apiClient';
import type { NetworkMonitor } from '../../src/types/device';

/** Reports the browser's connectivity and the control panel's airplane mode. */
export const fakeNetwork: NetworkMonitor = {
  addListener(listener) {
    const handleStorage = ({ key }: StorageEvent): void => {
      if (key === 'airplaneMode') listener(!isConditionActive('airplaneMode'));
    };
    const removeBrowserListener = network.addListener(listener);
    window.addEventListener('storage', handleStorage);
    return () => {
      removeBrowserListener();
      window.removeEventListener('storage', handleStorage);
    };
  },
};

/** Returns a function that removes the interceptor. */
export function interceptRequestsInAirplaneMode(): () => void {
  const interceptorId = apiClient.interceptors.request.use((config) => {
    if (isConditionActive('airplaneMode'))
      throw new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK, config);
    return config;
  });
  return () => apiClient.interceptors.request.eject(interceptorId);
}
