import { expect, it } from 'vitest';
import { traceContours } from './contour-lines.ts';

const SIZE = 16;
/** Rises from 940 m in the first row to 1,240 m in the last. */
const FIELD = {
  size: SIZE,
  values: Float64Array.from(
    { length: SIZE ** 2 },
    (_, index) => 940 + 20 * Math.floor(index / SIZE),
  ),
};

it.each([
  [11, [1000, 1200]],
  [12, [1000, 1100, 1200]],
  [13, [950, 1000, 1050, 1100, 1150, 1200]],
])('traces zoom %i at %o metres', (zoom, expected) => {
  expect(traceContours(FIELD, zoom, 'metric').map(({ elevation }) => elevation)).toEqual(expected);
});

it('traces round numbers of feet for imperial units', () => {
  const lines = traceContours(FIELD, 12, 'imperial');

  expect(lines.map(({ elevation }) => elevation)).toEqual([3200, 3600, 4000]);
});

it('makes every fifth line an index line', () => {
  const indexLines = traceContours(FIELD, 14, 'metric').filter(({ isIndexLine }) => isIndexLine);

  expect(indexLines.map(({ elevation }) => elevation)).toEqual([1000, 1100, 1200]);
});

it('traces nothing in a field without data', () => {
  const values = new Float64Array(SIZE ** 2).fill(NaN);

  expect(traceContours({ size: SIZE, values }, 14, 'metric')).toEqual([]);
});
