import { deleteRecord, getJson, postJson } from './apiClient';
import { fetchAllPages } from './pagination';
import type {
  Job,
  operations,
  Query,
  QueryCreateRequest,
  QueryReplyRequest,
  QueryStatusCount,
  QuerySummary,
} from '../types/api';
import type { Page } from '../types/list';

export type QueryFilters = NonNullable<operations['queries_list']['parameters']['query']>;

export function fetchQueryPage(filters: QueryFilters): Promise<Page<QuerySummary>> {
  return getJson('/queries', filters);
}

export function fetchQueryStatusCounts(filters: QueryFilters): Promise<QueryStatusCount[]> {
  return getJson('/queries/status-counts', filters);
}

export function fetchQuery(queryId: string): Promise<Query> {
  return getJson(`/queries/${queryId}`);
}

export function fetchQueryJobs(sourceQueryId: string): Promise<Job[]> {
  return fetchAllPages((cursor) => getJson('/jobs', { sourceQueryId, cursor }));
}

export function raiseQuery(body: QueryCreateRequest): Promise<Query> {
  return postJson('/queries', body);
}

export function replyToQuery(queryId: string, body: QueryReplyRequest): Promise<Query> {
  return postJson(`/queries/${queryId}/messages`, body);
}

export function closeQuery(queryId: string): Promise<Query> {
  return postJson(`/queries/${queryId}/close`);
}

export function deleteQuery(queryId: string): Promise<void> {
  return deleteRecord(`/queries/${queryId}`);
}
