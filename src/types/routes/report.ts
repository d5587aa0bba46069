import type { EquipmentSummary } from '../api';

export type ReportRoutes = {
  ReportDetail: { reportId: string };
  ReportEditor: { jobId: string };
  ReportCompletion: { reportId: string; equipment: EquipmentSummary };
  Uploads: undefined;
};
