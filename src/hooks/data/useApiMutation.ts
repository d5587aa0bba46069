import { useMutation } from '@tanstack/react-query';

/** Binds a service function, so that every cached query is refreshed after it settles. */
export function useApiMutation<Args extends unknown[], Result>(
  sendRequest: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  const { mutateAsync } = useMutation({ mutationFn: (args: Args) => sendRequest(...args) });
  return (...args) => mutateAsync(args);
}
