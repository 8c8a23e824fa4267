import { readFileSync } from 'node:fs';
import type { Page, Point } from '@pinecap/contracts/common';
import type { Place } from '@pinecap/contracts/places';
import { importGeonamesFile } from '@pinecap/server/modules/places/geonames/import-dump.ts';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { isExpectedPlace, type PlaceQuery } from '../../benchmarks/search/place-queries.ts';
import { getReferencePath } from '../support/reference-data.ts';
import { createTestServer, type TestServer, type TestUser } from '../support/test-server.ts';

const INNSBRUCK = { lat: 47.26, lon: 11.39 };

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await createTestServer({ environment: { BUNDLED_GAZETTEER: 'full' } });
  await server.prepareApi();
  for (const fileName of ['AT.zip', 'CH.zip', 'AT.zip']) {
    await importGeonamesFile(
      server.dependencies.database,
      getReferencePath(`geo/gazetteer/${fileName}`),
    );
  }
  user = await server.createUser();
});
afterAll(() => server.close());

async function searchPlaces(query: string, { lat, lon }: Point): Promise<Place[]> {
  const url = `/places?query=${encodeURIComponent(query)}&lat=${lat}&lon=${lon}`;
  return (await user.request('GET', url)).json<Page<Place>>().items;
}

test('the expected place is first for at least 97% of the reference queries', async () => {
  const queries: PlaceQuery[] = JSON.parse(
    readFileSync(getReferencePath('search/places.json'), 'utf8'),
  );
  let correctCount = 0;
  for (const query of queries) {
    const [firstPlace] = await searchPlaces(query.query, query.near);
    if (isExpectedPlace(query, firstPlace)) correctCount++;
  }
  console.log(`${correctCount} of ${queries.length} queries have the expected place first`);

  expect(correctCount / queries.length).toBeGreaterThanOrEqual(0.97);
});

describe('the dumps of Austria and Switzerland', () => {
  test.each([
    ['Habicht', 'mountain'],
    ['Furkapass', 'pass'],
    ['Achensee', 'lake'],
    ['Kobernausser Wald', 'forest'],
  ])('add %s as a %s', async (query, expectedKind) => {
    const kinds = (await searchPlaces(query, INNSBRUCK)).map(({ kind }) => kind);

    expect(kinds.slice(0, 3)).toContain(expectedKind);
  });

  test.each(['Innsbruck', 'Matterhorn', 'Vienna'])(
    'do not list the bundled %s twice',
    async (query) => {
      const places = await searchPlaces(query, INNSBRUCK);
      const matches = places.filter(
        ({ name, country }) => name === query && ['Austria', 'Switzerland'].includes(country ?? ''),
      );

      expect(matches).toHaveLength(1);
    },
  );
});
