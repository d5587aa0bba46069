import type { QueryClient } from '@tanstack/react-query';

const COALESCING_WINDOW_MS = 300;

// Jobs, equipment and reports each embed or give access to the other two.
const SERVICE_KEYS = ['jobs', 'equipment', 'reports', 'planning', 'dashboard'];

/** The first elements of the query keys that a topic affects. Any other affects only its own. */
const KEYS_BY_TOPIC: Record<string, string[]> = {
  customers: ['customers', 'me', 'onboarding', 'queries', 'sales', ...SERVICE_KEYS],
  equipment: ['queries', ...SERVICE_KEYS],
  jobs: ['queries', ...SERVICE_KEYS],
  onboarding: ['onboarding', 'customers', 'dashboard'],
  queries: ['queries', 'jobs', 'dashboard'],
  reports: SERVICE_KEYS,
  sales: ['sales', 'dashboard'],
};

/** Turns a burst of events into one refetch of each affected query. */
export class QueryInvalidator {
  private pendingKeys = new Set<unknown>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly queryClient: QueryClient) {}

  invalidateTopic(topic: string): void {
    for (const key of KEYS_BY_TOPIC[topic] ?? [topic]) this.pendingKeys.add(key);
    // A change to any subject can hide its notifications.
    this.pendingKeys.add('notifications');
    this.scheduleFlush();
  }

  cancelPending(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.pendingKeys.clear();
  }

  private scheduleFlush(): void {
    this.timer ??= setTimeout(() => void this.flushKeys(), COALESCING_WINDOW_MS);
  }

  /** The next flush waits for this one, or on a slow network each would cancel the last. */
  private async flushKeys(): Promise<void> {
    const keys = this.pendingKeys;
    this.pendingKeys = new Set();
    await this.queryClient.invalidateQueries({
      predicate: ({ queryKey }) => keys.has(queryKey[0]),
    });
    this.timer = undefined;
    if (this.pendingKeys.size > 0) this.scheduleFlush();
  }
}
