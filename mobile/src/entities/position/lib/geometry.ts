import type { Point } from '@pinecap/contracts/common';
import { i18n } from '@pinecap/mobile/shared/i18n';
import { getDistance, getGreatCircleBearing } from 'geolib';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
/** About one metre. */
const COORDINATE_FRACTION_DIGITS = 5;

export function getDistanceMeters(from: Point, to: Point): number {
  return getDistance(from, to);
}

/** Returns the initial great-circle bearing, clockwise from true north. */
export function getBearingDegrees(from: Point, to: Point): number {
  return getGreatCircleBearing(from, to);
}

function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest rotation between two directions, from -180 (left) to 180 (right). */
export function getSignedAngle(fromDegrees: number, toDegrees: number): number {
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}

/** Returns the abbreviation of the nearest of eight compass points, such as "NE". */
export function getCompassPoint(degrees: number): string {
  const compassPoint = COMPASS_POINTS[Math.round(normalizeDegrees(degrees) / 45)] ?? 'N';
  return i18n.t(`map:compassPoints.${compassPoint}`);
}

/** Returns a text such as "40° NE". */
export function formatBearing(degrees: number): string {
  return `${normalizeDegrees(Math.round(degrees))}° ${getCompassPoint(degrees)}`;
}

/** Returns "lat, lon" with decimal points in every locale, which any map app can parse. */
export function formatCoordinates({ lat, lon }: Point): string {
  return [lat, lon].map((degrees) => degrees.toFixed(COORDINATE_FRACTION_DIGITS)).join(', ');
}
