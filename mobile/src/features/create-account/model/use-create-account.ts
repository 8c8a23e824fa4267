import type { Credentials } from '@pinecap/contracts/accounts';
import { isTransientError, useIsOnline } from '@pinecap/mobile/shared/api';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useSession } from '@pinecap/mobile/shared/session';
import { useMutation, useQuery } from '@tanstack/react-query';

const PING_INTERVAL_MS = 3000;

/** Creates the account. After a refusal or a timeout, it pings until the server answers again. */
export function useCreateAccount() {
  const { api } = useServices();
  const { signIn } = useSession();
  const isOnline = useIsOnline();

  const creation = useMutation({
    mutationFn: async (name: string) =>
      signIn((await api.post<Credentials>('/accounts', { name })).data),
  });
  const hasTransientError = isTransientError(creation.error);
  const ping = useQuery({
    queryKey: ['ping', creation.submittedAt],
    queryFn: async ({ signal }) => (await api.get('/ping', { signal })).status,
    enabled: hasTransientError,
    retry: true,
    retryDelay: PING_INTERVAL_MS,
  });

  return {
    createAccount: creation.mutate,
    isPending: creation.isPending,
    error: creation.error,
    isServerReachable: isOnline && (!hasTransientError || ping.isSuccess),
  };
}
