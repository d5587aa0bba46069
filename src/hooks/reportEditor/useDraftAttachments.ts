import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useActiveSession } from '../../context/UserContext';
import { useReportEditorStore } from '../../context/reportEditorStore';
import { showToast } from '../../context/toastStore';
import { storeAttachment } from '../../storage/attachments';
import type { CaptureResult, PickedFile } from '../../types/device';
import {
  formatFileSize,
  MAX_DOCUMENT_BYTES,
  MAX_REPORT_ATTACHMENT_COUNT,
  PDF_MIME,
} from '../../utils/attachments';
import { useAction } from '../data/useAction';

/** `interruptedCamera` recovers the photo that was taken while Android had stopped the app. */
type Source = 'camera' | 'scanner' | 'gallery' | 'files' | 'interruptedCamera';

type DraftAttachments = {
  addAttachments(source: Source): Promise<void>;
  isCameraDenied: boolean;
  errorMessages: string[];
};

export function useDraftAttachments(): DraftAttachments {
  const { camera, scanner, crashReporter } = useDevice();
  const { storage } = useActiveSession();
  const store = useReportEditorStore();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);

  const getFreeSlotCount = (): number =>
    MAX_REPORT_ATTACHMENT_COUNT - store.getState().draft.content.attachments.length;

  const acquireFiles = async (source: Source): Promise<CaptureResult> => {
    if (source === 'scanner') return scanner.scanDocument(getFreeSlotCount());
    if (source === 'gallery') return camera.pickPhotos(getFreeSlotCount());
    if (source === 'files') return camera.pickFiles();
    const { storeContent } = store.getState();
    await storeContent({ isCameraOpen: true });
    try {
      return await (source === 'camera' ? camera.takePhoto() : camera.getPendingPhotos());
    } finally {
      await storeContent({ isCameraOpen: false });
    }
  };

  /** Resolves to the reason if the file was not attached. */
  const attachFile = async (file: PickedFile, source: Source): Promise<string | null> => {
    const name = file.name ? `“${file.name}”` : 'The picture';
    const isPdf = file.mime === PDF_MIME;
    if (getFreeSlotCount() <= 0)
      return `A report can hold up to ${MAX_REPORT_ATTACHMENT_COUNT} photos and documents. The rest weren't attached.`;
    if (!isPdf && !file.mime.startsWith('image/')) return `${name} isn't a picture or a PDF.`;
    if (isPdf && file.sizeBytes && file.sizeBytes > MAX_DOCUMENT_BYTES) {
      return `${name} is ${formatFileSize(file.sizeBytes)}. Documents must be 15 MB or less.`;
    }
    try {
      const kind = isPdf || source === 'scanner' ? 'document' : 'photo';
      const preparedFile = isPdf ? file : await camera.compressImage(file.uri);
      const attachment = await storeAttachment(
        storage,
        store.getState().draft.reportId,
        kind,
        preparedFile,
      );
      await store
        .getState()
        .editContent(({ attachments }) => ({ attachments: [...attachments, attachment] }));
      return null;
    } catch (error) {
      crashReporter.captureException(error);
      return `${name} couldn't be saved. It may be damaged, or this phone's storage may be full.`;
    }
  };

  const [addAttachments] = useAction(async (source: Source) => {
    if (!(await store.getState().unlockContent())) return;
    store.setState({ isAttaching: true });
    try {
      const result = await acquireFiles(source);
      setIsCameraDenied(result === 'denied');
      const messages = new Set<string | null>();
      for (const file of result === 'denied' ? [] : result)
        messages.add(await attachFile(file, source));
      const failures = [...messages].filter((message) => message !== null);
      setErrorMessages(failures);
      // The banner with `errorMessages` is in the Media section, which the engineer may have left.
      if (failures.length > 0 && store.getState().section !== 'Media')
        showToast(failures.join('\n'), 'error');
    } finally {
      store.setState({ isAttaching: false });
    }
  });

  const recoverInterruptedPhoto = useEffectEvent(() => {
    const { draft, isAttaching } = store.getState();
    if (draft.content.isCameraOpen && !isAttaching) void addAttachments('interruptedCamera');
  });
  useEffect(() => recoverInterruptedPhoto(), []);

  return { addAttachments, isCameraDenied, errorMessages };
}
