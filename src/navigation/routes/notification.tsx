export const notificationRoutes = <></>;
