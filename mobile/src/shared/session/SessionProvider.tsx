import type { Credentials } from '@pinecap/contracts/accounts';
import { useRequiredContext } from '@pinecap/mobile/shared/lib';
import { useServices } from '@pinecap/mobile/shared/platform';
import { createAccountStorage, type ScopedStorage } from '@pinecap/mobile/shared/storage';
import { createContext, type ReactNode, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { authorizeRequests } from './authorize-requests';
import type { Session, SessionStore } from './session-store';

const SessionContext = createContext<SessionStore | null>(null);
export const CredentialsContext = createContext<Credentials | null>(null);

export function SessionProvider({
  session,
  children,
}: {
  session: SessionStore;
  children: ReactNode;
}) {
  const { api } = useServices();
  // A layout effect runs before the effects in which children send their first requests.
  useLayoutEffect(() => authorizeRequests(api, session), [api, session]);
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useStore(useRequiredContext(SessionContext, 'SessionContext'));
}

export function useCredentials(): Credentials {
  return useRequiredContext(CredentialsContext, 'CredentialsContext');
}

/** Returns the storage of the signed-in account. No other account can read it. */
export function useAccountStorage(): ScopedStorage {
  const { storage } = useServices();
  const accountId = useCredentials().account.id;
  return useMemo(() => createAccountStorage(storage, accountId), [storage, accountId]);
}
