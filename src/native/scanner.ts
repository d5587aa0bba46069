import { File, Paths } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform, TurboModuleRegistry } from 'react-native';
import type DocumentScanner from 'react-native-document-scanner-plugin';

import { camera } from './camera';
import type { PickedFile, Scanner } from '../types/device';

function loadPlugin(): typeof DocumentScanner {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates it on first use
  return require('react-native-document-scanner-plugin').default;
}

async function toPickedFile(uri: string): Promise<PickedFile> {
  if (Platform.OS !== 'ios') return { uri, mime: 'image/jpeg' };
  // The plugin writes to the document directory, which iOS backs up and never clears.
  const page = new File(uri);
  await page.move(Paths.cache);
  return { uri: page.uri, mime: 'image/jpeg' };
}

export const scanner: Scanner = {
  async scanDocument(maxPageCount) {
    // The plugin throws on import without its native module, as in Expo Go.
    if (!TurboModuleRegistry.get('DocumentScanner')) return camera.takePhoto();
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    const scan = await loadPlugin()
      .scanDocument({ maxNumDocuments: maxPageCount })
      .catch(() => null);
    // The Android scanner rejects on a phone without Google Play services.
    if (!scan) return camera.takePhoto();
    return Promise.all((scan.scannedImages ?? []).map(toPickedFile));
  },
};
