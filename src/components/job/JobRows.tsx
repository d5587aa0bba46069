import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { jobTypes, statuses } from '../../theme';
import type { JobListItem } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { getJobDisplayStatus } from '../../utils/jobs';
import { RowCard } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { Section } from '../layout/Section';

type Props = { title: string; jobs: JobListItem[] | undefined };

/** A section of links to `jobs`. It renders nothing if there are none. */
export function JobRows({ title, jobs }: Props): ReactNode {
  if (!jobs?.length) return null;
  return (
    <Section title={title}>
      <RowCard>
        {jobs.map((job) => (
          <JobRow key={job.id} job={job} />
        ))}
      </RowCard>
    </Section>
  );
}

function JobRow({ job }: { job: JobListItem }): ReactNode {
  const navigation = useNavigation();
  const { label, icon, tone } = jobTypes[job.type];
  const status = getJobDisplayStatus(job);
  const state = status === 'assigned' ? job.engineerName : statuses[status].label;
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={`${label} · Job ${job.number}`}
      subtitle={`${formatDateTime(job.scheduledAt)} · ${state}`}
      // On another job's screen, navigate() would replace that job instead of opening a screen.
      onPress={() => navigation.dispatch(StackActions.push('JobDetail', { jobId: job.id }))}
    />
  );
}
