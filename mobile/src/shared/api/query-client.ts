import type { ScopedStorage } from '@pinecap/mobile/shared/storage';
import { type DehydratedState, hydrate, onlineManager, QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { isTransientError } from './api-client';

const STALE_TIME_MS = 30_000;
/** At 3 bytes a character, this stays under the 2 MB row that Android can read back. */
const MAX_PERSISTED_LENGTH = 600_000;

/** Spread into the options of a query whose data must be readable offline after a restart. */
export const persistedQueryOptions = { meta: { isPersisted: true }, gcTime: Infinity };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // An offline mutation fails at once, so the user is told and keeps the form.
      mutations: { networkMode: 'always' },
      hydrate: { queries: persistedQueryOptions },
    },
  });
}

/** Creates a client that stores each persisted query under its own key, and restores them. */
export async function loadQueryClient(accountStorage: ScopedStorage): Promise<QueryClient> {
  const storage = accountStorage.createScope('queries');
  const queryClient = createQueryClient();
  const queries = [...(await storage.readAll()).values()] as DehydratedState['queries'];
  hydrate(queryClient, { queries });
  await queryClient.invalidateQueries();

  queryClient.getQueryCache().subscribe((event) => {
    const { meta, queryHash, queryKey, state } = event.query;
    if (!meta?.isPersisted) return;
    if (event.type === 'removed') void storage.removeValue(queryHash);
    if (event.type === 'updated' && event.action.type === 'success') {
      if (JSON.stringify(state).length > MAX_PERSISTED_LENGTH) void storage.removeValue(queryHash);
      else void storage.writeValue(queryHash, { meta, queryHash, queryKey, state });
    }
  });
  return queryClient;
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineStatus, () => onlineManager.isOnline());
}

function subscribeToOnlineStatus(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}
