import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { JobRows } from './JobRows';
import { useJobList } from '../../hooks/job/useJobs';
import { useReport } from '../../hooks/report/useReports';
import { colors, spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Column, Row } from '../layout/Stack';

/** A job's submitted report, and the jobs that follow it up. */
export function JobOutcome({ reportId }: { reportId: string }): ReactNode {
  const navigation = useNavigation();
  const report = useReport(reportId).data;
  const followUpJobs = useJobList({ followUpReportId: reportId });
  return (
    <>
      <Card onPress={() => navigation.navigate('ReportDetail', { reportId })}>
        <Row gap={spacing.md}>
          <IconTile icon="document-text" tone="success" />
          <Column gap={0} isFlexible>
            <AppText variant="bodyStrong">Service report</AppText>
            {!!report?.submittedAt && (
              <AppText variant="bodySmall" color={colors.textSecondary}>
                {formatDateTime(report.submittedAt)}
              </AppText>
            )}
          </Column>
          <Icon name="chevron-forward" size={18} />
        </Row>
        {!!report?.workDone && <AppText numberOfLines={3}>{report.workDone}</AppText>}
      </Card>
      <JobRows title="Follow-up jobs" jobs={followUpJobs.items} />
    </>
  );
}
