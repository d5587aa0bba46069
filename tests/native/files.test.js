import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { files } from '../../src/native/files';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const DATA_URI = `data:image/png;base64,${btoa('signature')}`;

test('a saved file outlives its source in the cache directory', async () => {
  const source = new File(Paths.cache, 'photo.jpg');
  source.create();
  source.write('photo');
  await files.saveFile(source.uri, 'user/report-1/photo.jpeg');

  source.delete();

  expect(await new File(await files.getFileUri('user/report-1/photo.jpeg')).text()).toBe('photo');
});

test('a data URI is saved as its decoded bytes', async () => {
  await files.saveFile(DATA_URI, 'user/report-2/signature.png');

  expect(await new File(await files.getFileUri('user/report-2/signature.png')).text()).toBe(
    'signature',
  );
});

test("an upload part has the fields of React Native's FormData", async () => {
  await files.saveFile(DATA_URI, 'user/report-3/signature.png');

  expect(await files.getUploadPart('user/report-3/signature.png', 'image/png')).toEqual({
    uri: expect.stringMatching(/^file:.*media\/user\/report-3\/signature\.png$/),
    name: 'signature.png',
    type: 'image/png',
  });
});

test('a missing file has no upload part', async () => {
  expect(await files.getUploadPart('user/missing.png', 'image/png')).toBeNull();
});

test("deleting a directory leaves another report's files", async () => {
  await files.saveFile(DATA_URI, 'user/report-4/a.png');
  await files.saveFile(DATA_URI, 'user/report-5/a.png');

  await files.deleteDirectory('user/report-4');

  expect(await files.getFileUri('user/report-4/a.png')).toBeNull();
  expect(await files.getFileUri('user/report-5/a.png')).not.toBeNull();
});

test('deleting a missing directory succeeds', async () => {
  await expect(files.deleteDirectory('user/missing')).resolves.toBeUndefined();
});

test('clearDownloads deletes downloaded documents and cached images', async () => {
  const uri = await files.downloadFile(
    { uri: 'https://api.plenum.test/attachments/1', headers: {} },
    '1/Document.pdf',
  );

  await files.clearDownloads();

  expect(new File(uri).exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test.each([
  ['Unable to resolve host "api.plenum.test"', 'offline'],
  ['Unable to download a file: The Internet connection appears to be offline.', 'offline'],
  ['Unable to download a file: response has status: 503', 'server'],
  ['Unable to download a file: response has status 503', 'server'],
])('the download failure %j is an ApiError of kind %s', async (message, kind) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error(message));

  const download = files.downloadFile({ uri: 'https://api.plenum.test/a', headers: {} }, 'a.pdf');

  await expect(download).rejects.toMatchObject({ kind });
});

test('saving a missing source file rejects', async () => {
  const source = new File(Paths.cache, 'missing.jpg');

  await expect(files.saveFile(source.uri, 'user/report-6/photo.jpeg')).rejects.toThrow();
});
