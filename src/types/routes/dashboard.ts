export type DashboardRoutes = {
  ReportList: { weekStart?: string };
};
