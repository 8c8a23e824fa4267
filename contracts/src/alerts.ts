import { z } from 'zod';
import { type Point, timestampSchema } from './common.ts';

export const ALERT_THRESHOLDS = {
  rainDayCount: 10,
  minRecentRainMm: 30,
  frostCelsius: 0,
  minDaytimeCelsius: 10,
  maxDaytimeCelsius: 22,
  heavyRainMm: 20,
  minDaysBetweenAlerts: 3,
} as const;

/** The Android notification channel that the app creates and the server addresses. */
export const ALERT_CHANNEL_ID = 'alerts';

const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export const pushTokenSchema = z.object({
  platform: z.enum(PUSH_PLATFORMS),
  token: z
    .string()
    .regex(/^[\w:-]{16,1024}$/)
    .describe('The native APNs or FCM token of the device'),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

export const alertStatusSchema = z.object({
  platforms: z.array(z.enum(PUSH_PLATFORMS)).describe('Where this deployment can send alerts'),
  lastAlertAt: timestampSchema.nullable(),
});
export type AlertStatus = z.infer<typeof alertStatusSchema>;

const measuredConditionSchema = z.object({ value: z.number().nullable(), isMet: z.boolean() });

export const alertDecisionSchema = z.object({
  date: z.iso.date().describe('The local date on which the alert would be sent'),
  shouldAlert: z.boolean(),
  conditions: z.object({
    season: z.object({ value: z.enum(['north', 'south']), isMet: z.boolean() }),
    recentRainMm: measuredConditionSchema,
    tomorrowMinCelsius: measuredConditionSchema,
    tomorrowMaxCelsius: measuredConditionSchema,
    tomorrowRainMm: measuredConditionSchema,
    daysSinceLastAlert: measuredConditionSchema,
  }),
  rainDays: z.array(z.object({ date: z.iso.date(), rainMm: z.number().nullable() })),
});
export type AlertDecision = z.infer<typeof alertDecisionSchema>;

const CELLS_PER_DEGREE = 10;

function snapToCellCenter(degrees: number, maxDegrees: number): number {
  const lastCellIndex = maxDegrees * CELLS_PER_DEGREE - 1;
  const cellIndex = Math.min(Math.floor(degrees * CELLS_PER_DEGREE), lastCellIndex);
  return (cellIndex + 0.5) / CELLS_PER_DEGREE;
}

/** Returns the centre of the 0.1° grid cell of `point`: under 8 km away, in the same hemisphere. */
export function getCellCenter(point: Point): Point {
  return { lat: snapToCellCenter(point.lat, 90), lon: snapToCellCenter(point.lon, 180) };
}
