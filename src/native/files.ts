import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStore } from '../types/device';
import { ApiError } from '../utils/apiError';

const MEDIA_DIRECTORY = 'media';
const DOWNLOAD_DIRECTORY = 'downloads';
const CREATE_OPTIONS = { intermediates: true, idempotent: true };

function getMediaFile(path: string): File {
  return new File(Paths.document, MEDIA_DIRECTORY, path);
}

function deleteIfPresent(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export const files: FileStore = {
  async saveFile(sourceUri, path) {
    const file = getMediaFile(path);
    file.parentDirectory.create(CREATE_OPTIONS);
    if (sourceUri.startsWith('data:')) {
      file.create();
      file.write(sourceUri.slice(sourceUri.indexOf(',') + 1), { encoding: 'base64' });
    } else {
      await new File(sourceUri).copy(file);
    }
  },

  async getFileUri(path) {
    const file = getMediaFile(path);
    return file.exists ? file.uri : null;
  },

  async getUploadPart(path, mime) {
    const file = getMediaFile(path);
    return file.exists ? { uri: file.uri, name: file.name, type: mime } : null;
  },

  async deleteDirectory(path) {
    deleteIfPresent(new Directory(Paths.document, MEDIA_DIRECTORY, path));
  },

  async downloadFile({ uri, headers }, fileName) {
    const destination = new File(Paths.cache, DOWNLOAD_DIRECTORY, fileName);
    destination.parentDirectory.create(CREATE_OPTIONS);
    try {
      await File.downloadFileAsync(uri, destination, { headers, idempotent: true });
    } catch (error) {
      // On both platforms, only the message distinguishes an HTTP error from a connection failure.
      throw new ApiError(String(error).includes('response has status') ? 'server' : 'offline');
    }
    return destination.uri;
  },

  async clearDownloads() {
    deleteIfPresent(new Directory(Paths.cache, DOWNLOAD_DIRECTORY));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
