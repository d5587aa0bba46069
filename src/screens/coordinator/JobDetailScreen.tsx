import type { ReactNode } from 'react';

import { StatusBadge } from '../../components/display/Badge';
import { Banner } from '../../components/feedback/Banner';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { PendingScreen } from '../../components/feedback/PendingScreen';
import { DetailHeader } from '../../components/header/DetailHeader';
import { CancelJobButton, JobActions } from '../../components/job/JobActions';
import { JobOutcome } from '../../components/job/JobOutcome';
import { JobOverview } from '../../components/job/JobOverview';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useCurrentUser } from '../../context/UserContext';
import { useJob } from '../../hooks/job/useJobs';
import { jobTypes } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { getJobDisplayStatus, isClosedGroup } from '../../utils/jobs';

/** Read-only for every role except the coordinator. */
export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactNode {
  const { role } = useCurrentUser();
  const query = useJob(route.params.jobId);
  const job = query.data;
  if (!job) return <PendingScreen header={<DetailHeader title="Job" />} query={query} />;

  const isDecommissioned = job.equipment.status === 'decommissioned';
  const canDispatch = role === 'coordinator' && !isDecommissioned;
  return (
    <Screen
      header={
        <DetailHeader
          title={jobTypes[job.type].title}
          subtitle={`Job ${job.number} · ${job.equipment.customerName}`}
          badge={<StatusBadge status={getJobDisplayStatus(job)} />}
        />
      }
      footer={canDispatch && <JobActions job={job} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <ConnectionBanner error={query.error} onRetry={query.refetch} />
        {isDecommissioned && (
          <Banner
            tone="warning"
            icon="archive-outline"
            message="This unit is decommissioned and takes no new jobs."
          />
        )}
        {job.reportId !== null && <JobOutcome reportId={job.reportId} />}
        <JobOverview job={job} />
        {canDispatch && !isClosedGroup(job.status) && <CancelJobButton job={job} />}
      </ScrollContent>
    </Screen>
  );
}
