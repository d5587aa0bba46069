import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { QueryInvalidator } from '../../src/sync/QueryInvalidator';

function observeQuery(key, { responseTimeMs = 0 } = {}) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(() => resolve('new'), responseTimeMs)),
  );
  const options = { queryKey: [key, 'list'], queryFn, initialData: 'old', staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(() => undefined);
  return { invalidator: new QueryInvalidator(queryClient), queryFn };
}

test.each([
  ['jobs', 'dashboard', 1],
  ['jobs', 'planning', 1],
  ['jobs', 'notifications', 1],
  ['equipment', 'dashboard', 1],
  ['equipment', 'planning', 1],
  ['reports', 'dashboard', 1],
  ['reports', 'planning', 1],
  ['reports', 'jobs', 1],
  ['queries', 'dashboard', 1],
  ['sales', 'dashboard', 1],
  ['me', 'me', 1],
  ['sales', 'jobs', 0],
  ['notifications', 'dashboard', 0],
])('a %s event refetches %s %i times', async (topic, key, expectedCount) => {
  const { invalidator, queryFn } = observeQuery(key);

  invalidator.invalidateTopic(topic);
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});

test('a burst of events causes one refetch', async () => {
  const { invalidator, queryFn } = observeQuery('jobs');

  for (const topic of ['jobs', 'equipment', 'reports', 'jobs']) {
    invalidator.invalidateTopic(topic);
    await jest.advanceTimersByTimeAsync(50);
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('events during a slow refetch cause one more after it', async () => {
  const { invalidator, queryFn } = observeQuery('jobs', { responseTimeMs: 5000 });

  for (let second = 0; second < 5; second++) {
    invalidator.invalidateTopic('jobs');
    await jest.advanceTimersByTimeAsync(1000);
  }
  await jest.advanceTimersByTimeAsync(20_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});
