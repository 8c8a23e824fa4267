import type { Point } from '@pinecap/contracts/common';
import { isPointInPolygon } from 'geolib';
import { getExtent } from '../geometry/mercator.ts';

/** Longitude and latitude, clockwise. Includes Iceland, Cyprus, the Azores and the Canaries. */
// prettier-ignore
const EUROPE_OUTLINE: [number, number][] = [
  // The Atlantic and the Arctic
  [-32, 36], [-32, 41], [-26, 66.5], [-12, 72], [5, 81.5], [66, 82], [69.5, 76.5],
  // The Urals and the Caucasus
  [66, 68], [59.5, 64], [59.5, 55], [58.5, 51], [51.5, 51.2], [51.8, 47], [49.5, 41], [40, 43.4],
  // The Bosphorus and the Aegean
  [29.1, 41.3], [29, 40.9], [26.2, 40], [26, 39.45], [26.7, 39.3], [26.2, 38.3], [27.1, 37.8],
  [27.35, 36.6], [28.4, 36.55], [29, 35.9], [34.9, 35.9], [34.5, 34.3],
  // The Mediterranean and the coast of Morocco
  [12, 34.7], [11.5, 37.7], [2, 37.4], [-2, 36], [-6, 35.95], [-10.5, 33], [-13.1, 29],
  [-14, 27.4], [-18.5, 27.3],
];

export const EUROPE_BOUNDS = getExtent(EUROPE_OUTLINE.map(([x, y]) => ({ x, y })));

export function isInEurope({ lat, lon }: Point): boolean {
  return isPointInPolygon([lon, lat], EUROPE_OUTLINE);
}
