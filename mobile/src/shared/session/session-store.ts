import type { Credentials } from '@pinecap/contracts/accounts';
import type { SecureStorage } from '@pinecap/mobile/shared/platform';
import { createStore, type StoreApi } from 'zustand';

const CREDENTIALS_KEY = 'credentials.v1';

export interface Session {
  /** The token, and the account as it was when the token was issued. */
  credentials: Credentials | null;
  /** True once the server has answered 401 to the current token. */
  isTokenRefused: boolean;
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: () => Promise<void>;
}

export type SessionStore = StoreApi<Session>;

export function saveCredentials(
  secureStorage: SecureStorage,
  credentials: Credentials,
): Promise<void> {
  return secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export async function loadSession(secureStorage: SecureStorage): Promise<SessionStore> {
  const json = await secureStorage.getItem(CREDENTIALS_KEY);
  return createStore<Session>((setState) => ({
    credentials: json === null ? null : (JSON.parse(json) as Credentials),
    isTokenRefused: false,
    async signIn(credentials) {
      await saveCredentials(secureStorage, credentials);
      setState({ credentials, isTokenRefused: false });
    },
    async signOut() {
      await secureStorage.removeItem(CREDENTIALS_KEY);
      setState({ credentials: null, isTokenRefused: false });
    },
  }));
}
