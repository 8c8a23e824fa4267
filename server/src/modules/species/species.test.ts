import { gunzipSync } from 'node:zlib';
import type { Page } from '@pinecap/contracts/common';
import {
  type CatalogSnapshot,
  catalogSnapshotSchema,
  type Species,
} from '@pinecap/contracts/species';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  createTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/support/test-server.ts';
import { getSpeciesCatalog } from './index.ts';

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await createTestServer();
  user = await server.createUser();
});
afterAll(() => server.close());

async function listAllSpecies(cursorQuery = ''): Promise<Species[]> {
  const response = await user.request('GET', `/species?limit=100${cursorQuery}`);
  const { items, nextCursor } = response.json<Page<Species>>();
  return nextCursor ? [...items, ...(await listAllSpecies(`&cursor=${nextCursor}`))] : items;
}

function requestCatalog(headers?: Record<string, string>) {
  return user.request('GET', '/species/catalog', undefined, headers);
}

test.each(['/species', '/species/catalog'])('GET %s requires a token', async (url) => {
  expect((await server.api.inject({ url })).statusCode).toBe(401);
});

describe('GET /species', () => {
  test('pages through every species with its lookalikes', async () => {
    expect(await listAllSpecies()).toEqual(getSpeciesCatalog().species);
  });

  test.each(['cursor=abc', 'cursor=MTIz', 'limit=101', 'limit=0'])('rejects %s', async (query) => {
    const response = await user.request('GET', `/species?${query}`);

    expect(response.json()).toMatchObject({ code: 'validation_failed' });
  });
});

describe('GET /species/catalog', () => {
  test('returns every species', async () => {
    const snapshot = catalogSnapshotSchema.parse((await requestCatalog()).json());

    expect(snapshot.species).toHaveLength(getSpeciesCatalog().species.length);
  });

  test('compresses the response to under 150 kB for a client that accepts gzip', async () => {
    const response = await requestCatalog({ 'accept-encoding': 'gzip, deflate, br' });

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(response.rawPayload.length).toBeLessThan(150_000);
    expect(gunzipSync(response.rawPayload).toString()).toBe((await requestCatalog()).body);
  });

  test('answers 304 without a body to a client that has the current version', async () => {
    const { version } = (await requestCatalog()).json<CatalogSnapshot>();

    const response = await requestCatalog({ 'if-none-match': `"${version}"` });

    expect([response.statusCode, response.body]).toEqual([304, '']);
  });

  test('answers 200 to a client that has another version', async () => {
    expect((await requestCatalog({ 'if-none-match': '"older"' })).statusCode).toBe(200);
  });

  test("keeps each stored part under half of Android's 2 MB limit", async () => {
    const parts = Object.values((await requestCatalog()).json<CatalogSnapshot>());
    const byteCounts = parts.map((part) => Buffer.byteLength(JSON.stringify(part)));

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });
});
