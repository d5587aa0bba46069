import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../context/UserContext';
import { colors, jobTypes, spacing, type StatusAppearance } from '../../theme';
import type { Job, JobStatus } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Column, Row } from '../layout/Stack';

const VISIT_APPEARANCES: Record<JobStatus, StatusAppearance> = {
  assigned: { label: 'Visit booked', icon: 'calendar', tone: 'info' },
  in_progress: { label: 'Visit in progress', icon: 'construct', tone: 'warning' },
  submitted: { label: 'Visit completed', icon: 'checkmark-circle', tone: 'success' },
  cancelled: { label: 'Visit cancelled', icon: 'ban', tone: 'neutral' },
};

export function VisitCard({ job }: { job: Job }): ReactNode {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { label, icon, tone } = VISIT_APPEARANCES[job.status];
  const openVisit = (): void =>
    role === 'coordinator'
      ? navigation.navigate('JobDetail', { jobId: job.id })
      : navigation.navigate('EquipmentDetail', { equipmentId: job.equipmentId });
  return (
    <Card onPress={openVisit}>
      <Row gap={spacing.md}>
        <IconTile icon={icon} tone={tone} size={48} />
        <Column gap={0} isFlexible>
          <AppText variant="caption" color={colors.primary}>
            {label}
          </AppText>
          <AppText variant="bodyStrong">{formatDateTime(job.scheduledAt)}</AppText>
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {`${jobTypes[job.type].title} · ${job.engineerName || 'No engineer assigned'}`}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}
