export interface NetworkMonitor {
  /** Reports whether our server is reachable, at once and on each change. Returns `unsubscribe`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
