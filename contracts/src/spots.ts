import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './common.ts';

export const MAX_SPOT_NAME_LENGTH = 60;
export const MAX_SPOT_NOTE_LENGTH = 500;
export const MAX_SPOTS_PER_ACCOUNT = 20_000;

const spotSourceSchema = z.enum(['gps', 'map']);

export const spotSchema = z.object({
  id: idSchema,
  name: z.string(),
  note: z.string(),
  lat: z.number(),
  lon: z.number(),
  source: spotSourceSchema,
  sharedFriends: z.boolean(),
  onWall: z.boolean(),
  revision: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Spot = z.infer<typeof spotSchema>;

export const spotTextSchema = z.object({
  name: createTextSchema(1, MAX_SPOT_NAME_LENGTH),
  note: createTextSchema(0, MAX_SPOT_NOTE_LENGTH),
});
export type SpotText = z.infer<typeof spotTextSchema>;

const sharingFlagSchema = z
  .boolean()
  .optional()
  .describe('When omitted, false for a new spot and unchanged for a stored one');

export const saveSpotSchema = spotTextSchema.extend({
  note: spotTextSchema.shape.note.default(''),
  lat: latitudeSchema,
  lon: longitudeSchema,
  source: spotSourceSchema,
  sharedFriends: sharingFlagSchema,
  onWall: sharingFlagSchema,
  revision: z
    .int()
    .positive()
    .optional()
    .describe('When present, the request is ignored unless it exceeds the stored revision'),
  createdAt: timestampSchema
    .refine((timestamp) => Date.parse(timestamp) >= 0, 'must not be before 1970')
    .optional()
    .describe('Applies to a new spot only. A future time is replaced with the current time'),
});
export type SaveSpotRequest = z.infer<typeof saveSpotSchema>;
