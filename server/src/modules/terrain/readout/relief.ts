import type { Point } from '@pinecap/contracts/common';
import type { Terrain } from '@pinecap/contracts/terrain';
import {
  getMetersPerLongitudeDegree,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../geometry/sphere.ts';
import { type Mosaic, sampleMosaic } from '../rasters/mosaic.ts';

export type Relief = Omit<Terrain, 'illumination' | 'coniferCoverPercent'>;

/** Applies Horn's method to the eight cells around `point`. Undefined means no data. */
export function calculateRelief(elevation: Mosaic, point: Point): Relief | undefined {
  const centerMeters = sampleMosaic(elevation, point);
  const raster = elevation.find((candidate) => !Number.isNaN(sampleMosaic([candidate], point)));
  if (!raster) return undefined;
  const { lonStep, latStep } = raster.grid;

  const sampleOffset = (east: number, north: number) =>
    sampleMosaic(elevation, { lat: point.lat + north * latStep, lon: point.lon + east * lonStep });
  /** At the edge of the data, the slope from the opposite neighbour continues. */
  function getRise(east: number, north: number): number {
    const rise = sampleOffset(east, north) - centerMeters;
    return Number.isNaN(rise) ? centerMeters - sampleOffset(-east, -north) || 0 : rise;
  }
  const sumColumn = (east: number) => getRise(east, 1) + 2 * getRise(east, 0) + getRise(east, -1);
  const sumRow = (north: number) => getRise(1, north) + 2 * getRise(0, north) + getRise(-1, north);

  const eastRisePerCell = (sumColumn(1) - sumColumn(-1)) / 8;
  const northRisePerCell = (sumRow(1) - sumRow(-1)) / 8;
  const eastGradient = eastRisePerCell / (lonStep * getMetersPerLongitudeDegree(point.lat));
  const northGradient = northRisePerCell / (latStep * METERS_PER_DEGREE);
  const slopeDegrees = roundToTenth(
    Math.atan(Math.hypot(eastGradient, northGradient)) / RADIANS_PER_DEGREE,
  );
  const isLevel = slopeDegrees === 0;
  return {
    elevationMeters: roundToTenth(centerMeters),
    slopeDegrees,
    aspectDegrees: isLevel ? null : getDownhillAzimuth(eastRisePerCell, northRisePerCell),
    trueAspectDegrees: isLevel ? null : getDownhillAzimuth(eastGradient, northGradient),
  };
}

function getDownhillAzimuth(eastRise: number, northRise: number): number {
  return roundToTenth((Math.atan2(-eastRise, -northRise) / RADIANS_PER_DEGREE + 360) % 360) % 360;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
