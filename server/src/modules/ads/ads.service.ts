import type { AdEventType, AdPlacement, AdReportReason, NextAd } from '@pinecap/contracts/ads';
import { LRUCache } from 'lru-cache';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { requireFound } from '../../lib/api-error.ts';
import type { RateLimitRule } from '../../lib/rate-limiter.ts';
import { getContentType, getMediaKey, MAX_MEDIA_BYTES } from './ad-media.ts';
import * as repository from './ads.repository.ts';

/** Per account. */
const AD_EVENT_LIMIT: RateLimitRule = { name: 'ad event', maxCount: 300, windowSeconds: 3600 };

export class AdsService {
  /** A player requests one video in many ranges, and the media of an ad never changes. */
  private readonly mediaCache = new LRUCache<string, Buffer>({
    maxSize: 4 * MAX_MEDIA_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: (key) => this.dependencies.photoStore.getObject(key),
  });

  constructor(private readonly dependencies: CoreDependencies) {}

  async getNextAd(accountId: string, placement: AdPlacement): Promise<NextAd> {
    const { database } = this.dependencies;
    const ad = await repository.findRandomUnreportedAd(database, accountId, placement);
    return { ad: ad ? { ...ad, mediaUrl: `/ads/${ad.id}/media` } : null };
  }

  async getMedia(adId: string): Promise<{ contentType: string; bytes: Buffer }> {
    const ad = requireFound(await repository.findAd(this.dependencies.database, adId), 'ad');
    const bytes = requireFound(await this.mediaCache.fetch(getMediaKey(adId)), 'ad media');
    return { contentType: getContentType(ad.placement), bytes };
  }

  /** Only a total per ad is stored. `accountId` serves the rate limit alone. */
  async recordEvent(accountId: string, adId: string, eventType: AdEventType): Promise<void> {
    const { database, rateLimiter } = this.dependencies;
    await rateLimiter.consume(AD_EVENT_LIMIT, accountId);
    requireFound(await repository.incrementCounter(database, adId, eventType), 'ad');
  }

  async reportAd(accountId: string, adId: string, reason: AdReportReason): Promise<void> {
    const { database, getTime } = this.dependencies;
    requireFound(await repository.findAd(database, adId), 'ad');
    await repository.saveReport(database, { accountId, adId, reason, createdAt: getTime() });
  }

  async exportAccountData(accountId: string) {
    return {
      adReports: await repository.listAccountReports(this.dependencies.database, accountId),
    };
  }
}
