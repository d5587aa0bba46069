import type { JobGroup, JobType } from '../api';
import type { SelectOption } from '../list';

export type JobRoutes = {
  JobList: { group: JobGroup };
  JobDetail: { jobId: string };
  JobForm: {
    equipment?: SelectOption;
    type?: JobType;
    description?: string;
    sourceQueryId?: string;
    followUpReportId?: string;
  };
  JobReschedule: { jobId: string };
};
