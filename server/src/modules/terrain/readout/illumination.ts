import type { Point } from '@pinecap/contracts/common';
import type { Illumination, Sunlight } from '@pinecap/contracts/terrain';
import { getPosition, type Position as SunPosition } from 'suncalc';
import { EARTH_RADIUS_METERS, offsetPoint, RADIANS_PER_DEGREE } from '../geometry/sphere.ts';
import { type Mosaic, sampleMosaic } from '../rasters/mosaic.ts';
import type { Relief } from './relief.ts';

export const NEAR_RADIUS_METERS = 3000;
export const FAR_RADIUS_METERS = 30_000;
/** Nearer ground is represented by the slope, since single cells are noisy. */
const FIRST_RAY_SAMPLE_METERS = 90;
const MIN_RAY_STEP_METERS = 25;
const RAY_STEP_GROWTH = 0.025;
const TIME_STEP_MINUTES = 5;
const MINUTES_PER_DAY = 24 * 60;

/** A point with the terrain that can cast a shadow on it. */
export interface Site {
  point: Point;
  relief: Relief;
  nearTerrain: Mosaic;
  farTerrain: Mosaic;
}

export function calculateIllumination(site: Site, time: Date): Illumination {
  const sun = getPosition(time, site.point.lat, site.point.lon);
  if (sun.altitude <= 0) return 'night';
  return isBehindSlope(sun, site.relief) || isBehindRidge(sun, site) ? 'shade' : 'sun';
}

/** Divides the 24 hours from `start` into periods of equal illumination. */
export function calculateSunlight(site: Site, start: Date): Sunlight {
  const getTime = (minute: number) => new Date(start.getTime() + minute * 60_000);
  const sunlight: Sunlight = { directSunMinutes: 0, daylightMinutes: 0, periods: [] };
  for (let minute = 0; minute < MINUTES_PER_DAY; minute += TIME_STEP_MINUTES) {
    const illumination = calculateIllumination(site, getTime(minute + TIME_STEP_MINUTES / 2));
    if (illumination === 'sun') sunlight.directSunMinutes += TIME_STEP_MINUTES;
    if (illumination !== 'night') sunlight.daylightMinutes += TIME_STEP_MINUTES;

    const end = getTime(minute + TIME_STEP_MINUTES).toISOString();
    const lastPeriod = sunlight.periods.at(-1);
    if (lastPeriod?.illumination === illumination) lastPeriod.end = end;
    else sunlight.periods.push({ start: getTime(minute).toISOString(), end, illumination });
  }
  return sunlight;
}

function isBehindSlope(sun: SunPosition, { slopeDegrees, trueAspectDegrees }: Relief): boolean {
  if (trueAspectDegrees === null) return false;
  const gradientTowardsSun =
    -Math.tan(slopeDegrees * RADIANS_PER_DEGREE) *
    Math.cos((sun.azimuth - trueAspectDegrees) * RADIANS_PER_DEGREE);
  return gradientTowardsSun >= Math.tan(sun.altitude * RADIANS_PER_DEGREE);
}

/** Follows the ray to the sun, and returns whether any terrain rises above it. */
function isBehindRidge(
  sun: SunPosition,
  { point, relief, nearTerrain, farTerrain }: Site,
): boolean {
  const east = Math.sin(sun.azimuth * RADIANS_PER_DEGREE);
  const north = Math.cos(sun.azimuth * RADIANS_PER_DEGREE);
  const rayGradient = Math.tan(sun.altitude * RADIANS_PER_DEGREE);
  let distance = FIRST_RAY_SAMPLE_METERS;
  while (distance <= FAR_RADIUS_METERS) {
    const terrain = distance <= NEAR_RADIUS_METERS ? nearTerrain : farTerrain;
    const groundMeters = sampleMosaic(
      terrain,
      offsetPoint(point, east * distance, north * distance),
    );
    const curvatureDrop = distance ** 2 / (2 * EARTH_RADIUS_METERS);
    if (groundMeters - curvatureDrop > relief.elevationMeters + distance * rayGradient) return true;
    distance += Math.max(MIN_RAY_STEP_METERS, distance * RAY_STEP_GROWTH);
  }
  return false;
}
