import { parseAngle, WORD_END } from './angles';
import { createResult, NOT_COORDINATES, type ParseResult } from './parse-result';

export interface AxisValue {
  axis: 'lat' | 'lon';
  degrees: number;
}

const HEMISPHERES = [
  { axis: 'lat', sign: 1, names: ['north', 'norte', 'nord', 'n'] },
  { axis: 'lat', sign: -1, names: ['south', 'sur', 'sud', 'süd', 'sul', 's'] },
  { axis: 'lon', sign: 1, names: ['east', 'este', 'leste', 'est', 'ost', 'e'] },
  { axis: 'lon', sign: -1, names: ['west', 'oeste', 'ouest', 'ovest', 'oest', 'w', 'o'] },
] satisfies { axis: AxisValue['axis']; sign: number; names: string[] }[];

export const HEMISPHERE = `(?:${HEMISPHERES.flatMap(({ names }) => names).join('|')})${WORD_END}`;

/** Returns undefined for a contradiction such as `-42.1 N`. */
export function applyHemisphere(angle = '', hemisphereName = ''): AxisValue | undefined {
  const hemisphere = HEMISPHERES.find(({ names }) => names.includes(hemisphereName.toLowerCase()));
  if (!hemisphere || angle.startsWith(hemisphere.sign > 0 ? '-' : '+')) return undefined;
  return { axis: hemisphere.axis, degrees: hemisphere.sign * Math.abs(parseAngle(angle)) };
}

/** Combines a latitude and a longitude that come in either order. */
export function combineAxes(first?: AxisValue, second?: AxisValue): ParseResult {
  if (!first || !second || first.axis === second.axis) return NOT_COORDINATES;
  return first.axis === 'lat'
    ? createResult(first.degrees, second.degrees)
    : createResult(second.degrees, first.degrees);
}
