import type { PositionFix } from '@pinecap/mobile/shared/platform';
import { getDistanceMeters } from '../lib/geometry';

/** A fix with a larger error radius gets a warning. */
export const MAX_ACCEPTABLE_ACCURACY_METERS = 30;
export const FIX_TIMEOUT_MS = 20_000;
const MAX_FRESH_FIX_AGE_MS = 10_000;

export function isFixFresh(fix: PositionFix): boolean {
  return Date.now() - fix.timestampMs <= MAX_FRESH_FIX_AGE_MS;
}

/**
 * Prefers the more accurate fix. An acceptable fix is only refined within its error radius, so the
 * position does not follow a user who walks on while typing.
 */
export function selectBetterFix(current: PositionFix | null, next: PositionFix): PositionFix {
  if (!current) return next;
  if (next.accuracyMeters >= current.accuracyMeters) return current;
  if (current.accuracyMeters > MAX_ACCEPTABLE_ACCURACY_METERS) return next;
  const offsetMeters = getDistanceMeters(current.point, next.point);
  return offsetMeters <= current.accuracyMeters + next.accuracyMeters ? next : current;
}
