import { randomUUID } from 'node:crypto';
import { AD_PLACEMENTS } from '@pinecap/contracts/ads';
import { createTextSchema, idSchema } from '@pinecap/contracts/common';
import { z } from 'zod';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { OperatorError } from '../../lib/operator-error.ts';
import { getMediaKey, prepareMedia } from './ad-media.ts';
import * as repository from './ads.repository.ts';

const adFieldsSchema = z.object({
  placement: z.enum(AD_PLACEMENTS),
  advertiser: createTextSchema(1, 30),
  headline: createTextSchema(1, 40),
  linkUrl: z.url({ protocol: /^https$/, error: 'must be an https URL' }),
});
export type AdFields = z.infer<typeof adFieldsSchema>;

/** The operator's side of the ads. */
export class AdInventory {
  constructor(private readonly dependencies: CoreDependencies) {}

  /** Returns the id of the new ad. */
  async addAd(fields: AdFields, fileBytes: Buffer): Promise<string> {
    const { database, photoStore, getTime } = this.dependencies;
    const { data: ad, error } = adFieldsSchema.safeParse(fields);
    if (error) throw new OperatorError(z.prettifyError(error));
    const id = randomUUID();
    await photoStore.putObject(getMediaKey(id), await prepareMedia(ad.placement, fileBytes));
    await repository.insertAd(database, { ...ad, id, createdAt: getTime() });
    return id;
  }

  async listAds() {
    const { database } = this.dependencies;
    const reports = await repository.countReportsByReason(database);
    const ads = await repository.listAds(database);
    return ads.map((ad) => ({ ...ad, reports: reports.filter(({ adId }) => adId === ad.id) }));
  }

  async removeAd(adId: string): Promise<void> {
    const { database, photoStore } = this.dependencies;
    const ad = idSchema.safeParse(adId).success && (await repository.deleteAd(database, adId));
    if (!ad) throw new OperatorError(`no ad has the id ${adId}; list-ads prints the ids`);
    await photoStore.deleteObject(getMediaKey(ad.id));
  }
}
