import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { JobSummary } from './JobSummary';
import type { JobListItem } from '../../types/api';
import { getJobDisplayStatus, isJobOverdue } from '../../utils/jobs';
import { AppText } from '../display/AppText';
import { Avatar } from '../display/Avatar';
import { StatusBadge } from '../display/Badge';
import { Card, Divider } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { Column, Row } from '../layout/Stack';

const AVATAR_SIZE = 32;

export function JobCard({ job }: { job: JobListItem }): ReactNode {
  const navigation = useNavigation();
  const { id, engineerName } = job;
  return (
    <Card onPress={() => navigation.navigate('JobDetail', { jobId: id })}>
      <JobSummary job={job} isDayInHeading={!isJobOverdue(job)} />
      <Divider />
      <Row>
        {engineerName ? (
          <Avatar name={engineerName} size={AVATAR_SIZE} />
        ) : (
          <IconTile icon="person-outline" tone="neutral" size={AVATAR_SIZE} isRound />
        )}
        <Column isFlexible>
          <AppText variant="label" numberOfLines={2}>
            {engineerName || 'No engineer'}
          </AppText>
        </Column>
        <StatusBadge status={getJobDisplayStatus(job)} />
      </Row>
    </Card>
  );
}
