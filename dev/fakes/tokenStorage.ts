import type { TokenStorage } from '../../src/types/device';

const SESSION_KEY = 'session';

export const fakeTokenStorage: TokenStorage = {
  readSession: async () => localStorage.getItem(SESSION_KEY),
  writeSession: async (serializedSession) => localStorage.setItem(SESSION_KEY, serializedSession),
  deleteSession: async () => localStorage.removeItem(SESSION_KEY),
};
