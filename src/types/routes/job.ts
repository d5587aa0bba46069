import type { JobType } from '../api';
import type { SelectOption } from '../list';

export type JobRoutes = {
  JobDetail: { jobId: string };
  JobForm: {
    equipment?: SelectOption;
    type?: JobType;
    description?: string;
    sourceQueryId?: string;
    followUpReportId?: string;
  };
};
