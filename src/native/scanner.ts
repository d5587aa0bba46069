import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { TurboModuleRegistry } from 'react-native';

import { camera } from './camera';
import type { Scanner } from '../types/device';

export const scanner: Scanner = {
  async scanDocument(maxPageCount) {
    // The plugin throws on import without its native module, as in Expo Go.
    if (!TurboModuleRegistry.get('DocumentScanner')) return camera.takePhoto();
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    const { default: documentScanner } = await import('react-native-document-scanner-plugin');
    try {
      const { scannedImages = [] } = await documentScanner.scanDocument({
        maxNumDocuments: maxPageCount,
      });
      return scannedImages.map((uri) => ({ uri, mime: 'image/jpeg' }));
    } catch {
      // The Android scanner rejects on a phone without Google Play services.
      return camera.takePhoto();
    }
  },
};
