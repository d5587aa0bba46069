import type { ReactNode } from 'react';

import { colors, jobTypes, spacing } from '../../theme';
import type { Assignment, JobListItem } from '../../types/api';
import { formatDateTime, formatTime } from '../../utils/dates';
import { formatEquipmentName } from '../../utils/equipment';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';
import { IconText } from '../display/IconText';
import { Column, SplitRow } from '../layout/Stack';

type Props = {
  job: JobListItem | Assignment;
  /** The list's group heading names the day, so only the time is shown. */
  isDayInHeading: boolean;
};

/** The top of a job's card: its time, type, customer, equipment, site and number. */
export function JobSummary({ job, isDayInHeading }: Props): ReactNode {
  const { number, type, scheduledAt, equipment } = job;
  return (
    <Column gap={spacing.xs}>
      <SplitRow>
        <AppText variant="label">
          {isDayInHeading ? formatTime(scheduledAt) : formatDateTime(scheduledAt)}
        </AppText>
        <Badge {...jobTypes[type]} />
      </SplitRow>
      <AppText variant="heading">{equipment.customerName}</AppText>
      <IconText icon="cube-outline">{formatEquipmentName(equipment)}</IconText>
      <SplitRow>
        <IconText icon="location-outline">{equipment.site.label}</IconText>
        <AppText variant="caption" color={colors.textSecondary}>{`Job ${number}`}</AppText>
      </SplitRow>
    </Column>
  );
}
