import type { ReactNode } from 'react';

import { useReportPdfShare } from '../../hooks/report/useReportPdfShare';
import type { ServiceReport } from '../../types/api';
import { Button } from '../controls/Button';

export function SharePdfButton({ report }: { report: ServiceReport }): ReactNode {
  const [sharePdf, isSharing] = useReportPdfShare(report);
  return (
    <Button
      label="Share PDF"
      icon="share-outline"
      onPress={sharePdf}
      isLoading={isSharing}
      isFlexible
    />
  );
}
