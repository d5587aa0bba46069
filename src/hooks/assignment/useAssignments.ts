import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchAssignments } from '../../services/assignments';
import type { Assignment } from '../../types/api';

const ASSIGNMENTS_KEY = ['jobs', 'assignments'];

export function useAssignments(): UseQueryResult<Assignment[]> {
  return useQuery({
    queryKey: ASSIGNMENTS_KEY,
    queryFn: fetchAssignments,
    meta: { isRequiredOffline: true },
  });
}

export function removeCachedAssignment(queryClient: QueryClient, jobId: string): void {
  queryClient.setQueryData<Assignment[]>(ASSIGNMENTS_KEY, (assignments) =>
    assignments?.filter(({ id }) => id !== jobId),
  );
}
