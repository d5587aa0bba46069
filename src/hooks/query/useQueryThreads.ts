import { useQuery } from '@tanstack/react-query';

import {
  fetchQuery,
  fetchQueryJobs,
  fetchQueryPage,
  fetchQueryStatusCounts,
  type QueryFilters,
} from '../../services/queries';
import type { Job, Query, QueryStatusCount, QuerySummary } from '../../types/api';
import type { ListQuery } from '../../types/list';
import { useCountQuery } from '../data/useCountQuery';
import { usePagedQuery } from '../data/usePagedQuery';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

export function useQueryList(filters: QueryFilters): ListQuery<QuerySummary> {
  return usePagedQuery(['queries', 'list', filters], (cursor) =>
    fetchQueryPage({ ...filters, cursor }),
  );
}

export function useQueryStatusCounts(filters: QueryFilters): QueryStatusCount[] | undefined {
  return useCountQuery(['queries', 'statusCounts', filters], () => fetchQueryStatusCounts(filters));
}

export function useQueryThread(queryId: string): RecordQuery<Query> {
  return useRecordQuery(['queries', queryId], () => fetchQuery(queryId));
}

/** Returns the jobs created from `query`. Only an equipment query has any. */
export function useQueryJobs(query: Query): Job[] {
  const { data } = useQuery({
    queryKey: ['jobs', 'sourceQuery', query.id],
    queryFn: () => fetchQueryJobs(query.id),
    enabled: query.equipment !== null,
  });
  return data ?? [];
}
