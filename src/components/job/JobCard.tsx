import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { colors, jobTypes, spacing } from '../../theme';
import type { JobListItem } from '../../types/api';
import { formatDateTime, formatTime } from '../../utils/dates';
import { formatEquipmentName } from '../../utils/equipment';
import { getJobDisplayStatus, isJobOverdue } from '../../utils/jobs';
import { AppText } from '../display/AppText';
import { Avatar } from '../display/Avatar';
import { Badge, StatusBadge } from '../display/Badge';
import { Card, Divider } from '../display/Card';
import { IconText } from '../display/IconText';
import { IconTile } from '../display/IconTile';
import { Column, Row, SplitRow } from '../layout/Stack';

const AVATAR_SIZE = 32;

export function JobCard({ job }: { job: JobListItem }): ReactNode {
  const navigation = useNavigation();
  const { id, number, type, scheduledAt, equipment, engineerName } = job;
  return (
    <Card onPress={() => navigation.navigate('JobDetail', { jobId: id })}>
      <Column gap={spacing.xs}>
        <SplitRow>
          <AppText variant="label">
            {isJobOverdue(job) ? formatDateTime(scheduledAt) : formatTime(scheduledAt)}
          </AppText>
          <Badge {...jobTypes[type]} />
        </SplitRow>
        <AppText variant="heading" numberOfLines={2}>
          {equipment.customerName}
        </AppText>
        <IconText icon="cube-outline">{formatEquipmentName(equipment)}</IconText>
        <SplitRow>
          <IconText icon="location-outline">{equipment.site.label}</IconText>
          <AppText variant="caption" color={colors.textSecondary}>{`Job ${number}`}</AppText>
        </SplitRow>
      </Column>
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
