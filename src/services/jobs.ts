import { getJson, postJson } from './apiClient';
import type {
  Engineer,
  Job,
  JobAssignRequest,
  JobChangeRequest,
  JobCreateRequest,
  JobGroupCount,
  JobListItem,
  JobRescheduleRequest,
  operations,
} from '../types/api';
import type { Page } from '../types/list';

export type JobFilters = NonNullable<operations['jobs_list']['parameters']['query']>;

type EngineerFilters = NonNullable<operations['engineers_list']['parameters']['query']>;

export function fetchJobPage(filters: JobFilters): Promise<Page<JobListItem>> {
  return getJson('/jobs', filters);
}

export function fetchJobGroupCounts(filters: JobFilters): Promise<JobGroupCount[]> {
  return getJson('/jobs/group-counts', filters);
}

export function fetchJob(jobId: string): Promise<Job> {
  return getJson(`/jobs/${jobId}`);
}

export function fetchEngineerPage(filters: EngineerFilters): Promise<Page<Engineer>> {
  return getJson('/engineers', filters);
}

export function createJob(body: JobCreateRequest): Promise<Job> {
  return postJson('/jobs', body);
}

export function assignJob(jobId: string, body: JobAssignRequest): Promise<Job> {
  return postJson(`/jobs/${jobId}/assign`, body);
}

export function rescheduleJob(jobId: string, body: JobRescheduleRequest): Promise<Job> {
  return postJson(`/jobs/${jobId}/reschedule`, body);
}

export function cancelJob(jobId: string, body: JobChangeRequest): Promise<Job> {
  return postJson(`/jobs/${jobId}/cancel`, body);
}
