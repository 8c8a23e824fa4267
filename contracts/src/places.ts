import { z } from 'zod';
import { createPageSchema, pageNearPointQuerySchema, pointSchema } from './common.ts';

export const MAX_PLACE_QUERY_LENGTH = 200;

const placeKindSchema = z.enum([
  'city',
  'town',
  'village',
  'hamlet',
  'district',
  'mountain',
  'pass',
  'valley',
  'forest',
  'park',
  'lake',
  'spring',
]);
export type PlaceKind = z.infer<typeof placeKindSchema>;

const placeSchema = pointSchema.extend({
  name: z.string(),
  kind: placeKindSchema,
  region: z.string().nullable(),
  country: z.string().nullable(),
  elevationMeters: z.number().nullable().describe('Set for mountains and passes'),
});
export type Place = z.infer<typeof placeSchema>;

export const placePageSchema = createPageSchema(placeSchema);

export const placesQuerySchema = pageNearPointQuerySchema.safeExtend({
  query: z.string().max(MAX_PLACE_QUERY_LENGTH),
});
export type PlacesQuery = z.infer<typeof placesQuerySchema>;
