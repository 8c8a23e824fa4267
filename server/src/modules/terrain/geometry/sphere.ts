import type { Point } from '@pinecap/contracts/common';
import type { Bounds } from '@pinecap/contracts/terrain';

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_FOOT = 0.3048;
export const EARTH_RADIUS_METERS = 6_371_008;
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Moves `point` on its tangent plane, which is accurate enough for tens of kilometres. */
export function offsetPoint({ lat, lon }: Point, eastMeters: number, northMeters: number): Point {
  return {
    lat: lat + northMeters / METERS_PER_DEGREE,
    lon: lon + eastMeters / getMetersPerLongitudeDegree(lat),
  };
}

export function getSurroundingBounds(point: Point, radiusMeters: number): Bounds {
  const southWest = offsetPoint(point, -radiusMeters, -radiusMeters);
  const northEast = offsetPoint(point, radiusMeters, radiusMeters);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}
