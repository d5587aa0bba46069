import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssignmentActions } from './AssignmentActions';
import { colors, jobTypes, spacing } from '../../theme';
import type { AgendaItem } from '../../utils/agenda';
import { formatDateTime, formatTime, getDaysFromToday } from '../../utils/dates';
import { formatEquipmentName } from '../../utils/equipment';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';
import { Card } from '../display/Card';
import { IconText } from '../display/IconText';
import { SplitRow } from '../layout/Stack';

export function AssignmentCard({ item }: { item: AgendaItem }): ReactNode {
  const navigation = useNavigation();
  const { id, number, type, scheduledAt, equipment, complaint } = item.assignment;
  const isDayInHeading = !item.isWithdrawn && getDaysFromToday(scheduledAt) >= 0;
  const openJob = (): void =>
    item.upload
      ? navigation.navigate('Uploads')
      : navigation.navigate('ReportEditor', { jobId: id });
  return (
    <Card testID={`job-${id}`}>
      <Touchable onPress={openJob} style={styles.summary}>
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
        {complaint && <IconText icon="chatbubble-ellipses-outline">{complaint.subject}</IconText>}
      </Touchable>
      <AssignmentActions item={item} onOpen={openJob} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
