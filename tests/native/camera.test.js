import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { camera } from '../../src/native/camera';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CANCELLED = { canceled: true, assets: null };

function mockImage(size) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///small.jpg' })),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test.each([
  ['denied', true],
  ['blocked', false],
])('takePhoto reports a %s permission as denied', async (_name, canAskAgain) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await camera.takePhoto()).toBe('denied');
});

test.each([
  [
    'a photo',
    { canceled: false, assets: [{ uri: 'file:///a.jpg' }] },
    [{ uri: 'file:///a.jpg', mime: 'image/jpeg' }],
  ],
  ['a cancellation', CANCELLED, []],
])('takePhoto maps %s', async (_name, result, expectedFiles) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(result);

  expect(await camera.takePhoto()).toEqual(expectedFiles);
});

test.each([null, CANCELLED, { code: 'ERR_FAILED', message: 'Failed' }])(
  'getPendingPhotos is empty for %j',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await camera.getPendingPhotos()).toEqual([]);
  },
);

test('pickPhotos is empty after a cancellation', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  expect(await camera.pickPhotos(3)).toEqual([]);
});

test('pickPhotos limits the selection', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  await camera.pickPhotos(3);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test.each([
  [
    'a PDF',
    { assets: [{ uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', size: 9 }] },
    [{ uri: 'file:///a.pdf', name: 'a.pdf', mime: 'application/pdf', sizeBytes: 9 }],
  ],
  ['a cancellation', CANCELLED, []],
])('pickFiles maps %s', async (_name, result, expectedFiles) => {
  getDocumentAsync.mockResolvedValue(result);

  expect(await camera.pickFiles()).toEqual(expectedFiles);
});

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 800, height: 600 }, []],
])('compressImage limits the long edge of %j', async (size, expectedCalls) => {
  const { context } = mockImage(size);

  await camera.compressImage('file:///a.heic');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('compressImage saves a JPEG of quality 0.7', async () => {
  const { image } = mockImage({ width: 800, height: 600 });

  await camera.compressImage('file:///a.heic');

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});
