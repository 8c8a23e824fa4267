import type { NetworkMonitor } from '@pinecap/mobile/shared/platform';
import { AxiosError, type AxiosInstance } from 'axios';

/** Reports a connection state, and makes the requests of `api` fail to match it. */
export class FakeNetwork implements NetworkMonitor {
  /** Requests fail although the phone reports a connection. */
  isDroppingRequests = false;
  /** Requests reach the server, but their responses are lost. */
  isDroppingResponses = false;
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(api: AxiosInstance) {
    api.interceptors.request.use((config) => {
      if (!this.isOnline || this.isDroppingRequests)
        throw new AxiosError('request dropped', AxiosError.ERR_NETWORK, config);
      return config;
    });
    api.interceptors.response.use((response) => {
      if (this.isDroppingResponses)
        throw new AxiosError('response dropped', AxiosError.ERR_NETWORK, response.config);
      return response;
    });
  }

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}
