import type { Point } from '@pinecap/contracts/common';
import {
  getBearingDegrees,
  getDistanceMeters,
  getSignedAngle,
  MAX_ACCEPTABLE_ACCURACY_METERS,
} from '@pinecap/mobile/entities/position';
import type { PositionFix } from '@pinecap/mobile/shared/platform';

const MIN_ARRIVAL_RADIUS_METERS = 10;
const MAX_CURRENT_FIX_AGE_MS = 30_000;
/** Clockwise, 45° apart. */
const RELATIVE_DIRECTIONS = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const;

export interface Guidance {
  /** `uncertain`: the target lies within the error radius of a weak fix. */
  status: 'approaching' | 'arrived' | 'uncertain' | 'stale';
  distanceMeters: number;
  bearingDegrees: number;
  isFixWeak: boolean;
}

export function computeGuidance(fix: PositionFix, target: Point, nowMs: number): Guidance {
  const distanceMeters = getDistanceMeters(fix.point, target);
  const isFixWeak = fix.accuracyMeters > MAX_ACCEPTABLE_ACCURACY_METERS;

  function getStatus(): Guidance['status'] {
    if (nowMs - fix.timestampMs > MAX_CURRENT_FIX_AGE_MS) return 'stale';
    if (distanceMeters > Math.max(fix.accuracyMeters, MIN_ARRIVAL_RADIUS_METERS))
      return 'approaching';
    return isFixWeak ? 'uncertain' : 'arrived';
  }

  const bearingDegrees = getBearingDegrees(fix.point, target);
  return { status: getStatus(), distanceMeters, bearingDegrees, isFixWeak };
}

/** Names `needleDegrees`, the angle from the top of the phone to the target. */
export function getRelativeDirection(needleDegrees: number) {
  return RELATIVE_DIRECTIONS.at(Math.round(getSignedAngle(0, needleDegrees) / 45)) ?? 'ahead';
}
