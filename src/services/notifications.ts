import { apiClient, getJson, postJson } from './apiClient';
import type {
  Notification,
  NotificationSettingsRequest,
  NotificationsReadRequest,
  UnreadCount,
  User,
} from '../types/api';
import type { Page } from '../types/list';

export function fetchNotificationPage(cursor?: string): Promise<Page<Notification>> {
  return getJson('/notifications', { cursor });
}

export function fetchUnreadCount(): Promise<UnreadCount> {
  return getJson('/notifications/unread-count');
}

export function markNotificationRead(notificationId: string): Promise<void> {
  return postJson(`/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead(filter: NotificationsReadRequest = {}): Promise<void> {
  return postJson('/notifications/read-all', filter);
}

export async function updateNotificationSettings(body: NotificationSettingsRequest): Promise<User> {
  return (await apiClient.put<User>('/notification-settings', body)).data;
}
