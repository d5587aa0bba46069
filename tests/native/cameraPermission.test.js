import { Camera } from 'expo-camera';

import { cameraPermission } from '../../src/native/cameraPermission';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));

const PERMISSIONS = [
  ['granted', { granted: true, canAskAgain: true }, true],
  ['denied', { granted: false, canAskAgain: true }, false],
  ['blocked', { granted: false, canAskAgain: false }, false],
];

beforeEach(() => Object.values(Camera).forEach((method) => method.mockReset()));

test.each(PERMISSIONS)('requestAccess maps a %s permission', async (_name, response, expected) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await cameraPermission.requestAccess()).toBe(expected);
});

test.each(PERMISSIONS)('hasAccess maps a %s permission', async (_name, response, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await cameraPermission.hasAccess()).toBe(expected);
});
