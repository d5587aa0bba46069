import type { ReactNode } from 'react';

import { IconButton } from '../../components/controls/IconButton';
import { ListHeader } from '../../components/header/ListHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { NotificationCard } from '../../components/notification/NotificationCard';
import { useCurrentUser } from '../../context/UserContext';
import {
  useMarkAllRead,
  useNotificationList,
  useUnreadCount,
} from '../../hooks/notification/useNotifications';
import { colors } from '../../theme';
import type { Role } from '../../types/api';
import { formatDayHeading } from '../../utils/dates';
import { formatUnreadCount } from '../../utils/notifications';

const EMPTY_MESSAGE_BY_ROLE: Record<Role, string> = {
  visitor: 'Replies to your queries and news about your account appear here.',
  customer: 'Replies to your queries and new service reports appear here.',
  coordinator: 'New queries, onboarding requests and service reports appear here.',
  service_engineer: 'Jobs that are assigned to you, moved or cancelled appear here.',
  sales_engineer: 'Nothing needs your attention right now.',
};

export function NotificationsScreen(): ReactNode {
  const { role } = useCurrentUser();
  const list = useNotificationList();
  const unreadCount = useUnreadCount();
  const [markAllRead] = useMarkAllRead();
  const hasUnread = unreadCount > 0;
  return (
    <Screen
      header={
        <ListHeader
          title="Notifications"
          overline={hasUnread ? `${formatUnreadCount(unreadCount)} unread` : undefined}
          actions={
            hasUnread && (
              <IconButton
                icon="checkmark-done"
                label="Mark all as read"
                color={colors.textInverse}
                onPress={markAllRead}
              />
            )
          }
        />
      }
    >
      <ListLayout
        query={list}
        skeletonShape="media"
        getGroup={({ createdAt }) => ({ title: formatDayHeading(createdAt) })}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        empty={{
          icon: 'notifications-outline',
          title: "You're all caught up",
          message: EMPTY_MESSAGE_BY_ROLE[role],
          action: { label: 'Check again', onPress: list.refetch },
        }}
      />
    </Screen>
  );
}
