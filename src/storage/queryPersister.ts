import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

import type { LocalDatabase } from './database';

const MAX_RECENT_QUERY_COUNT = 200;

/** Keeps every query marked `meta.isRequiredOffline` and the most recently fetched others. */
function serializeClient(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query, index) => query.meta?.isRequiredOffline || index < MAX_RECENT_QUERY_COUNT)
    // The error of a failed refetch is not stored with the data that it left intact.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** `isWritable` stops a throttled write from restoring the cache after sign-out has deleted it. */
export function createQueryPersister(
  database: LocalDatabase,
  isWritable: () => boolean,
): Persister {
  return createAsyncStoragePersister({
    serialize: serializeClient,
    storage: {
      getItem: (key) =>
        database.runTask(async (connection) => {
          const [row] = await connection.getAllAsync<{ value: string }>(
            'SELECT value FROM query_cache WHERE key = ?',
            [key],
          );
          return row?.value;
        }),
      setItem: (key, value) =>
        database.runTask(async (connection) => {
          if (isWritable())
            await connection.runAsync('REPLACE INTO query_cache VALUES (?, ?)', [key, value]);
        }),
      removeItem: () => clearQueryCache(database),
    },
  });
}

export function clearQueryCache(database: LocalDatabase): Promise<void> {
  return database.runTask((connection) => connection.execAsync('DELETE FROM query_cache'));
}
