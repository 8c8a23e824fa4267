import { readFile } from 'node:fs/promises';
import { readMountains } from '@pinecap/server/modules/places/bundled/mountains-reader.ts';
import { readGeonamesDump } from '@pinecap/server/modules/places/geonames/dump-reader.ts';
import type { PlaceRecord } from '@pinecap/server/modules/places/index.ts';
import { normalizeName } from '@pinecap/server/modules/places/normalize-name.ts';
import { getDistance } from 'geolib';
import { beforeAll, expect, test } from 'vitest';
import { getReferencePath } from '../support/reference-data.ts';

const GENERIC_WORD_PATTERN = /\b(mount|mountain|monte|mont|pico|peak|volcan|cerro|del?|la)\b| /g;
/** A namesake farther away than this is another mountain. */
const MAX_MATCH_METERS = 300_000;
const MAX_ERROR_METERS = 3000;
/** Open Peaks gives these in whole arc-minutes, 3 to 14 km from our positions. */
const IMPRECISE_REFERENCE_NAMES = ['Vihren', 'Uluru', 'Mount Erebus'];

interface OpenPeak {
  properties: { name: string; latitude: number; longitude: number };
}

let comparisons: { name: string; errorMeters: number }[];

function getNameKeys({ name, alternateNames = [] }: PlaceRecord): string[] {
  return [name, ...alternateNames].map((text) =>
    normalizeName(text).replace(GENERIC_WORD_PATTERN, ''),
  );
}

async function* readReferencePlaces(): AsyncGenerator<PlaceRecord> {
  yield* readGeonamesDump(getReferencePath('geo/gazetteer/AT.zip'));
  yield* readGeonamesDump(getReferencePath('geo/gazetteer/CH.zip'));
  const json = await readFile(getReferencePath('geo/gazetteer/open-peaks.geojson'), 'utf8');
  for (const { properties } of JSON.parse(json).features as OpenPeak[]) {
    yield {
      name: properties.name,
      kind: 'mountain',
      lat: properties.latitude,
      lon: properties.longitude,
    };
  }
}

beforeAll(async () => {
  const referencesByKey = new Map<string, PlaceRecord[]>();
  for await (const place of readReferencePlaces()) {
    if (place.kind !== 'mountain') continue;
    for (const key of getNameKeys(place)) {
      referencesByKey.set(key, [...(referencesByKey.get(key) ?? []), place]);
    }
  }
  comparisons = (await readMountains())
    .map((mountain) => {
      const namesakes = getNameKeys(mountain).flatMap((key) => referencesByKey.get(key) ?? []);
      const distances = namesakes.map((namesake) => getDistance(mountain, namesake));
      return { name: mountain.name, errorMeters: Math.min(...distances) };
    })
    .filter(({ errorMeters }) => errorMeters <= MAX_MATCH_METERS);
});

test('at least 300 bundled mountains are within 1 km of their namesake in a reference', () => {
  const closeCount = comparisons.filter(({ errorMeters }) => errorMeters <= 1000).length;
  console.log(`${closeCount} of ${comparisons.length} mountains with a reference are within 1 km`);

  expect(closeCount).toBeGreaterThanOrEqual(300);
});

test('no other bundled mountain is more than 3 km from its namesake', () => {
  const outliers = comparisons.filter(({ errorMeters }) => errorMeters > MAX_ERROR_METERS);

  expect(outliers.map(({ name }) => name)).toEqual(IMPRECISE_REFERENCE_NAMES);
});
