import { useServices } from '@pinecap/mobile/shared/platform';
import { useCallback } from 'react';
import { type AdOutcome, presentAd } from './full-screen-ad';
import { loadAdWithTimeout } from './load-ad';

/**
 * Returns a function that plays the video ad over the whole app, for free and Pro users alike.
 * Its promise never rejects. The video pauses while the app is in the background, and is not shown
 * when `signal` aborts while it loads.
 */
export function usePlayVideoAd() {
  const { ads } = useServices();
  return useCallback(
    async (signal?: AbortSignal): Promise<AdOutcome> => {
      const ad = await loadAdWithTimeout(ads, 'video');
      if (ad && !signal?.aborted) return presentAd(ad);
      ad?.release();
      return 'failed';
    },
    [ads],
  );
}
