import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from '../../src/native/tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('the session is stored for this device only', async () => {
  await tokenStorage.writeSession('{}');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', '{}', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('a locked keychain rejects instead of reporting no session', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(tokenStorage.readSession()).rejects.toThrow('User interaction is not allowed');
});

test('deleteSession deletes the stored key', async () => {
  await tokenStorage.deleteSession();

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
});
