import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from './useApiMutation';

/** Like useApiMutation, and caches the returned record as `[...keyPrefix, id]` before the refetch. */
export function useRecordMutation<Args extends unknown[], Result extends { id: string }>(
  keyPrefix: string[],
  sendRequest: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  const queryClient = useQueryClient();
  return useApiMutation(async (...args: Args) => {
    const record = await sendRequest(...args);
    queryClient.setQueryData([...keyPrefix, record.id], record);
    return record;
  });
}
