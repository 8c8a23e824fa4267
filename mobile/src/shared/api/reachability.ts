import type { AxiosInstance } from 'axios';

const PING_INTERVAL_MS = 60_000;
const RETRY_INTERVAL_MS = 3000;
const MIN_OFFLINE_FAILURE_COUNT = 2;

/** Pings the server until the returned function is called. One lost ping is not reported. */
export function watchReachability(
  api: AxiosInstance,
  listener: (isReachable: boolean) => void,
): () => void {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function pingServer() {
    const response = await api.get('/ping', { signal: controller.signal }).catch(() => null);
    if (controller.signal.aborted) return;
    // A captive portal answers 200.
    const isReachable = response?.status === 204;
    failureCount = isReachable ? 0 : failureCount + 1;
    timer = setTimeout(pingServer, isReachable ? PING_INTERVAL_MS : RETRY_INTERVAL_MS);
    if (isReachable || failureCount >= MIN_OFFLINE_FAILURE_COUNT) listener(isReachable);
  }

  void pingServer();
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}
