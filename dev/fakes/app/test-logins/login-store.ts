import type { Credentials } from '@pinecap/contracts/accounts';
import type { AppServices } from '@pinecap/mobile/shared/platform';
import { loadSession } from '@pinecap/mobile/shared/session';

const OWN_LOGIN_KEY = 'dev.ownLogin';

export interface Logins {
  testLogins: Credentials[];
  /** The account that the developer created most recently. */
  ownLogin: Credentials | null;
  currentToken: string | undefined;
}

/** Also remembers the current account when it is no test login, so that it can be restored. */
export async function loadLogins({ api, secureStorage }: AppServices): Promise<Logins> {
  const { data: testLogins } = await api.get<Credentials[]>('/dev/test-logins');
  const { credentials } = (await loadSession(secureStorage)).getState();
  if (credentials && !testLogins.some(({ token }) => token === credentials.token))
    await secureStorage.setItem(OWN_LOGIN_KEY, JSON.stringify(credentials));
  const ownLogin = JSON.parse((await secureStorage.getItem(OWN_LOGIN_KEY)) ?? 'null');
  return { testLogins, ownLogin, currentToken: credentials?.token };
}

/** Sets the account of the next app start. Null leads to onboarding. */
export async function storeLogin({ secureStorage }: AppServices, login: Credentials | null) {
  const { signIn, signOut } = (await loadSession(secureStorage)).getState();
  await (login ? signIn(login) : signOut());
}
