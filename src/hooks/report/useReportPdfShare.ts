import { useDevice } from '../../context/DeviceContext';
import { getRemoteSource } from '../../services/apiClient';
import type { ServiceReport } from '../../types/api';
import { PDF_MIME } from '../../utils/attachments';
import { type Action, useAction } from '../data/useAction';

export function useReportPdfShare(report: ServiceReport): Action {
  const { files, externalApps } = useDevice();
  return useAction(async () => {
    const fileUri = await files.downloadFile(
      getRemoteSource(`/reports/${report.id}/pdf`),
      `${report.id}/Service-report-${report.number}.pdf`,
    );
    await externalApps.shareFile(fileUri, PDF_MIME);
  }, "Couldn't share the PDF. Check your connection and try again.");
}
