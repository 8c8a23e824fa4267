import type { Ad, AdEventType, AdPlacement, AdReportReason } from '@pinecap/contracts/ads';
import type { ComponentType } from 'react';

/** An image ignores these props. */
export interface AdMediaProps {
  isPaused?: boolean;
  hasSound?: boolean;
  onProgress?: (remainingSeconds: number) => void;
  onEnd?: () => void;
  onError?: () => void;
}

/** An ad whose image or video can be shown at once. */
export interface LoadedAd extends Omit<Ad, 'mediaUrl'> {
  /** Fills its parent. */
  Media: ComponentType<AdMediaProps>;
  /** Frees the media. `Media` must be unmounted first. */
  release(): void;
}

export interface AdProvider {
  /** Resolves to null when `placement` has no creative. Rejects on a failure or an abort. */
  loadAd(placement: AdPlacement, signal: AbortSignal): Promise<LoadedAd | null>;
  recordEvent(adId: string, type: AdEventType): Promise<void>;
  /** The reported ad is not served to this account again. */
  reportAd(adId: string, reason: AdReportReason): Promise<void>;
}
