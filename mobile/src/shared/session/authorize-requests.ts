import { getErrorCode } from '@pinecap/mobile/shared/api';
import type { AxiosError, AxiosInstance } from 'axios';
import type { SessionStore } from './session-store';

/** Adds the session's token to each request and records a refusal. Returns a cleanup function. */
export function authorizeRequests(api: AxiosInstance, session: SessionStore): () => void {
  function getAuthorization(): string | undefined {
    const { credentials } = session.getState();
    return credentials ? `Bearer ${credentials.token}` : undefined;
  }

  const requestInterceptor = api.interceptors.request.use((config) => {
    config.headers.Authorization ??= getAuthorization();
    return config;
  });
  const responseInterceptor = api.interceptors.response.use(undefined, (error: AxiosError) => {
    const sentAuthorization = error.config?.headers.Authorization;
    if (getErrorCode(error) === 'unauthorized' && sentAuthorization === getAuthorization()) {
      session.setState({ isTokenRefused: true });
    }
    throw error;
  });

  return () => {
    api.interceptors.request.eject(requestInterceptor);
    api.interceptors.response.eject(responseInterceptor);
  };
}
