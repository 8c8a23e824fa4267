import type { Point } from '@pinecap/contracts/common';
import type { PermissionStatus } from './permission';

export interface PositionFix {
  point: Point;
  accuracyMeters: number;
  /** When the position was measured. The first fix of a watch can be a cached one. */
  timestampMs: number;
}

export interface CompassHeading {
  /** Clockwise from true north, and not normalized: -3 and 361 are valid. */
  degrees: number;
  needsCalibration: boolean;
}

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  /** Does not prompt once any location is allowed, precise or not. */
  requestPermission(): Promise<PermissionStatus>;
  /** True when the user allows only a position that is kilometres off. */
  isPermissionApproximate(): Promise<boolean>;
  /** Returns the system's cached fix, of any age, without starting the GPS. */
  getLastKnownFix(): Promise<PositionFix | null>;
  /** `onUnavailable` reports that location is switched off. Returns `unsubscribe`. */
  watchPosition(onFix: (fix: PositionFix) => void, onUnavailable: () => void): () => void;
  /** Reports null without a compass, and while true north is unknown. Returns `unsubscribe`. */
  watchHeading(onHeading: (heading: CompassHeading | null) => void): () => void;
}
