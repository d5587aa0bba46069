import { useEffect, useRef, useState } from 'react';

import { useActiveSession } from '../../context/UserContext';
import { getRemoteSource } from '../../services/apiClient';
import {
  deleteComplaintPhoto,
  downloadComplaintPhoto,
  findComplaintPhotoPath,
} from '../../storage/complaintPhotos';
import type { Assignment } from '../../types/api';

type ComplaintPhoto = { id: string; path?: string };

/**
 * Keeps the complaint photos of `assignments` on the phone and deletes those of closed jobs.
 * Each new `fetchedAt` retries the downloads that failed.
 */
export function useComplaintPhotoPrefetch(
  assignments: Assignment[] | undefined,
  fetchedAt: number,
): void {
  const { storage } = useActiveSession();
  const [trackedIds] = useState(() => new Set<string>());
  // Runs are chained, so that two of them never write the same file.
  const latestRunRef = useRef(Promise.resolve());

  useEffect(() => {
    if (!assignments) return;
    const photoIds = assignments
      .flatMap(({ complaint }) => complaint?.messages ?? [])
      .flatMap((message) => message.photoIds);
    photoIds.forEach((photoId) => trackedIds.add(photoId));
    let isCancelled = false;

    const synchronizePhoto = async (photoId: string): Promise<void> => {
      if (photoIds.includes(photoId))
        return downloadComplaintPhoto(storage, photoId, getRemoteSource(`/attachments/${photoId}`));
      await deleteComplaintPhoto(storage, photoId);
      trackedIds.delete(photoId);
    };
    latestRunRef.current = latestRunRef.current.then(async () => {
      for (const photoId of trackedIds) {
        if (isCancelled) return;
        // A download fails whenever the phone is offline, so the error is not reported.
        await synchronizePhoto(photoId).catch(() => undefined);
      }
    });
    return () => {
      isCancelled = true;
    };
  }, [assignments, fetchedAt, storage, trackedIds]);
}

/** Gives each photo the path of its downloaded copy, if it has one. */
export function useComplaintPhotos(photoIds: string[]): ComplaintPhoto[] {
  const { storage } = useActiveSession();
  const [photos, setPhotos] = useState<ComplaintPhoto[]>([]);
  useEffect(() => {
    void Promise.all(
      photoIds.map(async (id) => ({ id, path: await findComplaintPhotoPath(storage, id) })),
    ).then(setPhotos);
  }, [photoIds, storage]);
  return photos;
}
