import { randomUUID } from 'node:crypto';
import type { Page } from '@pinecap/contracts/common';
import { MAX_SPOTS_PER_ACCOUNT, type Spot } from '@pinecap/contracts/spots';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestServer, type TestUser } from '../../../../test/support/test-server.ts';
import { createSpotsModule } from './index.ts';

const PINE_RIDGE = {
  name: 'Pine ridge',
  note: 'North side',
  lat: 42.5643,
  lon: 1.5544,
  source: 'map',
};

const server = await createTestServer();
afterAll(server.close);

let owner: TestUser;
let spotId: string;
beforeEach(async () => {
  server.setTime(undefined);
  owner = await server.createUser();
  spotId = randomUUID();
});

function putSpot(changes: object = {}, id = spotId, user = owner) {
  return user.request('PUT', `/spots/${id}`, { ...PINE_RIDGE, ...changes });
}

function deleteSpot(user = owner) {
  return user.request('DELETE', `/spots/${spotId}`);
}

async function getPage(query = '', user = owner) {
  return (await user.request('GET', `/spots${query}`)).json<Page<Spot>>();
}

describe('PUT /spots/:id', () => {
  it('creates a private spot', async () => {
    const spot = (await putSpot()).json();

    expect(spot).toMatchObject({ ...PINE_RIDGE, id: spotId, sharedFriends: false, onWall: false });
  });

  it('stores one spot for concurrent repeats of a request', async () => {
    const responses = await Promise.all([putSpot(), putSpot(), putSpot()]);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
    expect((await getPage()).items).toHaveLength(1);
  });

  it('keeps the sharing flags that the request omits', async () => {
    await putSpot({ sharedFriends: true });

    const spot = (await putSpot({ note: 'Edited' })).json();

    expect(spot).toMatchObject({ note: 'Edited', sharedFriends: true });
  });

  it('ignores an older revision', async () => {
    await putSpot({ note: 'New', revision: 2 });

    const spot = (await putSpot({ note: 'Old', onWall: true, revision: 1 })).json();

    expect(spot).toMatchObject({ note: 'New', onWall: false, revision: 2 });
  });

  it('applies a request without a revision, and keeps the stored revision', async () => {
    await putSpot({ revision: 5 });

    expect((await putSpot({ note: 'Edited' })).json()).toMatchObject({
      note: 'Edited',
      revision: 5,
    });
  });

  it.each([
    ['keeps a past', '2025-10-01T08:00:00.000Z', '2025-10-01T08:00:00.000Z'],
    ['replaces a future', '2031-01-01T00:00:00.000Z', '2025-10-12T12:00:00.000Z'],
  ])('%s createdAt', async (_title, createdAt, expected) => {
    server.setTime('2025-10-12T12:00:00Z');

    expect((await putSpot({ createdAt })).json().createdAt).toBe(expected);
  });

  it.each([
    ['name', '   '],
    ['name', 'x'.repeat(61)],
    ['note', 'x'.repeat(501)],
    ['note', 'a\0b'],
    ['lat', 91.2],
    ['lon', -180.1],
    ['source', 'gpx'],
    ['revision', 1e30],
    ['createdAt', '0000-01-01T00:00:00Z'],
  ])('names an invalid %s', async (field, value) => {
    expect((await putSpot({ [field]: value })).json()).toEqual({
      code: 'validation_failed',
      message: expect.stringContaining(field),
    });
  });

  it('answers 404 for the id of another account, and leaves that spot unchanged', async () => {
    const spot = (await putSpot()).json();

    const response = await putSpot({ name: 'Mine' }, spotId, await server.createUser());

    expect(response.statusCode).toBe(404);
    expect((await getPage()).items).toEqual([spot]);
  });

  it('refuses a new spot in a full account, but accepts an edit', async () => {
    await putSpot();
    await server.dependencies.pool.query(
      `insert into spots (id, owner_id, name, note, lat, lon, source)
       select gen_random_uuid(), $1, 'Spot', '', 0, 0, 'map' from generate_series(2, $2)`,
      [owner.id, MAX_SPOTS_PER_ACCOUNT],
    );

    expect((await putSpot({}, randomUUID())).json().code).toBe('limit_reached');
    expect((await putSpot({ note: 'Edited' })).statusCode).toBe(200);
  });
});

describe('DELETE /spots/:id', () => {
  it('answers 204 again when it is repeated', async () => {
    await putSpot();
    await deleteSpot();

    expect((await deleteSpot()).statusCode).toBe(204);
    expect((await getPage()).items).toEqual([]);
  });

  it('stops a delayed update from restoring the spot', async () => {
    await putSpot();
    await deleteSpot();

    expect((await putSpot({ note: 'Delayed' })).json().code).toBe('spot_deleted');
  });

  it('stops a delayed request from creating the spot', async () => {
    await deleteSpot();

    expect((await putSpot()).json().code).toBe('spot_deleted');
  });

  it('answers for the spot of another account as for an unknown id', async () => {
    await putSpot();
    const otherUser = await server.createUser();

    const response = await deleteSpot(otherUser);

    const expected = await otherUser.request('DELETE', `/spots/${randomUUID()}`);
    expect([response.statusCode, response.body]).toEqual([404, expected.body]);
    expect((await getPage()).items).toHaveLength(1);
  });
});

describe('GET /spots', () => {
  it('returns each spot exactly as PUT does', async () => {
    const spot = (await putSpot({ revision: Date.now() })).json();

    expect(await getPage()).toEqual({ items: [spot], nextCursor: null });
  });

  it('pages newest first, also through equal times', async () => {
    for (const day of [1, 3, 2, 2])
      await putSpot({ name: `Day ${day}`, createdAt: `2025-10-0${day}T08:00:00Z` }, randomUUID());

    const firstPage = await getPage('?limit=2');
    const secondPage = await getPage(`?limit=2&cursor=${firstPage.nextCursor}`);

    const spots = [...firstPage.items, ...secondPage.items];
    expect(spots.map(({ name }) => name)).toEqual(['Day 3', 'Day 2', 'Day 2', 'Day 1']);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('omits the spots of other accounts, also those on the wall', async () => {
    await putSpot({ onWall: true });

    expect((await getPage('', await server.createUser())).items).toEqual([]);
  });
});

it('exports the spots and the deleted ids of an account', async () => {
  const spot = (await putSpot({}, randomUUID())).json();
  await deleteSpot();

  const data = await createSpotsModule(server.dependencies).exportAccountData?.(owner.id);

  expect(data).toEqual({ spots: [spot], deletedSpotIds: [spotId] });
});
