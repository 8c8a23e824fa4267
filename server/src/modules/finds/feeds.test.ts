import type { Point } from '@pinecap/contracts/common';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { listIds, ORDINO, postFind, uploadPhoto } from '../../../../test/support/community.ts';
import { createTestServer } from '../../../../test/support/test-server.ts';

const server = await createTestServer();
const ana = await server.createUser();
const photoId = await uploadPhoto(ana);
afterAll(server.close);
beforeEach(async () => {
  await server.dependencies.database.deleteFrom('finds').execute();
});

async function postFindAt(point: Point): Promise<string> {
  return (await postFind(ana, { ...point, photoId })).id;
}

function getNearbyPath({ lat, lon }: Point): string {
  return `/finds/nearby?lat=${lat}&lon=${lon}`;
}

describe('GET /finds/nearby', () => {
  it.each([
    ['24.99 km north', { lat: 0, lon: 0 }, { lat: 0.2247, lon: 0 }],
    ['24.9 km east at 70° north', { lat: 70, lon: 20 }, { lat: 70, lon: 20.655 }],
    ['east of the antimeridian', { lat: -16.8, lon: 179.95 }, { lat: -16.8, lon: -179.9 }],
    ['west of the antimeridian', { lat: -16.8, lon: -180 }, { lat: -16.8, lon: 179.9 }],
    ['at a subnormal longitude', { lat: 80, lon: 0 }, { lat: 80, lon: 3e-322 }],
    ['across the pole', { lat: 89.9, lon: 10 }, { lat: 89.9, lon: -170 }],
  ])('includes a find %s', async (_description, center, point) => {
    const findId = await postFindAt(point);

    expect(await listIds(ana, getNearbyPath(center))).toEqual([findId]);
  });

  it.each([
    ['25.02 km north', { lat: 0.225, lon: 0 }],
    ['in a corner of the bounding box', { lat: 0.2, lon: 0.2 }],
  ])('excludes a find %s', async (_description, point) => {
    await postFindAt(point);

    expect(await listIds(ana, getNearbyPath({ lat: 0, lon: 0 }))).toEqual([]);
  });

  it('merges both sides of the antimeridian newest first', async () => {
    const expectedIds: string[] = [];
    for (const [index, lon] of [179.9, -179.9, -179.9, 179.9, -179.9].entries()) {
      server.setTime(`2026-10-0${index + 1}T08:00:00Z`);
      expectedIds.unshift(await postFindAt({ lat: 0, lon }));
    }

    expect(await listIds(ana, getNearbyPath({ lat: 0, lon: 180 }), 2)).toEqual(expectedIds);
  });
});

describe.each(['/finds/latest?', '/finds/mine?', getNearbyPath(ORDINO)])('paging %s', (path) => {
  it('returns each find once when all have the same time', async () => {
    server.setTime('2026-10-01T08:00:00Z');
    const findIds = await Promise.all(Array.from({ length: 7 }, () => postFindAt(ORDINO)));

    expect(await listIds(ana, path, 2)).toEqual(findIds.sort().reverse());
  });

  it('is not shifted by a find that is posted between two pages', async () => {
    server.setTime('2026-10-01T08:00:00.001Z');
    const oldestId = await postFindAt(ORDINO);
    server.setTime('2026-10-01T08:00:00.002Z');
    await postFindAt(ORDINO);
    const { nextCursor } = (await ana.request('GET', `${path}&limit=1`)).json();
    server.setTime('2026-10-01T08:00:00.003Z');
    await postFindAt(ORDINO);

    const response = await ana.request('GET', `${path}&cursor=${nextCursor}`);

    expect(response.json()).toMatchObject({ items: [{ id: oldestId }], nextCursor: null });
  });

  it('rejects a malformed cursor', async () => {
    expect((await ana.request('GET', `${path}&cursor=abc`)).json().code).toBe('validation_failed');
  });
});
