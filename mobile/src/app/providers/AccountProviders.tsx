import type { Credentials } from '@pinecap/contracts/accounts';
import { SpotsProvider } from '@pinecap/mobile/entities/spot';
import { loadQueryClient } from '@pinecap/mobile/shared/api';
import { useLoadedValue } from '@pinecap/mobile/shared/lib';
import { useServices } from '@pinecap/mobile/shared/platform';
import { CredentialsContext } from '@pinecap/mobile/shared/session';
import {
  AccountPreferencesContext,
  createAccountStorage,
  loadPreferences,
  type ScopedStorage,
} from '@pinecap/mobile/shared/storage';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

async function loadAccountState(storage: ScopedStorage) {
  const [preferences, queryClient] = await Promise.all([
    loadPreferences(storage),
    loadQueryClient(storage),
  ]);
  return { preferences, queryClient };
}

/** Provides the cached data of one account. */
export function AccountProviders({
  credentials,
  children,
}: {
  credentials: Credentials;
  children: ReactNode;
}) {
  const { storage } = useServices();
  const state = useLoadedValue(() =>
    loadAccountState(createAccountStorage(storage, credentials.account.id)),
  );
  if (!state) return null;
  return (
    <CredentialsContext value={credentials}>
      <AccountPreferencesContext value={state.preferences}>
        <QueryClientProvider client={state.queryClient}>
          <SpotsProvider>{children}</SpotsProvider>
        </QueryClientProvider>
      </AccountPreferencesContext>
    </CredentialsContext>
  );
}
