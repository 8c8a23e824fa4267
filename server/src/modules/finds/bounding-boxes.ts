import type { Point } from '@pinecap/contracts/common';

export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the box around a circle on the sphere, or two boxes when it crosses the antimeridian. */
export function getBoundingBoxes({ lat, lon }: Point, radiusRadians: number): BoundingBox[] {
  const south = lat - radiusRadians / RADIANS_PER_DEGREE;
  const north = lat + radiusRadians / RADIANS_PER_DEGREE;
  const createBox = (west: number, east: number) => ({ south, north, west, east });
  const containsPole = south <= -90 || north >= 90;
  if (containsPole) return [createBox(-180, 180)];

  const halfWidthSine = Math.sin(radiusRadians) / Math.cos(lat * RADIANS_PER_DEGREE);
  const halfWidth = Math.asin(Math.min(1, halfWidthSine)) / RADIANS_PER_DEGREE;
  const west = lon - halfWidth;
  const east = lon + halfWidth;
  if (west <= -180) return [createBox(-180, east), createBox(west + 360, 180)];
  if (east >= 180) return [createBox(west, 180), createBox(-180, east - 360)];
  return [createBox(west, east)];
}
