import { createQueryClient } from '@foyer/api-client/query-client';
import { CURRENT_USER_QUERY_KEY } from '@foyer/api-client/users';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery } from '@tanstack/react-query';
import {
  type PersistQueryClientOptions,
  PersistQueryClientProvider,
} from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useSessionStore } from '../features/auth/session-store';
import { createMutationCache } from './mutation-cache';

/** Increment it when the data of a persisted query changes shape. Older caches are discarded. */
const CACHE_FORMAT_VERSION = '1';

function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    // A throttled write would be lost when the system suspends the app.
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'foyer.queryCache',
      throttleTime: 0,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Number.POSITIVE_INFINITY,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Number.POSITIVE_INFINITY } } },
    dehydrateOptions: {
      // The default drops a query whose refetch failed, which would empty the cache while offline.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(() => createQueryClient(createMutationCache()));
  const [persistOptions] = useState(createPersistOptions);

  useEffect(
    () =>
      useSessionStore.subscribe(({ token }, previousSession) => {
        if (token === null && previousSession.token !== null) queryClient.clear();
      }),
    [queryClient],
  );

  // Restored data is shown at once, and refreshed at every launch however recent it is. The user
  // rarely changes and is refreshed by Settings, which saves Home a request.
  function markRestoredQueriesStale(): Promise<void> {
    return queryClient.invalidateQueries({
      predicate: (query) => !matchQuery({ queryKey: CURRENT_USER_QUERY_KEY }, query),
      refetchType: 'none',
    });
  }

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={markRestoredQueriesStale}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
