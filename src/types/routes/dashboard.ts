export type DashboardRoutes = {
  /** `weekStart` (`YYYY-MM-DD`) limits the list to the seven days from that day. */
  ReportList: { weekStart?: string };
};
