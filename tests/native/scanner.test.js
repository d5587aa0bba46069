import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform, TurboModuleRegistry } from 'react-native';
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

/** Makes the plugin return one page, in the directory that it uses on this platform. */
function mockScannedPage(fileName) {
  const page = new File(Platform.select({ ios: Paths.document, android: Paths.cache }), fileName);
  page.create();
  documentScanner.scanDocument.mockResolvedValue({ status: 'success', scannedImages: [page.uri] });
}

test('returns each scanned page as a JPEG in the cache directory', async () => {
  mockScannedPage('page-1.jpg');

  expect(await scanner.scanDocument(5)).toEqual([
    { uri: new File(Paths.cache, 'page-1.jpg').uri, mime: 'image/jpeg' },
  ]);
});

test('leaves no scanned page in the document directory', async () => {
  mockScannedPage('page-2.jpg');

  await scanner.scanDocument(5);

  expect(new File(Paths.document, 'page-2.jpg').exists).toBe(false);
});

test('returns no pages after cancellation', async () => {
  documentScanner.scanDocument.mockResolvedValue({ status: 'cancel' });

  expect(await scanner.scanDocument(5)).toEqual([]);
});

test.each([
  ['denied', true],
  ['blocked', false],
])('reports a %s permission as denied', async (_name, canAskAgain) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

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
