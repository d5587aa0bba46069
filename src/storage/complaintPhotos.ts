/** Downloaded copies of the photos that customers attached to the engineer's open jobs. */
import { getMediaDirectory, type UserStorage } from './userStorage';
import type { RemoteSource } from '../types/device';

function getRootDirectory(storage: UserStorage): string {
  return getMediaDirectory(storage, 'complaints');
}

function getPhotoPath(storage: UserStorage, photoId: string): string {
  return `${getRootDirectory(storage)}/${photoId}/photo.jpg`;
}

/** Resolves to undefined if the photo has not been downloaded. */
export async function findComplaintPhotoPath(
  storage: UserStorage,
  photoId: string,
): Promise<string | undefined> {
  const path = getPhotoPath(storage, photoId);
  return (await storage.files.getFileUri(path)) ? path : undefined;
}

export async function downloadComplaintPhoto(
  storage: UserStorage,
  photoId: string,
  source: RemoteSource,
): Promise<void> {
  if (await findComplaintPhotoPath(storage, photoId)) return;
  // The system may clear the download directory at any time.
  const temporaryUri = await storage.files.downloadFile(source, `${photoId}.jpg`);
  await storage.files.saveFile(temporaryUri, getPhotoPath(storage, photoId));
}

export function deleteComplaintPhoto(storage: UserStorage, photoId: string): Promise<void> {
  return storage.files.deleteDirectory(`${getRootDirectory(storage)}/${photoId}`);
}

export function clearComplaintPhotos(storage: UserStorage): Promise<void> {
  return storage.files.deleteDirectory(getRootDirectory(storage));
}
