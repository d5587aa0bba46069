import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import { StatusBadge } from '../../components/display/Badge';
import { DetailRow } from '../../components/display/DetailRow';
import { EquipmentRow } from '../../components/equipment/EquipmentRow';
import type { EmptyStateProps } from '../../components/feedback/EmptyState';
import { OutcomeScreen } from '../../components/feedback/OutcomeScreen';
import { useIsOnline } from '../../context/connectivityStore';
import { useUploads } from '../../hooks/sync/useUploads';
import type { ScreenProps } from '../../types/navigation';
import type { QueueRow } from '../../types/sync';
import { isBlocked } from '../../utils/queue';

function describeOutcome(row: QueueRow | undefined, isOnline: boolean): EmptyStateProps {
  if (!row)
    return {
      icon: 'checkmark-done',
      tone: 'success',
      title: 'Report sent',
      message: "It's locked, and the customer can read it now.",
    };
  if (isBlocked(row)) {
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: 'Report not sent',
      message: `${row.error?.message ?? "A file couldn't be uploaded."} The report is still on this phone.`,
    };
  }
  const message = isOnline
    ? "It's being sent now. You can carry on with your next job."
    : "It's safe on this phone and will send when you reconnect.";
  return { icon: 'checkmark', tone: 'success', title: 'Report saved', message };
}

export function ReportCompletionScreen({
  navigation,
  route,
}: ScreenProps<'ReportCompletion'>): ReactNode {
  const { reportId, equipment } = route.params;
  const isOnline = useIsOnline();
  const uploads = useUploads().items;
  if (!uploads) return null;
  const row = uploads.find(({ id }) => id === reportId)?.currentRow;
  const needsAttention = row !== undefined && isBlocked(row);

  return (
    <OutcomeScreen
      outcome={describeOutcome(row, isOnline)}
      footer={
        <>
          {row ? (
            <Button
              label="View uploads"
              variant={needsAttention ? 'primary' : 'secondary'}
              isFlexible
              onPress={() => navigation.replace('Uploads')}
            />
          ) : (
            <Button
              label="View report"
              variant="secondary"
              isFlexible
              onPress={() => navigation.replace('ReportDetail', { reportId })}
            />
          )}
          <Button
            label="Back to jobs"
            variant={needsAttention ? 'secondary' : 'primary'}
            isFlexible
            onPress={() => navigation.popTo('Tabs', { screen: 'MyJobsTab' })}
          />
        </>
      }
    >
      <EquipmentRow equipment={equipment} />
      <DetailRow label="Customer" value={equipment.customerName} />
      <DetailRow label="Report" value={<StatusBadge status={row?.status ?? 'submitted'} />} />
    </OutcomeScreen>
  );
}
