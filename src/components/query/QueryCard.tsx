import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { UrgentBadge } from './UrgentBadge';
import { useCurrentUser } from '../../context/UserContext';
import { colors, spacing } from '../../theme';
import type { QuerySummary } from '../../types/api';
import {
  formatShortDate,
  formatTime,
  getDaysFromToday,
  getRelativeDayName,
} from '../../utils/dates';
import { formatEquipmentName } from '../../utils/equipment';
import { AppText } from '../display/AppText';
import { StatusBadge } from '../display/Badge';
import { Card, Divider } from '../display/Card';
import { IconText } from '../display/IconText';
import { Column, Row, SplitRow } from '../layout/Stack';

function formatActivityTime(instant: string): string {
  if (getDaysFromToday(instant) === 0) return formatTime(instant);
  return getRelativeDayName(instant) ?? formatShortDate(instant);
}

export function QueryCard({ query }: { query: QuerySummary }): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { equipment, product, lastMessage } = query;
  const senderName = lastMessage.authorId === user.id ? 'You' : lastMessage.authorName;
  const linkedName = equipment ? formatEquipmentName(equipment) : product?.model;
  const isOwnQuery = query.authorId === user.id;
  const companyName = user.role === 'coordinator' ? query.companyName : '';
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('QueryThread', { queryId: query.id })}
    >
      <SplitRow>
        <Row isWrapping>
          {query.isUrgent && query.status !== 'closed' && <UrgentBadge />}
          <StatusBadge status={query.status} />
        </Row>
        <AppText variant="caption" color={colors.textSecondary}>
          {formatActivityTime(query.lastMessageAt)}
        </AppText>
      </SplitRow>
      <Column gap={2}>
        <AppText variant="heading" numberOfLines={2}>
          {query.subject}
        </AppText>
        <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={2}>
          {`${senderName}: ${lastMessage.body.replace(/\s+/g, ' ')}`}
        </AppText>
      </Column>
      {(!!linkedName || !isOwnQuery) && <Divider />}
      {!isOwnQuery && (
        <IconText icon="person-outline" variant="caption">
          {[query.authorName, companyName].filter(Boolean).join(' · ')}
        </IconText>
      )}
      {!!linkedName && (
        <IconText icon="cube-outline" variant="caption">
          {linkedName}
        </IconText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
