import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';

import { DashboardCard } from './DashboardCard';
import { useCurrentUser } from '../../context/UserContext';
import type { ReportSummary } from '../../types/api';
import { Divider } from '../display/Card';
import { IconText } from '../display/IconText';
import { Banner } from '../feedback/Banner';
import { ReportRow } from '../report/ReportRow';

const TITLE = 'Latest reports';

export function LatestReportsCard({ reports }: { reports: ReportSummary[] }): ReactNode {
  const navigation = useNavigation();
  const { isLinkConfirmed } = useCurrentUser();
  if (!isLinkConfirmed)
    return (
      <DashboardCard title={TITLE}>
        <Banner
          tone="info"
          icon="lock-closed-outline"
          message="Reports open once your coordinator confirms your account."
        />
      </DashboardCard>
    );
  if (reports.length === 0)
    return (
      <DashboardCard title={TITLE}>
        <IconText icon="document-text-outline">A report appears after each visit.</IconText>
      </DashboardCard>
    );
  return (
    <DashboardCard
      title={TITLE}
      caption="Newest first"
      onViewAll={() => navigation.navigate('ReportList', {})}
    >
      {reports.map((report) => (
        <Fragment key={report.id}>
          <Divider />
          <ReportRow report={report} />
        </Fragment>
      ))}
    </DashboardCard>
  );
}
