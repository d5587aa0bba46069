import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from './useApiMutation';

/** Like useApiMutation, and caches the returned record as `[topic, id]` ahead of the refetch. */
export function useRecordMutation<Args extends unknown[], Result extends { id: string }>(
  topic: string,
  sendRequest: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  const queryClient = useQueryClient();
  return useApiMutation(async (...args: Args) => {
    const record = await sendRequest(...args);
    queryClient.setQueryData([topic, record.id], record);
    return record;
  });
}
