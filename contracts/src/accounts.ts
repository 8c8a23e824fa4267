import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './common.ts';

export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 30;

export const FRIEND_CODE_LENGTH = 8;
/** Omits 0, O, 1, I and L, and the letters that resemble 2, 5, 6, 8 and V. */
export const CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';

const nameSchema = createTextSchema(MIN_NAME_LENGTH, MAX_NAME_LENGTH)
  .refine(
    (name) => !/[\p{Cc}\u202A-\u202E\u2066-\u2069]/u.test(name),
    'must not contain control characters',
  )
  .refine((name) => /[\p{L}\p{N}\p{S}]/u.test(name), 'must contain a letter, digit or symbol');

const timeZoneSchema = z.string().max(64).describe('IANA time zone name');

export const accountSchema = z.object({
  id: idSchema,
  name: z.string(),
  friendCode: z.string(),
  timeZone: z.string(),
  alertsOn: z.boolean(),
  lastLat: z.number().nullable(),
  lastLon: z.number().nullable(),
  isPro: z.boolean(),
  proUntil: timestampSchema.nullable(),
  trialUsed: z.boolean(),
  hasRecoveryCode: z.boolean(),
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const createAccountSchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema.optional(),
});
export type CreateAccountRequest = z.infer<typeof createAccountSchema>;

export const credentialsSchema = z.object({ token: z.string(), account: accountSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const updateAccountSchema = z
  .object({
    name: nameSchema,
    timeZone: timeZoneSchema,
    alertsOn: z.boolean(),
    lastLat: latitudeSchema.describe('Stored only while alertsOn is true, rounded to 0.01°'),
    lastLon: longitudeSchema,
  })
  .partial()
  .refine(({ lastLat, lastLon }) => (lastLat === undefined) === (lastLon === undefined), {
    path: ['lastLat'],
    error: 'must be sent together with lastLon',
  });
export type UpdateAccountRequest = z.infer<typeof updateAccountSchema>;

/** Rounds a latitude or longitude to 0.01°, about 1 km. */
export function roundAlertCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}
