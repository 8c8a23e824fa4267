import type { AdPlacement } from '@pinecap/contracts/ads';
import type { AdProvider, LoadedAd } from '@pinecap/mobile/shared/platform';

const LOAD_TIMEOUT_MS = 3000;

/** Resolves to null when there is no creative, or when it fails or does not load in time. */
export async function loadAdWithTimeout(
  provider: Pick<AdProvider, 'loadAd'>,
  placement: AdPlacement,
): Promise<LoadedAd | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), LOAD_TIMEOUT_MS);
  const loading = provider.loadAd(placement, controller.signal).catch(() => null);
  const timeout = new Promise<null>((resolve) =>
    controller.signal.addEventListener('abort', () => resolve(null)),
  );
  const ad = await Promise.race([loading, timeout]);
  clearTimeout(timer);
  if (!ad) void loading.then((lateAd) => lateAd?.release());
  return ad;
}
