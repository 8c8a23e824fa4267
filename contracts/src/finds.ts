import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  pointQuerySchema,
  timestampSchema,
} from './common.ts';

export const NEARBY_RADIUS_METERS = 25_000;
export const MAX_SPECIES_LENGTH = 100;

export const VISIBILITIES = ['private', 'friends', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const saveFindSchema = z.object({
  photoId: idSchema.describe('A photo that the caller uploaded or had analysed'),
  species: createTextSchema(1, MAX_SPECIES_LENGTH),
  lat: latitudeSchema,
  lon: longitudeSchema,
  visibility: z.enum(VISIBILITIES).default('private'),
});
export type SaveFindRequest = z.infer<typeof saveFindSchema>;

export const findSchema = z.object({
  id: idSchema,
  userId: idSchema,
  userName: z.string(),
  photoId: idSchema,
  photoUrl: z.string().describe('A path on this server'),
  thumbnailUrl: z.string(),
  species: z.string().describe('Free text from the poster, not an identification'),
  lat: z.number(),
  lon: z.number(),
  visibility: z.enum(VISIBILITIES),
  createdAt: timestampSchema,
});
export type Find = z.infer<typeof findSchema>;

export const findPhotoParamsSchema = z.object({ id: idSchema, photoId: idSchema });

export const nearbyQuerySchema = pageQuerySchema.extend(pointQuerySchema.shape);
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;

export const CONTENT_TYPES = ['find', 'spot'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export const REPORT_REASONS = ['dangerous', 'offensive', 'spam', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const createReportSchema = z.object({
  contentType: z.enum(CONTENT_TYPES),
  contentId: idSchema,
  reason: z.enum(REPORT_REASONS),
});
export type CreateReportRequest = z.infer<typeof createReportSchema>;
