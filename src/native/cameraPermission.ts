import { Camera } from 'expo-camera';

import type { CameraPermission } from '../types/device';

export const cameraPermission: CameraPermission = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasAccess: async () => (await Camera.getCameraPermissionsAsync()).granted,
};
