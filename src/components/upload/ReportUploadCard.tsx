import type { ReactNode } from 'react';

import { UploadCard } from './UploadCard';
import { useReportDiscard } from '../../hooks/report/useReportDiscard';
import { useReportRecovery } from '../../hooks/report/useReportRecovery';
import { colors } from '../../theme';
import type { QueueRow, ReportUpload } from '../../types/sync';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { isBlocked } from '../../utils/queue';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Divider } from '../display/Card';
import { ProgressBar } from '../display/ProgressBar';
import { Row } from '../layout/Stack';

const FILE_NAMES = { photo: 'A photo', document: 'A document', signature: 'The signature' };

export function ReportUploadCard({ upload }: { upload: ReportUpload }): ReactNode {
  const { draft, currentRow, sentFileCount, fileCount } = upload;
  const { customerName, serialNo } = draft.assignment.equipment;
  const hasStarted = currentRow.status === 'uploading' || sentFileCount > 0;
  return (
    <UploadCard
      icon="document-text"
      title={customerName}
      subtitle={`${serialNo} · ${formatDateTime(draft.submittedAt ?? draft.startedAt)}`}
      row={currentRow}
    >
      {isBlocked(currentRow) ? (
        <RecoveryActions upload={upload} />
      ) : (
        hasStarted && (
          <ProgressBar
            value={sentFileCount}
            max={fileCount}
            label={`${sentFileCount} of ${formatCount(fileCount, 'file')}`}
          />
        )
      )}
    </UploadCard>
  );
}

/** Returns the reason to show, and the attachment that can be left out if it is the cause. */
function describeFailure({ operation, status, error }: QueueRow): {
  reason: string;
  skippableId?: string;
} {
  const isFileFailure =
    status === 'failed' || error?.field === 'file' || error?.code === 'body_too_large';
  if (operation.type !== 'uploadAttachment' || !isFileFailure)
    return { reason: error?.message ?? '' };
  const { id, kind, caption } = operation.attachment;
  const fileName = caption ? `“${caption}”` : FILE_NAMES[kind];
  return {
    reason: `${fileName} could not be uploaded. ${error?.message ?? 'The rest of the report is ready to send.'}`,
    skippableId: kind === 'signature' ? undefined : id,
  };
}

function RecoveryActions({ upload }: { upload: ReportUpload }): ReactNode {
  const { retryUpload, sendWithoutAttachment, editReport } = useReportRecovery(upload);
  const discardReport = useReportDiscard();
  const { reason, skippableId } = describeFailure(upload.currentRow);
  return (
    <>
      <Divider />
      <AppText variant="bodySmall" color={colors.textSecondary}>
        {reason}
      </AppText>
      <Row isWrapping>
        {skippableId ? (
          <Button
            label="Send without it"
            variant="secondary"
            isFlexible
            onPress={() => sendWithoutAttachment(skippableId)}
          />
        ) : (
          <Button label="Edit report" variant="secondary" isFlexible onPress={editReport} />
        )}
        <Button label="Retry" icon="refresh" isFlexible onPress={retryUpload} />
      </Row>
      {!skippableId && (
        <Button
          label="Delete report"
          variant="dangerText"
          onPress={() => discardReport(upload.draft)}
        />
      )}
    </>
  );
}
