import * as ImagePicker from 'expo-image-picker';
import { TurboModuleRegistry } from 'react-native';
import documentScanner from 'react-native-document-scanner-plugin';

import { scanner } from '../../src/native/scanner';

jest.mock('expo-image-picker');
jest.mock('react-native-document-scanner-plugin', () => ({
  __esModule: true,
  default: { scanDocument: jest.fn() },
}));

const PHOTO = { uri: 'file:///photo.jpg', mime: 'image/jpeg' };

beforeEach(() => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: PHOTO.uri }] });
});

test('returns each scanned page as a JPEG', async () => {
  documentScanner.scanDocument.mockResolvedValue({
    status: 'success',
    scannedImages: ['file:///page.jpg'],
  });

  expect(await scanner.scanDocument(5)).toEqual([{ uri: 'file:///page.jpg', mime: 'image/jpeg' }]);
});

test('returns no pages after cancellation', async () => {
  documentScanner.scanDocument.mockResolvedValue({ status: 'cancel' });

  expect(await scanner.scanDocument(5)).toEqual([]);
});

test('reports a denied camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await scanner.scanDocument(5)).toBe('denied');
});

test('takes a photo if the native module is missing', async () => {
  TurboModuleRegistry.get.mockReturnValue(null);

  expect(await scanner.scanDocument(5)).toEqual([PHOTO]);
});

test('takes a photo if the scanner cannot start', async () => {
  documentScanner.scanDocument.mockRejectedValue(new Error('Play services are unavailable'));

  expect(await scanner.scanDocument(5)).toEqual([PHOTO]);
});
