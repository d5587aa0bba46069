import { isConditionActive } from './conditions';
import type { FileStore } from '../../src/types/device';
import { ApiError } from '../../src/utils/apiError';

/** Files are kept in Cache Storage, which outlives a page reload. */
function openMediaCache(): Promise<Cache> {
  return caches.open('media');
}

async function readBlob(path: string): Promise<Blob | null> {
  const response = await (await openMediaCache()).match(`/${path}`);
  return response ? response.blob() : null;
}

export const fakeFiles: FileStore = {
  async saveFile(sourceUri, path) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await openMediaCache()).put(`/${path}`, new Response(blob));
  },

  async getFileUri(path) {
    const blob = await readBlob(path);
    return blob && URL.createObjectURL(blob);
  },

  getUploadPart: readBlob,

  async deleteDirectory(path) {
    const cache = await openMediaCache();
    const requests = (await cache.keys()).filter(({ url }) =>
      new URL(url).pathname.startsWith(`/${path}/`),
    );
    await Promise.all(requests.map((request) => cache.delete(request)));
  },

  async downloadFile({ uri, headers }) {
    if (isConditionActive('airplaneMode')) throw new ApiError('offline');
    const response = await fetch(uri, { headers }).catch(() => null);
    if (!response?.ok) throw new ApiError(response ? 'server' : 'offline');
    return URL.createObjectURL(await response.blob());
  },

  // Downloads are object URLs, which the browser releases with the page.
  clearDownloads: async () => undefined,
};
