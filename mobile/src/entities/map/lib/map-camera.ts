import type { Point } from '@pinecap/contracts/common';
import type { MapCamera } from '@pinecap/mobile/shared/platform';

/** Shows one point with the paths around it. */
export const POINT_ZOOM = 15;
/** The width of the world at zoom 0, in screen points. */
export const WORLD_SIZE = 256;
const MAX_MERCATOR_LATITUDE = 85;

export function createFlatCamera(center: Point, zoom: number): MapCamera {
  return { center: { lat: center.lat, lon: center.lon }, zoom, heading: 0, pitch: 0 };
}

/** Returns Web Mercator's y, on the scale on which x is the longitude. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return (Math.asinh(Math.tan((clampedLat * Math.PI) / 180)) * 180) / Math.PI;
}

export function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((y * Math.PI) / 180)) * 180) / Math.PI;
}

export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** Returns the closest north-up camera that shows `points` in `size`, also across the antimeridian. */
export function fitCamera(
  points: Point[],
  size: { width: number; height: number },
  maxZoom: number,
): MapCamera {
  const originLon = points[0]?.lon ?? 0;
  const xRange = getRange(points.map(({ lon }) => originLon + wrapLongitude(lon - originLon)));
  const yRange = getRange(points.map(({ lat }) => projectLatitude(lat)));
  const pointsPerDegree = Math.min(size.width / xRange.length, size.height / yRange.length);
  const zoom = Math.log2((pointsPerDegree * 360) / WORLD_SIZE);
  return createFlatCamera(
    { lat: unprojectLatitude(yRange.center), lon: wrapLongitude(xRange.center) },
    Math.max(0, Math.min(zoom, maxZoom)),
  );
}

function getRange(values: number[]) {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { center: (min + max) / 2, length: max - min };
}
