import type { Page } from '@pinecap/contracts/common';
import type { Place } from '@pinecap/contracts/places';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  createTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/support/test-server.ts';
import { type PlaceRecord, replacePlaces } from './index.ts';

const ROME = { lat: '41.9', lon: '12.5' };
const ANDORRA = { lat: '42.55', lon: '1.55' };

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await createTestServer({ environment: { BUNDLED_GAZETTEER: 'full' } });
  await server.prepareApi();
  user = await server.createUser();
}, 300_000);
afterAll(() => server.close());

function requestPlaces(parameters: Record<string, string>) {
  return user.request('GET', `/places?${new URLSearchParams(parameters)}`);
}

async function searchPlaces(query: string, parameters: object = ROME): Promise<Place[]> {
  return (await requestPlaces({ query, ...parameters })).json<Page<Place>>().items;
}

async function findFirstPlace(query: string, parameters?: object) {
  return (await searchPlaces(query, parameters))[0];
}

function replaceTestPlaces(records: PlaceRecord[]) {
  const { database } = server.dependencies;
  return database
    .transaction()
    .execute((transaction) => replacePlaces(transaction, 'test', records));
}

describe('matching', () => {
  test.each([
    ['a prefix', 'covaled', 'Covaleda'],
    ['a later word', 'estats', "Pica d'Estats"],
    ['an alternate name', 'pico de aneto', 'Aneto'],
    ['missing accents', 'bialowieza', 'Białowieża'],
    ['decomposed accents', 'Děčín'.normalize('NFD'), 'Děčín'],
    ['a missing hyphen', ' CLERMONT  ferrand ', 'Clermont-Ferrand'],
    ['a missing preposition', 'frankfurt main', 'Frankfurt am Main'],
    ['a deleted letter', 'barcelna', 'Barcelona'],
    ['an inserted letter', 'barccelona', 'Barcelona'],
    ['a wrong first letter', 'varcelona', 'Barcelona'],
    ['transposed letters', 'bacrelona', 'Barcelona'],
    ['a typo in a prefix', 'barcleon', 'Barcelona'],
    ['another language', 'Wien', 'Vienna'],
    ['Cyrillic', 'Москва', 'Moscow'],
    ['Chinese', '北京', 'Beijing'],
    ['St for Sankt', 'st gallen', 'Sankt Gallen'],
    ['Mt for Mont', 'Mt. Blanc', 'Mont Blanc'],
    ['Mt and St', 'mt st helens', 'Mount St. Helens'],
    ['Mount and Saint', 'Mount Saint Helens', 'Mount St. Helens'],
    ['an added generic word', 'Mount Triglav', 'Triglav'],
    ['a postal code', '42001 Soria', 'Soria'],
    ['a two-character name', 'k2', 'K2'],
  ])('%s: %j finds %s', async (_description, query, expectedName) => {
    expect(await findFirstPlace(query)).toMatchObject({ name: expectedName });
  });

  test.each([
    ['Soria, Spain', 'Castille and León'],
    ['Soria, Castilla y León, España', 'Castille and León'],
    ['Barcelona, Venez', 'Anzoátegui'],
    ['Portland, Maine', 'Maine'],
    ['Paris TX', 'Texas'],
    ['Covaleda (Soria)', 'Castille and León'],
  ])('%j finds the place in %s', async (query, expectedRegion) => {
    expect(await findFirstPlace(query)).toMatchObject({ region: expectedRegion });
  });

  test.each(['', '  ', '%', '___', '\\', '"\'', '\0', '🍄', "zzqq'; drop table places; --"])(
    '%j matches nothing',
    async (query) => {
      expect(await searchPlaces(query)).toEqual([]);
    },
  );
});

