import { contours } from 'd3-contour';
import type { Position } from '../geometry/mercator.ts';
import { METERS_PER_FOOT } from '../geometry/sphere.ts';
import type { TileUnits } from '../tiles/tile-request.ts';
import type { Field } from './tile-data.ts';

/** Keeps lines about five points apart on a slope of 25°. The first match applies. */
const INTERVALS = [
  { minZoom: 16, metric: 10, imperial: 40 },
  { minZoom: 14, metric: 20, imperial: 100 },
  { minZoom: 13, metric: 50, imperial: 200 },
  { minZoom: 12, metric: 100, imperial: 400 },
  { minZoom: 11, metric: 200, imperial: 500 },
  { minZoom: 0, metric: 400, imperial: 1000 },
];
const LINES_PER_INDEX_LINE = 5;

export interface ContourLine {
  /** In the units of the request. */
  elevation: number;
  isIndexLine: boolean;
  /** In samples from the outer corner of the field. */
  path: Position[];
}

export function traceContours(
  field: Pick<Field, 'values' | 'size'>,
  zoom: number,
  units: TileUnits,
): ContourLine[] {
  const interval = INTERVALS.find(({ minZoom }) => zoom >= minZoom)![units];
  const intervalMeters = units === 'metric' ? interval : interval * METERS_PER_FOOT;
  const values = Array.from(field.values);
  const [minMeters, maxMeters] = getValueRange(values);
  const generator = contours().size([field.size, field.size]);

  const lines: ContourLine[] = [];
  for (
    let step = Math.ceil(minMeters / intervalMeters);
    step * intervalMeters < maxMeters;
    step++
  ) {
    // Water is stored as level ground, where a line at exactly its height would follow rounding.
    const rings = generator.contour(values, step * intervalMeters + 0.01).coordinates.flat();
    const line = { elevation: step * interval, isIndexLine: step % LINES_PER_INDEX_LINE === 0 };
    for (const path of rings.flatMap((ring) => splitRing(ring, field)))
      lines.push({ ...line, path });
  }
  return lines;
}

function getValueRange(values: number[]): [min: number, max: number] {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return [min, max];
}

/** Removes the parts where a ring closes along the edge of the field or of the data. */
function splitRing(ring: number[][], { values, size }: Pick<Field, 'values' | 'size'>) {
  const hasValue = (x: number, y: number) =>
    x >= 0 && x < size && Number.isFinite(values[Math.floor(y) * size + Math.floor(x)]);
  const paths: Position[][] = [[]];
  for (const [x = 0, y = 0] of ring) {
    const isInside =
      hasValue(x - 1, y) && hasValue(x + 1, y) && hasValue(x, y - 1) && hasValue(x, y + 1);
    if (isInside) paths.at(-1)!.push({ x, y });
    else if (paths.at(-1)!.length > 0) paths.push([]);
  }
  return paths.filter((path) => path.length > 1);
}
