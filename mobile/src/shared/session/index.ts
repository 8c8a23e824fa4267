export { loadSession, saveCredentials } from './session-store';
export {
  CredentialsContext,
  SessionProvider,
  useAccountStorage,
  useCredentials,
  useSession,
} from './SessionProvider';
