import { create } from 'zustand';

import { reachabilityEvents } from '../services/apiClient';

/** The outcome of the latest request decides, because a connected network may have no internet. */
export const useConnectivityStore = create(() => ({ isOnline: true }));

reachabilityEvents.addListener((isOnline) => useConnectivityStore.setState({ isOnline }));

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}
