import type { Point } from '@pinecap/contracts/common';
import {
  getMetersPerLongitudeDegree,
  METERS_PER_DEGREE,
  offsetPoint,
} from '@pinecap/server/modules/terrain/geometry/sphere.ts';
import { createNoise2D } from 'simplex-noise';
import { SAMPLE_AREA_CENTER } from '../sample-area.ts';

export const VALLEY_RADIUS_METERS = 10_000;

/** Metres from the centre of the sample area. */
export interface Offset {
  east: number;
  north: number;
}

// A Lehmer generator with a fixed seed gives the same valley on every machine.
let randomState = 7;
const getNoise = createNoise2D(() => {
  randomState = (randomState * 48_271) % 2_147_483_647;
  return randomState / 2_147_483_647;
});

/** Returns smooth noise from -1 to 1. */
export function sampleNoise({ east, north }: Offset, wavelengthMeters: number): number {
  return getNoise(east / wavelengthMeters + wavelengthMeters, north / wavelengthMeters);
}

export function getDistance(first: Offset, second: Offset): number {
  return Math.sqrt((first.east - second.east) ** 2 + (first.north - second.north) ** 2);
}

export function convertToPoint({ east, north }: Offset): Point {
  return offsetPoint(SAMPLE_AREA_CENTER, east, north);
}

export function convertToOffset({ lat, lon }: Point): Offset {
  return {
    east: (lon - SAMPLE_AREA_CENTER.lon) * getMetersPerLongitudeDegree(SAMPLE_AREA_CENTER.lat),
    north: (lat - SAMPLE_AREA_CENTER.lat) * METERS_PER_DEGREE,
  };
}
