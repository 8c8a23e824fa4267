export type UnitSystem = 'metric' | 'imperial';

export interface DeviceLocale {
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  timeZone: string | null;
  unitSystem: UnitSystem;
}

/** The operating system's settings, share sheet, clipboard and links. */
export interface SystemService {
  getLocale(): DeviceLocale;
  shareText(message: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Reports the link that launched the app, and each later one. Returns `unsubscribe`. */
  subscribeToLinks(listener: (url: string) => void): () => void;
}
