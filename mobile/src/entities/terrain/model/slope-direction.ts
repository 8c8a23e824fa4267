import type { Terrain } from '@pinecap/contracts/terrain';

const DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
/** On gentler ground, the aspect is mostly noise of the elevation data. */
const MIN_SLOPE_DEGREES = 2;

/** Returns the compass point that a slope faces, or null on level ground. */
export function getSlopeDirection({
  slopeDegrees,
  trueAspectDegrees,
}: Pick<Terrain, 'slopeDegrees' | 'trueAspectDegrees'>) {
  if (trueAspectDegrees === null || slopeDegrees < MIN_SLOPE_DEGREES) return null;
  return DIRECTIONS[Math.round(trueAspectDegrees / 45) % DIRECTIONS.length] ?? null;
}
