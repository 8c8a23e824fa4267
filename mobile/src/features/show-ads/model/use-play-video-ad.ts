import { useServices } from '@pinecap/mobile/shared/platform';
import { useCallback } from 'react';
import { type AdOutcome, presentAd } from './full-screen-ad';
import { loadAdWithTimeout } from './load-ad';

/**
 * Returns a function that plays the video ad over the whole app, for free and Pro users alike.
 * Its promise never rejects. The video pauses while the app is in the background.
 */
export function usePlayVideoAd(): () => Promise<AdOutcome> {
  const { ads } = useServices();
  return useCallback(async () => {
    const ad = await loadAdWithTimeout(ads, 'video');
    return ad ? presentAd(ad) : 'failed';
  }, [ads]);
}
