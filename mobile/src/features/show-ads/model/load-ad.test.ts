import type { AdProvider, LoadedAd } from '@pinecap/mobile/shared/platform';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { loadAdWithTimeout } from './load-ad';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createAd(): LoadedAd {
  const texts = { advertiser: 'Osier', headline: 'Baskets', linkUrl: 'https://baskets.example/' };
  return { id: 'ad', placement: 'video', ...texts, Media: () => null, release: vi.fn() };
}

async function loadAfterDelay(ad: LoadedAd, delayMs: number) {
  const loadAd: AdProvider['loadAd'] = () =>
    new Promise((resolve) => setTimeout(() => resolve(ad), delayMs));
  const loading = loadAdWithTimeout({ loadAd }, 'video');
  await vi.runAllTimersAsync();
  return loading;
}

it('returns an ad that loads within 3 seconds', async () => {
  const ad = createAd();

  expect(await loadAfterDelay(ad, 2999)).toBe(ad);
  expect(ad.release).not.toHaveBeenCalled();
});

it('releases an ad that loads after 3 seconds', async () => {
  const ad = createAd();

  expect(await loadAfterDelay(ad, 3001)).toBeNull();
  expect(ad.release).toHaveBeenCalled();
});

it('returns null when loading fails', async () => {
  const loadAd = () => Promise.reject(new Error('network error'));

  expect(await loadAdWithTimeout({ loadAd }, 'video')).toBeNull();
});
