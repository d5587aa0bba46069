import { useDevice } from '../../context/DeviceContext';
import { getRemoteSource } from '../../services/apiClient';
import { PDF_MIME } from '../../utils/attachments';
import { type Action, useAction } from '../data/useAction';

export function useDocumentOpener(attachmentId: string): Action {
  const { files, externalApps } = useDevice();
  return useAction(async () => {
    const fileUri = await files.downloadFile(
      getRemoteSource(`/attachments/${attachmentId}`),
      `${attachmentId}/Document.pdf`,
    );
    await externalApps.openDocument(fileUri, PDF_MIME);
  }, "Couldn't open the document. Check your connection, and that a PDF viewer is installed.");
}
