import { type QueryKey, useQuery } from '@tanstack/react-query';

import { hasErrorKind } from '../../utils/apiError';

export type RecordQuery<Data> = {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
};

/** Fetches one record. Cached data outlasts a connection failure, but not a 403 or 404. */
export function useRecordQuery<Data>(
  queryKey: QueryKey,
  fetchRecord: () => Promise<Data>,
  getFallback?: () => Data | undefined,
): RecordQuery<Data> {
  const { data, error, refetch } = useQuery({ queryKey, queryFn: fetchRecord });
  const isRejected = hasErrorKind(error, 'rejected');
  return { data: isRejected ? undefined : (data ?? getFallback?.()), error, refetch };
}
