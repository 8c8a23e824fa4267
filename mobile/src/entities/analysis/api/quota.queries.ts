import type { Quota } from '@pinecap/contracts/analyses';
import { useServices } from '@pinecap/mobile/shared/platform';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

const QUOTA_QUERY_KEY = ['quota'];
const RESET_MARGIN_MS = 1000;
/** Applies after a failed request, and while only the phone's clock is past `resetsAt`. */
const OVERDUE_REFETCH_INTERVAL_MS = 10_000;

async function fetchQuota(api: AxiosInstance, signal: AbortSignal): Promise<Quota> {
  return (await api.get<Quota>('/analyses/quota', { signal })).data;
}

/** Returns the server's current quota, never a cached one. Rejects at once when offline. */
export async function refreshQuota(
  api: AxiosInstance,
  queryClient: QueryClient,
  signal: AbortSignal,
) {
  const quota = await fetchQuota(api, signal);
  queryClient.setQueryData(QUOTA_QUERY_KEY, quota);
  return quota;
}

/** Returns today's quota. It reloads whenever `isEnabled` becomes true, and at the daily reset. */
export function useQuota({ isEnabled }: { isEnabled: boolean }): Quota | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: QUOTA_QUERY_KEY,
    queryFn: ({ signal }) => fetchQuota(api, signal),
    enabled: isEnabled,
    staleTime: 0,
    refetchInterval({ state }) {
      const remainingMs = state.data ? Date.parse(state.data.resetsAt) - Date.now() : 0;
      return remainingMs > 0 ? remainingMs + RESET_MARGIN_MS : OVERDUE_REFETCH_INTERVAL_MS;
    },
  }).data;
}
