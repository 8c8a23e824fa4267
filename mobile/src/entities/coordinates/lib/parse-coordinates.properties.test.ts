import type { Point } from '@pinecap/contracts/common';
import fc from 'fast-check';
import { getDistance } from 'geolib';
import { forward as convertToMgrs } from 'mgrs';
import { fromLatLon as convertToUtm } from 'utm';
import { expect, test } from 'vitest';
import { formatCoordinates } from '../../position/lib/geometry';
import { buildShareMessage } from '../../spot/lib/share-message';
import { parseCoordinates } from './parse-coordinates';

fc.configureGlobal({ seed: 6, numRuns: 500 });

const MAX_ERROR_METERS = 3;

function createPointArbitrary(maxLat: number, maxLon: number) {
  const createDegrees = (max: number) =>
    fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
  return fc.record({ lat: createDegrees(maxLat), lon: createDegrees(maxLon) });
}

function formatWithSeconds(degrees: number, hemispheres: string): string {
  const tenths = Math.round(Math.abs(degrees) * 36_000);
  const angle = `${Math.floor(tenths / 36_000)}°${Math.floor(tenths / 600) % 60}′${(tenths % 600) / 10}″`;
  return angle + hemispheres.charAt(degrees < 0 ? 1 : 0);
}

function formatWithMinutes(degrees: number, hemispheres: string): string {
  const thousandths = Math.round(Math.abs(degrees) * 60_000);
  const angle = `${Math.floor(thousandths / 60_000)} ${((thousandths % 60_000) / 1000).toFixed(3)}`;
  return hemispheres.charAt(degrees < 0 ? 1 : 0) + angle;
}

function formatUtm({ lat, lon }: Point): string {
  const { zoneNum, zoneLetter, easting, northing } = convertToUtm(lat, lon);
  return `${zoneNum}${zoneLetter} ${easting.toFixed()} ${northing.toFixed().padStart(7, '0')}`;
}

function expectPoint(input: string, expected: Point): void {
  const result = parseCoordinates(input);
  const errorMeters = result.status === 'valid' ? getDistance(result.point, expected) : Infinity;
  expect(errorMeters, input).toBeLessThanOrEqual(MAX_ERROR_METERS);
}

const FORMATTERS: Record<string, (point: Point) => string> = {
  "the app's own format": formatCoordinates,
  'decimal commas': (point) => formatCoordinates(point).replaceAll('.', ','),
  seconds: ({ lat, lon }) => `${formatWithSeconds(lat, 'NS')} ${formatWithSeconds(lon, 'EW')}`,
  minutes: ({ lat, lon }) => `${formatWithMinutes(lat, 'NS')} ${formatWithMinutes(lon, 'EO')}`,
  'a geo URI': ({ lat, lon }) => `geo:${lat},${lon}`,
  'a sentence': (point) => `At 10:30 by ridge 2 ${formatCoordinates(point)}, 3 baskets`,
};

test.each(Object.entries(FORMATTERS))('%s round-trips', (_name, formatPoint) => {
  fc.assert(
    fc.property(createPointArbitrary(90, 180), (point) => expectPoint(formatPoint(point), point)),
  );
});

test.each([
  ['UTM', formatUtm],
  ['MGRS', ({ lat, lon }: Point) => convertToMgrs([lon, lat])],
])('%s round-trips', (_name, formatPoint) => {
  // UTM 19S to 21S is read as South America rather than as band S in the open Atlantic.
  const points = createPointArbitrary(79, 179).filter(
    (point) => !/^(19|20|21)S /.test(formatPoint(point)),
  );
  fc.assert(fc.property(points, (point) => expectPoint(formatPoint(point), point)));
});

test('the share message round-trips, whatever the name of the spot', () => {
  const names = fc.oneof(fc.string(), fc.constantFrom('10.1234, 20.5678', '10°N 20°E'));
  fc.assert(
    fc.property(names, createPointArbitrary(90, 180), (name, point) =>
      expectPoint(buildShareMessage({ name, ...point }), point),
    ),
  );
});

const FRAGMENTS = [
  ...'1 .,-°\'"NEOS%:/@&=(#',
  ...['42.1234', '1, ', '1 ', "1°1'", '31T ', 'EK', '500000 ', 'lat 1 ', 'lon 1 ', 'a.bc/'],
  ...['geo:', 'https://google.com/maps/dir/', '?q=', '!3d1'],
];

test('no input throws', () => {
  const unit = fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 1 }));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), (input) => {
      expect(() => parseCoordinates(input)).not.toThrow();
    }),
    { numRuns: 3000 },
  );
});

// At this length a quadratic pattern needs 10^11 steps, and the test would time out.
test.each(FRAGMENTS)('%j repeated to 500,000 characters is parsed', (fragment) => {
  const filler = ''.padEnd(500_000, fragment);
  for (const input of [`${filler}x`, `https://google.com/maps?q=${filler}x`]) {
    expect(parseCoordinates(input)).toHaveProperty('status');
  }
});
