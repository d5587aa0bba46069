import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';

/** Fetches the counts on a list's chips. The previous counts remain while a new filter loads. */
export function useCountQuery<Counts>(
  queryKey: QueryKey,
  fetchCounts: () => Promise<Counts>,
): Counts | undefined {
  return useQuery({ queryKey, queryFn: fetchCounts, placeholderData: keepPreviousData }).data;
}
