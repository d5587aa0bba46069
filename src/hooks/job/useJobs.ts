import {
  createJob,
  fetchJob,
  fetchJobGroupCounts,
  fetchJobPage,
  type JobFilters,
  rescheduleJob,
} from '../../services/jobs';
import type { Job, JobGroupCount, JobListItem } from '../../types/api';
import type { ListQuery } from '../../types/list';
import { useCountQuery } from '../data/useCountQuery';
import { usePagedQuery } from '../data/usePagedQuery';
import { useRecordMutation } from '../data/useRecordMutation';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

export function useJobList(filters: JobFilters): ListQuery<JobListItem> {
  return usePagedQuery(['jobs', 'list', filters], (cursor) => fetchJobPage({ ...filters, cursor }));
}

export function useJobGroupCounts(filters: JobFilters): JobGroupCount[] | undefined {
  return useCountQuery(['jobs', 'groupCounts', filters], () => fetchJobGroupCounts(filters));
}

export function useJob(jobId: string): RecordQuery<Job> {
  return useRecordQuery(['jobs', jobId], () => fetchJob(jobId));
}

export function useCreateJob(): typeof createJob {
  return useRecordMutation(['jobs'], createJob);
}

export function useRescheduleJob(): typeof rescheduleJob {
  return useRecordMutation(['jobs'], rescheduleJob);
}
