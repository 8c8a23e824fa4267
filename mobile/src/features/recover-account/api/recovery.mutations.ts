import type { Credentials } from '@pinecap/contracts/accounts';
import type { RecoveryCodeResponse } from '@pinecap/contracts/recovery';
import { useAccount, useSetAccount } from '@pinecap/mobile/entities/account';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useSession } from '@pinecap/mobile/shared/session';
import { useMutation } from '@tanstack/react-query';

export function useCreateRecoveryCode() {
  const { api } = useServices();
  const account = useAccount();
  const setAccount = useSetAccount();
  return useMutation({
    mutationFn: async () =>
      (await api.post<RecoveryCodeResponse>('/accounts/me/recovery-code')).data.recoveryCode,
    onSuccess: () => setAccount({ ...account, hasRecoveryCode: true }),
  });
}

export function useRecoverAccount() {
  const { api } = useServices();
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async (recoveryCode: string) =>
      signIn((await api.post<Credentials>('/accounts/recovery', { recoveryCode })).data),
  });
}
