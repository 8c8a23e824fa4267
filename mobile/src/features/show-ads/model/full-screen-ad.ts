import type { LoadedAd } from '@pinecap/mobile/shared/platform';
import { create } from 'zustand';

/** `failed` also covers a missing creative and one that did not load in time. */
export type AdOutcome = 'completed' | 'closed_early' | 'failed';

export interface AdPresentation {
  ad: LoadedAd;
  finish: (outcome: AdOutcome) => void;
}

interface FullScreenAdState {
  presentation: AdPresentation | null;
  /** True from a launch that gets an app-open ad until that ad is requested. */
  isAppOpenAdDue: boolean;
}

export const useFullScreenAdStore = create<FullScreenAdState>(() => ({
  presentation: null,
  isAppOpenAdDue: false,
}));

/** Shows `ad` in `FullScreenAdHost`, unless another ad is showing, and resolves when it closes. */
export async function presentAd(ad: LoadedAd): Promise<AdOutcome> {
  if (useFullScreenAdStore.getState().presentation) {
    ad.release();
    return 'failed';
  }
  const outcome = await new Promise<AdOutcome>((finish) =>
    useFullScreenAdStore.setState({ presentation: { ad, finish } }),
  );
  useFullScreenAdStore.setState({ presentation: null });
  return outcome;
}
