import type { AdPlacement, AdReportReason } from '@pinecap/contracts/ads';
import type { Generated } from 'kysely';

export interface AdsTables {
  ads: {
    id: string;
    placement: AdPlacement;
    advertiser: string;
    headline: string;
    linkUrl: string;
    /** The driver returns a bigint as a string. */
    viewCount: Generated<string>;
    tapCount: Generated<string>;
    createdAt: Date;
  };
  adReports: { accountId: string; adId: string; reason: AdReportReason; createdAt: Date };
}
