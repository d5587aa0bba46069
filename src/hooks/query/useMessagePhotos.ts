import { useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useActiveSession } from '../../context/UserContext';
import { uploadAttachment } from '../../services/attachments';
import { storeAttachment } from '../../storage/attachments';
import type { CaptureResult, PickedFile } from '../../types/device';
import type { MessagePhoto } from '../../types/draft';
import { MAX_PHOTOS_PER_MESSAGE } from '../../utils/queries';
import { useAction } from '../data/useAction';
import type { FormDraftHandle } from '../data/useFormDraft';

type PhotoSource = 'camera' | 'gallery' | 'files';

export type MessagePhotos = {
  items: MessagePhoto[];
  isAdding: boolean;
  isCameraDenied: boolean;
  errorMessage: string | undefined;
  addPhotos(source: PhotoSource): Promise<void>;
  removePhoto(photoId: string): void;
  clearError(): void;
  /** Uploads the photos that the server does not have yet. */
  uploadPhotos(): Promise<void>;
};

/** Adds, removes and uploads the photos of `draft`. */
export function useMessagePhotos<Values>(draft: FormDraftHandle<Values>): MessagePhotos {
  const { camera } = useDevice();
  const { storage } = useActiveSession();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const items = draft.photos;
  const freeSlotCount = MAX_PHOTOS_PER_MESSAGE - items.length;

  const updatePhotos = (update: (photos: MessagePhoto[]) => MessagePhoto[]): void =>
    draft.updateDraft(({ photos }) => ({ photos: update(photos) }));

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
      const photo = await storeAttachment(storage, draft.id, 'photo', file);
      updatePhotos((photos) => [...photos, { ...photo, isUploaded: false }]);
    }
  };

  const [addPhotos, isAdding] = useAction(async (source: PhotoSource) => {
    setErrorMessage(undefined);
    const result = await acquireFiles(source);
    setIsCameraDenied(result === 'denied');
    if (result !== 'denied') await attachFiles(result);
  }, "Couldn't add the photo. It may be damaged, or this phone's storage may be full.");

  const uploadPhotos = async (): Promise<void> => {
    for (const { id, path, mime } of items.filter(({ isUploaded }) => !isUploaded)) {
      const file = await storage.files.getUploadPart(path, mime);
      if (!file) throw new Error(`Photo file is missing: ${path}`);
      await uploadAttachment({ id, parentType: 'query', parentId: draft.id, kind: 'photo' }, file);
      updatePhotos((photos) =>
        photos.map((photo) => (photo.id === id ? { ...photo, isUploaded: true } : photo)),
      );
    }
  };

  const removePhoto = (photoId: string): void => {
    setErrorMessage(undefined);
    updatePhotos((photos) => photos.filter(({ id }) => id !== photoId));
  };

  return {
    items,
    isAdding,
    isCameraDenied,
    errorMessage,
    addPhotos,
    removePhoto,
    clearError: () => setErrorMessage(undefined),
    uploadPhotos,
  };
}
