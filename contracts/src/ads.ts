import { z } from 'zod';
import { idSchema } from './common.ts';

export const AD_PLACEMENTS = ['banner', 'video', 'app_open'] as const;
export type AdPlacement = (typeof AD_PLACEMENTS)[number];

export const AD_REPORT_REASONS = ['offensive', 'misleading', 'dangerous', 'other'] as const;
export type AdReportReason = (typeof AD_REPORT_REASONS)[number];

export const adQuerySchema = z.object({ placement: z.enum(AD_PLACEMENTS) });

const adSchema = z.object({
  id: idSchema,
  placement: z.enum(AD_PLACEMENTS),
  advertiser: z.string(),
  headline: z.string(),
  linkUrl: z.string(),
  mediaUrl: z.string().describe('A public path on this server'),
});
export type Ad = z.infer<typeof adSchema>;

export const nextAdSchema = z.object({ ad: adSchema.nullable() });
export type NextAd = z.infer<typeof nextAdSchema>;

export const adEventSchema = z.object({ type: z.enum(['view', 'tap']) });
export type AdEventType = z.infer<typeof adEventSchema>['type'];

export const adReportSchema = z.object({ reason: z.enum(AD_REPORT_REASONS) });
