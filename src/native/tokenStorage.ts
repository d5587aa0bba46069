import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../types/device';

const SESSION_KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  readSession: () => SecureStore.getItemAsync(SESSION_KEY, OPTIONS),
  writeSession: (serializedSession) =>
    SecureStore.setItemAsync(SESSION_KEY, serializedSession, OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
