import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenNotification } from '../../hooks/notification/useOpenNotification';
import { colors, type IconName, radius, spacing, type Tone } from '../../theme';
import type { Notification, NotificationKind } from '../../types/api';
import { formatTime } from '../../utils/dates';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { Column, Row } from '../layout/Stack';

const TILE_BY_KIND: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  job_assigned: { icon: 'construct', tone: 'info' },
  job_rescheduled: { icon: 'calendar', tone: 'warning' },
  job_unassigned: { icon: 'person-remove', tone: 'warning' },
  job_cancelled: { icon: 'close-circle', tone: 'neutral' },
  query_raised: { icon: 'chatbubble-ellipses', tone: 'info' },
  urgent_query_raised: { icon: 'alert-circle', tone: 'danger' },
  query_replied: { icon: 'chatbubbles', tone: 'info' },
  query_closed: { icon: 'lock-closed', tone: 'neutral' },
  onboarding_requested: { icon: 'person-add', tone: 'warning' },
  onboarding_approved: { icon: 'shield-checkmark', tone: 'success' },
  onboarding_rejected: { icon: 'close-circle', tone: 'danger' },
  report_submitted: { icon: 'document-text', tone: 'success' },
};

export function NotificationCard({ notification }: { notification: Notification }): ReactNode {
  const openNotification = useOpenNotification();
  const { kind, title, body, isRead, createdAt } = notification;
  return (
    <Card onPress={() => openNotification(notification)}>
      <Row gap={spacing.md} style={styles.topAligned}>
        <IconTile {...TILE_BY_KIND[kind]} size={40} isRound />
        <Column gap={spacing.xs} isFlexible>
          <Row style={styles.topAligned}>
            <AppText
              variant={isRead ? 'body' : 'bodyStrong'}
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </AppText>
            {!isRead && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
          </Row>
          <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={6}>
            {body}
          </AppText>
          <AppText variant="caption" color={isRead ? colors.textSecondary : colors.primary}>
            {formatTime(createdAt)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  title: { flex: 1 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radius.round,
    backgroundColor: colors.chartSeries,
  },
});
