import type { ReactNode } from 'react';

import { AppText } from '../../components/display/AppText';
import { StatusBadge } from '../../components/display/Badge';
import { Card, Divider, RowCard } from '../../components/display/Card';
import { DetailRow } from '../../components/display/DetailRow';
import { IconText } from '../../components/display/IconText';
import { EquipmentRow } from '../../components/equipment/EquipmentRow';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { DetailHeader } from '../../components/header/DetailHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { ReportAttachments } from '../../components/report/ReportAttachments';
import { ReportChecklist, ReportReadings } from '../../components/report/ReportResults';
import { ReportSignOff } from '../../components/report/ReportSignOff';
import { SharePdfButton } from '../../components/report/SharePdfButton';
import { useReport } from '../../hooks/report/useReports';
import { jobTypes } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { formatDate } from '../../utils/dates';
import { formatQuantity } from '../../utils/numbers';

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): ReactNode {
  const query = useReport(route.params.reportId);
  const report = query.data;
  if (!report)
    return <PendingScreen header={<DetailHeader title="Service report" />} query={query} />;

  return (
    <Screen
      footer={report.status === 'submitted' && <SharePdfButton report={report} />}
      header={
        <DetailHeader
          title={jobTypes[report.jobType].title}
          subtitle={`Report ${report.number} · ${formatDate(report.submittedAt ?? report.startedAt)}`}
          badge={<StatusBadge status={report.status} />}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <ConnectionBanner error={query.error} onRetry={query.refetch} />
        <RowCard>
          <EquipmentRow equipment={report.equipment} />
          <DetailRow label="Customer" value={report.equipment.customerName} />
          <DetailRow label="Engineer" value={report.engineerName} />
          {report.runningHours !== null && (
            <DetailRow label="Running hours" value={formatQuantity(report.runningHours, 'h')} />
          )}
          {report.equipmentStatus && (
            <DetailRow label="Unit left" value={<StatusBadge status={report.equipmentStatus} />} />
          )}
        </RowCard>
        <Section title="Work done">
          <Card>
            <AppText selectable>{report.workDone || 'No work was noted.'}</AppText>
            <Divider />
            <IconText icon="cog-outline">
              {report.partsReplaced
                ? `Parts replaced: ${report.partsReplaced}`
                : 'No parts replaced'}
            </IconText>
          </Card>
        </Section>
        <ReportReadings readings={report.parameters} />
        <ReportChecklist entries={report.checklist} />
        <ReportAttachments attachments={report.attachments} />
        <ReportSignOff report={report} />
      </ScrollContent>
    </Screen>
  );
}
