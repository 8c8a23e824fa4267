import {
  AD_PLACEMENTS,
  type AdEventType,
  type AdPlacement,
  type AdReportReason,
} from '@pinecap/contracts/ads';
import type { AdMediaProps, AdProvider, LoadedAd } from '@pinecap/mobile/shared/platform';
import { createStore } from 'zustand';
import { FakeVideo, type ForcedEnd } from './FakeVideo';
import { SAMPLE_ADS } from './sample-ads';

interface FakeAdOptions {
  /** The placements that have a creative. */
  placements?: readonly AdPlacement[];
  /** With `Infinity`, the video plays until `finishVideo`, `failVideo` or its close button. */
  videoDurationMs?: number;
}

export const PREVIEW_AD_OPTIONS: FakeAdOptions = {
  placements: AD_PLACEMENTS,
  videoDurationMs: 4000,
};

/** By default there is only a video, and it ends at once. An ad's id is its placement. */
export class FakeAdProvider implements AdProvider {
  placements: readonly AdPlacement[];
  videoDurationMs: number;
  loadBehavior: 'succeed' | 'fail' | 'hang' = 'succeed';
  readonly requestedPlacements: AdPlacement[] = [];
  readonly events: { adId: string; type: AdEventType }[] = [];
  readonly reports: { adId: string; reason: AdReportReason }[] = [];
  private readonly forcedEnd = createStore<ForcedEnd>(() => null);

  constructor({ placements = ['video'], videoDurationMs = 0 }: FakeAdOptions = {}) {
    this.placements = placements;
    this.videoDurationMs = videoDurationMs;
  }

  async loadAd(placement: AdPlacement): Promise<LoadedAd | null> {
    this.requestedPlacements.push(placement);
    if (this.loadBehavior === 'fail') throw new Error(`${placement} ad failed to load`);
    if (this.loadBehavior === 'hang') return new Promise(() => {});
    const isReported = this.reports.some(({ adId }) => adId === placement);
    if (isReported || !this.placements.includes(placement)) return null;

    const { Artwork, ...texts } = SAMPLE_ADS[placement];
    const ad = { id: placement, placement, ...texts, Media: Artwork, release() {} };
    if (placement !== 'video') return ad;
    const { videoDurationMs, forcedEnd } = this;
    forcedEnd.setState(null);
    const Media = (props: AdMediaProps) => (
      <FakeVideo durationMs={videoDurationMs} forcedEnd={forcedEnd} {...props}>
        <Artwork />
      </FakeVideo>
    );
    return { ...ad, Media };
  }

  async recordEvent(adId: string, type: AdEventType) {
    this.events.push({ adId, type });
  }

  async reportAd(adId: string, reason: AdReportReason) {
    this.reports.push({ adId, reason });
  }

  countViews(placement: AdPlacement): number {
    return this.events.filter(({ adId, type }) => adId === placement && type === 'view').length;
  }

  finishVideo(): void {
    this.forcedEnd.setState('end');
  }

  failVideo(): void {
    this.forcedEnd.setState('error');
  }
}
