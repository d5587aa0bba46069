import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { TurboModuleRegistry } from 'react-native';
import type DocumentScanner from 'react-native-document-scanner-plugin';

import { camera } from './camera';
import type { Scanner } from '../types/device';

function loadPlugin(): typeof DocumentScanner {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates it on first use
  return require('react-native-document-scanner-plugin').default;
}

export const scanner: Scanner = {
  async scanDocument(maxPageCount) {
    // The plugin throws on import without its native module, as in Expo Go.
    if (!TurboModuleRegistry.get('DocumentScanner')) return camera.takePhoto();
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    try {
      const { scannedImages = [] } = await loadPlugin().scanDocument({
        maxNumDocuments: maxPageCount,
      });
      return scannedImages.map((uri) => ({ uri, mime: 'image/jpeg' }));
    } catch {
      // The Android scanner rejects on a phone without Google Play services.
      return camera.takePhoto();
    }
  },
};
