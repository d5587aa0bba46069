import { getJson, postJson } from './apiClient';
import type {
  Dismissal,
  DismissalCreateRequest,
  DueSite,
  Findings,
  JobBatchRequest,
  JobBatchResult,
  operations,
} from '../types/api';
import type { Page } from '../types/list';

export type DueSiteFilters = NonNullable<
  operations['planning_due_sites_list']['parameters']['query']
>;

type FindingsFilters = NonNullable<operations['planning_findings_list']['parameters']['query']>;

export function fetchDueSitePage(filters: DueSiteFilters): Promise<Page<DueSite>> {
  return getJson('/planning/due-sites', filters);
}

export function createJobBatch(body: JobBatchRequest): Promise<JobBatchResult> {
  return postJson('/planning/job-batches', body);
}

export function fetchFindingsPage(filters: FindingsFilters): Promise<Page<Findings>> {
  return getJson('/planning/findings', filters);
}

export function fetchDismissalPage(filters: FindingsFilters): Promise<Page<Dismissal>> {
  return getJson('/planning/dismissals', filters);
}

export function dismissFindings(body: DismissalCreateRequest): Promise<Dismissal> {
  return postJson('/planning/dismissals', body);
}
