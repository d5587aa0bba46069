export const dashboardRoutes = <></>;
