import { persistedQueryOptions } from '@pinecap/mobile/shared/api';
import { useSession } from '@pinecap/mobile/shared/session';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useSpotsContext } from './spots-context';

const MAX_RETRY_DELAY_MS = 30_000;
/** An account has one phone, so the server's list rarely holds anything new. */
const DOWNLOAD_STALE_TIME_MS = 3600_000;

/**
 * Sends the stored queue. It is a query because a query runs again on reconnect and on focus, and
 * stops when the account signs out, which a mutation does not.
 */
export function useSpotUpload() {
  const { store, sync } = useSpotsContext();
  const { isTokenRefused } = useSession();
  const queueVersion = useSyncExternalStore(store.subscribe, () => store.getQueueVersion());
  return useQuery({
    queryKey: ['spots', 'upload', queueVersion],
    queryFn: ({ signal }) => sync.uploadChanges(signal).then(() => null),
    enabled: queueVersion !== null && !isTokenRefused,
    staleTime: 0,
    gcTime: 0,
    retry: false,
    refetchInterval: ({ state }) =>
      Math.min(1000 * 2 ** state.errorUpdateCount, MAX_RETRY_DELAY_MS),
  });
}

/** `data` is undefined until this phone has once received the account's whole list. */
export function useSpotDownload() {
  const { sync } = useSpotsContext();
  const { isTokenRefused } = useSession();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: ['spots', 'download'],
    queryFn: ({ signal }) => sync.downloadSpots(signal).then(() => null),
    enabled: !isTokenRefused,
    staleTime: DOWNLOAD_STALE_TIME_MS,
    refetchInterval: ({ state }) => state.status === 'error' && MAX_RETRY_DELAY_MS,
  });
}

/** Uploads and downloads at once, for pull to refresh. */
export function useRefreshSpots() {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => queryClient.refetchQueries({ queryKey: ['spots'], type: 'active' }),
  });
  return { refreshSpots: () => mutate(), isRefreshing: isPending };
}
