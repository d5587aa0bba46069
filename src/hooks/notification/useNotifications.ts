import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  fetchNotificationPage,
  fetchUnreadCount,
  markAllNotificationsRead,
  markNotificationRead,
} from '../../services/notifications';
import type { Notification, UnreadCount } from '../../types/api';
import type { ListQuery } from '../../types/list';
import { type Action, useAction } from '../data/useAction';
import { usePagedQuery } from '../data/usePagedQuery';

const UNREAD_COUNT_KEY = ['notifications', 'unreadCount'];

export function useNotificationList(): ListQuery<Notification> {
  return usePagedQuery(['notifications', 'list'], fetchNotificationPage);
}

export function useUnreadCount(): number {
  return useQuery({ queryKey: UNREAD_COUNT_KEY, queryFn: fetchUnreadCount }).data?.count ?? 0;
}

function useInboxRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['notifications'] });
}

export function useMarkAllRead(): Action {
  const refreshInbox = useInboxRefresh();
  return useAction(() => markAllNotificationsRead().then(refreshInbox));
}

type ReadReceipts = {
  markRead(notification: Notification): void;
  markSubjectRead(subjectId: string): void;
};

/** Receipts are sent in the background. If one fails, its notifications stay unread. */
export function useReadReceipts(): ReadReceipts {
  const queryClient = useQueryClient();
  const refreshInbox = useInboxRefresh();
  const refreshAfter = (request: Promise<void>): void =>
    void request.then(refreshInbox, () => undefined);
  return {
    markRead({ id, isRead }) {
      if (!isRead) refreshAfter(markNotificationRead(id));
    },
    markSubjectRead(subjectId) {
      const hasUnread = !!queryClient.getQueryData<UnreadCount>(UNREAD_COUNT_KEY)?.count;
      if (hasUnread) refreshAfter(markAllNotificationsRead({ subjectId }));
    },
  };
}