describe('ranking', () => {
  test('the full name of a far town comes before a partial match nearby', async () => {
    const places = await searchPlaces('Kissing', { lat: '50.2', lon: '10.08' });

    expect(places.slice(0, 2).map(({ name }) => name)).toEqual(['Kissing', 'Bad Kissingen']);
  });

  test('a small town at the map centre comes before a far capital of the same name', async () => {
    const place = await findFirstPlace('Paris', { lat: '33.7', lon: '-95.6' });

    expect(place).toMatchObject({ region: 'Texas' });
  });

  test('a capital comes before a smaller town when both are far', async () => {
    const place = await findFirstPlace('London', { lat: '40.7', lon: '-74' });

    expect(place).toMatchObject({ country: 'United Kingdom' });
  });

  test('importance decides without a map centre', async () => {
    expect(await findFirstPlace('amsterd', {})).toMatchObject({
      country: 'Netherlands',
      kind: 'city',
    });
  });

  test('one letter finds a nearby village', async () => {
    expect(await findFirstPlace('o', ANDORRA)).toMatchObject({ name: 'Ordino' });
  });

  test('one letter finds a hamlet across the antimeridian', async () => {
    await replaceTestPlaces([{ name: 'Bzzt', kind: 'village', lat: -60, lon: -179.99 }]);

    expect(await findFirstPlace('b', { lat: '-60', lon: '179.99' })).toMatchObject({
      name: 'Bzzt',
    });
  });
});

describe('response', () => {
  test('a mountain has its region, country and elevation', async () => {
    expect(await findFirstPlace('aneto')).toEqual({
      name: 'Aneto',
      kind: 'mountain',
      lat: 42.631,
      lon: 0.657,
      region: 'Aragon',
      country: 'Spain',
      elevationMeters: 3404,
    });
  });

  test('a place that two sources list appears once, with its country', async () => {
    await replaceTestPlaces([{ name: 'Ordino', kind: 'town', lat: 42.556, lon: 1.534 }]);

    const places = await searchPlaces('Ordino', ANDORRA);

    expect(places.filter(({ name }) => name === 'Ordino')).toMatchObject([{ country: 'Andorra' }]);
  });

  test('a place without a country takes that of the towns around it', async () => {
    await replaceTestPlaces([{ name: 'Fuente Zzyzx', kind: 'spring', lat: 41.93, lon: -2.87 }]);

    expect(await findFirstPlace('Fuente Zzyzx')).toMatchObject({
      region: 'Castille and León',
      country: 'Spain',
    });
  });

  test('a place between the towns of two countries takes neither', async () => {
    await replaceTestPlaces([{ name: 'Fuente Zzyzx', kind: 'spring', lat: 42.433, lon: 1.938 }]);

    expect(await findFirstPlace('Fuente Zzyzx')).toMatchObject({ region: null, country: null });
  });

  test('the cursor continues the list', async () => {
    const firstPage = (await requestPlaces({ query: 'san', limit: '3' })).json<Page<Place>>();

    const nextPlaces = await searchPlaces('san', { limit: '3', cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...nextPlaces]).toEqual(await searchPlaces('san', { limit: '6' }));
  });

  test.each<Record<string, string>>([
    {},
    { query: 'a'.repeat(201) },
    { query: 'Soria', lat: '42' },
    { query: 'Soria', lat: '91', lon: '0' },
    { query: 'Soria', cursor: 'x' },
  ])('rejects invalid parameters (%#)', async (parameters) => {
    expect((await requestPlaces(parameters)).json()).toMatchObject({ code: 'validation_failed' });
  });

  test.each([
    { lat: '90', lon: '180' },
    { lat: '-90', lon: '-180' },
    { lat: '1e-320', lon: '1e-320' },
  ])('accepts the map centre %j', async (center) => {
    expect(await findFirstPlace('Soria', center)).toMatchObject({ name: 'Soria' });
  });
});

test('a second start does not load the bundled places again', async () => {
  const readTotals = async () =>
    (await server.dependencies.pool.query('select count(*), max(id) from places')).rows;
  const expectedTotals = await readTotals();

  await server.prepareApi();

  expect(await readTotals()).toEqual(expectedTotals);
});
