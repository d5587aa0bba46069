import { AxiosError } from 'axios';

import { isConditionActive } from './conditions';
import { apiClient, getSocketUrl } from '../../src/services/apiClient';
import type { NetworkMonitor } from '../../src/types/device';

/** Reports the browser's connectivity and the control panel's airplane mode. */
export const fakeNetwork: NetworkMonitor = {
  addListener(listener) {
    const handleStorage = ({ key }: StorageEvent): void => {
      if (key === 'airplaneMode') listener(!isConditionActive('airplaneMode'));
    };
    const handleConnectivity = (): void => listener(navigator.onLine);
    window.addEventListener('online', handleConnectivity);
    window.addEventListener('offline', handleConnectivity);
    window.addEventListener('storage', handleStorage);
    return () => {
      window.removeEventListener('online', handleConnectivity);
      window.removeEventListener('offline', handleConnectivity);
      window.removeEventListener('storage', handleStorage);
    };
  },
};

const BrowserWebSocket = window.WebSocket;

/** The app replaces its socket on each network change, so only new sockets need to be rejected. */
class AirplaneModeWebSocket extends BrowserWebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (url === getSocketUrl('/live') && isConditionActive('airplaneMode')) this.close();
  }
}

/** Intercepts HTTP requests and the live socket. Returns a function that restores both. */
export function interceptRequestsInAirplaneMode(): () => void {
  const interceptorId = apiClient.interceptors.request.use((config) => {
    if (isConditionActive('airplaneMode'))
      throw new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK, config);
    return config;
  });
  window.WebSocket = AirplaneModeWebSocket;
  return () => {
    apiClient.interceptors.request.eject(interceptorId);
    window.WebSocket = BrowserWebSocket;
  };
}
