import { z } from 'zod';
import { createPageSchema, pageQuerySchema, pointQuerySchema, pointSchema } from './common.ts';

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

export const placesQuerySchema = pageQuerySchema
  .extend({
    query: z.string().max(MAX_PLACE_QUERY_LENGTH),
    ...pointQuerySchema.partial().shape,
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lat'],
    error: 'lat and lon must be given together',
  });
export type PlacesQuery = z.infer<typeof placesQuerySchema>;
