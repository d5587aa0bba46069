import { MutationCache, QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type ReactNode, useEffect, useState } from 'react';

import { useActiveSession } from './UserContext';
import { useSessionStore } from './sessionStore';
import { createQueryPersister } from '../storage/queryPersister';
import type { User } from '../types/api';

const STALE_TIME_MS = 10_000;
const CACHE_TIME_MS = 14 * 24 * 60 * 60 * 1000;

/** Identifies the rows that a user may read. Data cached under another scope is discarded. */
export function getAccessScope(user: User): string {
  return [user.id, user.role, user.customerId, user.isLinkConfirmed].join(':');
}

function isCurrentScope(scope: string): boolean {
  const { session } = useSessionStore.getState();
  return session !== null && getAccessScope(session.user) === scope;
}

function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // A rejected write also refreshes the screens, because it often means that they are outdated.
    mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

/** Mount with `key={getAccessScope(user)}`. */
export function QueryCacheProvider({ children }: { children: ReactNode }): ReactNode {
  const { user, storage } = useActiveSession();
  const scope = getAccessScope(user);
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState<PersistQueryClientProviderProps['persistOptions']>(() => ({
    persister: createQueryPersister(storage.database, () => isCurrentScope(scope)),
    buster: `${Constants.expoConfig?.version}:${scope}`,
    maxAge: Infinity,
    // The default omits a query whose refetch failed, which is every query while offline.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  }));

  useEffect(() => () => void queryClient.cancelQueries(), [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
