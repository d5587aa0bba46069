export type NotificationRoutes = {
  Notifications: undefined;
};
