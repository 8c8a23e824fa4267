import type { Account, UpdateAccountRequest } from '@pinecap/contracts/accounts';
import { persistedQueryOptions } from '@pinecap/mobile/shared/api';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useCredentials } from '@pinecap/mobile/shared/session';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

const ACCOUNT_QUERY_KEY = ['account'];

/** Returns the last known state of the signed-in account, also offline. */
export function useAccount(): Account {
  const { api } = useServices();
  const { account } = useCredentials();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: async ({ signal }) => (await api.get<Account>('/accounts/me', { signal })).data,
    initialData: account,
    initialDataUpdatedAt: 0,
  }).data;
}

/** Returns a function that caches an account from a response, ahead of any older request. */
export function useSetAccount() {
  const queryClient = useQueryClient();
  return useCallback(
    async (account: Account) => {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    },
    [queryClient],
  );
}

export function useUpdateAccount() {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (changes: UpdateAccountRequest) =>
      (await api.patch<Account>('/accounts/me', changes)).data,
    onSuccess: useSetAccount(),
  });
}
