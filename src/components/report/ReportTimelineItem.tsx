import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FindingBadges } from './FindingBadges';
import { colors, jobTypes, spacing } from '../../theme';
import type { ReportSummary } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatCount, formatQuantity } from '../../utils/numbers';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';
import { TimelineItem } from '../display/TimelineItem';
import { Row, SplitRow } from '../layout/Stack';

type Props = { report: ReportSummary; isFirst: boolean; isLast: boolean };

export function ReportTimelineItem({ report, ...position }: Props): ReactNode {
  const navigation = useNavigation();
  const { title, tone } = jobTypes[report.jobType];
  const { attachmentCount } = report;
  return (
    <TimelineItem
      {...position}
      tone={tone}
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
    >
      <SplitRow>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {formatDate(report.submittedAt)}
        </AppText>
      </SplitRow>
      {!!report.workDone && (
        <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={2}>
          {report.workDone}
        </AppText>
      )}
      <AppText
        variant="caption"
        color={colors.textSecondary}
      >{`${report.engineerName} · ${formatQuantity(report.runningHours, 'h')}`}</AppText>
      <Row gap={spacing.xs} isWrapping>
        <FindingBadges report={report} />
        {attachmentCount > 0 && (
          <Badge icon="image" tone="neutral" label={formatCount(attachmentCount, 'file')} />
        )}
      </Row>
    </TimelineItem>
  );
}
