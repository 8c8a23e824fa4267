import { readFileSync } from 'node:fs';
import type { Point } from '@pinecap/contracts/common';
import { parseCoordinates } from '@pinecap/mobile/entities/coordinates';
import { expect, test } from 'vitest';
import { getReferencePath } from '../support/reference-data.ts';

const cases: { input: string; expected: Point | null; kind: string }[] = JSON.parse(
  readFileSync(getReferencePath('search/coordinates.json'), 'utf8'),
);

test.each(cases)('$kind: $input', ({ input, expected, kind }) => {
  expect(parseCoordinates(input)).toEqual(
    expected
      ? {
          status: 'valid',
          point: { lat: expect.closeTo(expected.lat, 6), lon: expect.closeTo(expected.lon, 6) },
        }
      : { status: kind === 'out-of-range' ? 'out_of_range' : 'not_coordinates' },
  );
});
