import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useActiveSession } from '../../context/UserContext';
import { uploadAttachment } from '../../services/attachments';
import { storeAttachment } from '../../storage/attachments';
import { getMediaDirectory } from '../../storage/userStorage';
import type { CaptureResult, PickedFile } from '../../types/device';
import type { LocalAttachment } from '../../types/draft';
import { MAX_PHOTOS_PER_MESSAGE } from '../../utils/queries';
import { useAction } from '../data/useAction';

type PhotoSource = 'camera' | 'gallery' | 'files';

type MessagePhoto = LocalAttachment & { isUploaded: boolean };

export type MessagePhotos = {
  items: MessagePhoto[];
  isAdding: boolean;
  isCameraDenied: boolean;
  errorMessage: string | undefined;
  addPhotos(source: PhotoSource): Promise<void>;
  removePhoto(photoId: string): void;
  clearPhotos(): void;
  /** Uploads the photos that the server does not have yet. */
  uploadPhotos(messageId: string): Promise<void>;
};

/** The photos of the message being written. Their files are deleted on unmount. */
export function useMessagePhotos(): MessagePhotos {
  const { camera } = useDevice();
  const { storage } = useActiveSession();
  const [directoryId] = useState(() => randomUUID());
  const [items, setItems] = useState<MessagePhoto[]>([]);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const freeSlotCount = MAX_PHOTOS_PER_MESSAGE - items.length;

  useEffect(
    () => () => void storage.files.deleteDirectory(getMediaDirectory(storage, directoryId)),
    [storage, directoryId],
  );

  const acquireFiles = (source: PhotoSource): Promise<CaptureResult> => {
    if (source === 'camera') return camera.takePhoto();
    return source === 'gallery' ? camera.pickPhotos(freeSlotCount) : camera.pickFiles();
  };

  const attachFiles = async (files: PickedFile[]): Promise<void> => {
    const images = files.filter(({ mime }) => mime.startsWith('image/'));
    if (images.length < files.length) setErrorMessage('Only pictures can be attached to a query.');
    if (images.length > freeSlotCount)
      setErrorMessage(
        `A message can hold up to ${MAX_PHOTOS_PER_MESSAGE} photos. The rest weren't attached.`,
      );
    for (const { uri } of images.slice(0, freeSlotCount)) {
      const file = await camera.compressImage(uri);
      const photo = await storeAttachment(storage, directoryId, 'photo', file);
      setItems((photos) => [...photos, { ...photo, isUploaded: false }]);
    }
  };

  const [addPhotos, isAdding] = useAction(async (source: PhotoSource) => {
    setErrorMessage(undefined);
    const result = await acquireFiles(source);
    setIsCameraDenied(result === 'denied');
    if (result !== 'denied') await attachFiles(result);
  }, "Couldn't add the photo. It may be damaged, or this phone's storage may be full.");

  const uploadPhotos = async (messageId: string): Promise<void> => {
    for (const { id, path, mime } of items.filter(({ isUploaded }) => !isUploaded)) {
      const file = await storage.files.getUploadPart(path, mime);
      if (!file) throw new Error(`Photo file is missing: ${path}`);
      await uploadAttachment({ id, parentType: 'query', parentId: messageId, kind: 'photo' }, file);
      setItems((photos) =>
        photos.map((photo) => (photo.id === id ? { ...photo, isUploaded: true } : photo)),
      );
    }
  };

  const removePhoto = (photoId: string): void => {
    setErrorMessage(undefined);
    setItems((photos) => photos.filter(({ id }) => id !== photoId));
  };

  const clearPhotos = (): void => {
    setErrorMessage(undefined);
    setItems([]);
  };

  return {
    items,
    isAdding,
    isCameraDenied,
    errorMessage,
    addPhotos,
    removePhoto,
    clearPhotos,
    uploadPhotos,
  };
}
