import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssignmentActions } from './AssignmentActions';
import { spacing } from '../../theme';
import type { AgendaItem } from '../../utils/agenda';
import { getDaysFromToday } from '../../utils/dates';
import { Touchable } from '../controls/Touchable';
import { Card } from '../display/Card';
import { IconText } from '../display/IconText';
import { JobSummary } from '../job/JobSummary';

export function AssignmentCard({ item }: { item: AgendaItem }): ReactNode {
  const navigation = useNavigation();
  const { id, scheduledAt, complaint } = item.assignment;
  const isDayInHeading = !item.isWithdrawn && getDaysFromToday(scheduledAt) >= 0;
  const openJob = (): void =>
    item.upload
      ? navigation.navigate('Uploads')
      : navigation.navigate('ReportEditor', { jobId: id });
  return (
    <Card testID={`job-${id}`}>
      <Touchable onPress={openJob} style={styles.summary}>
        <JobSummary job={item.assignment} isDayInHeading={isDayInHeading} />
        {complaint && <IconText icon="chatbubble-ellipses-outline">{complaint.subject}</IconText>}
      </Touchable>
      <AssignmentActions item={item} onOpen={openJob} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
