import type { SubscriptionStatus } from '@pinecap/contracts/subscriptions';
import { persistedQueryOptions } from '@pinecap/mobile/shared/api';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useQuery } from '@tanstack/react-query';

export const SUBSCRIPTION_QUERY_KEY = ['subscription'];

export function useSubscriptionQuery() {
  const { api } = useServices();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await api.get<SubscriptionStatus>('/subscription', { signal })).data,
  });
}
