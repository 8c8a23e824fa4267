import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { listIds, saveSpot } from '../../../../test/support/community.ts';
import { createTestServer } from '../../../../test/support/test-server.ts';

const server = await createTestServer();
const [owner, viewer] = [await server.createUser(), await server.createUser()];
afterAll(server.close);
beforeEach(async () => {
  await server.dependencies.database.deleteFrom('spots').execute();
});

describe('GET /wall/spots', () => {
  it('orders by great-circle distance, across the antimeridian', async () => {
    const middleId = await saveSpot(owner, { onWall: true, lat: 0, lon: 178 });
    const nearestId = await saveSpot(owner, { onWall: true, lat: 0, lon: -179.9 });
    const farthestId = await saveSpot(owner, { onWall: true, lat: 0, lon: 10 });

    const spotIds = await listIds(viewer, '/wall/spots?lat=0&lon=179.9', 1);

    expect(spotIds).toEqual([nearestId, middleId, farthestId]);
  });

  it('returns each spot once when all are at the same distance', async () => {
    const spotIds = await Promise.all(
      Array.from({ length: 5 }, () => saveSpot(owner, { onWall: true })),
    );

    expect(await listIds(viewer, '/wall/spots?lat=40&lon=2', 2)).toEqual(spotIds.sort());
  });

  it('rejects lat without lon', async () => {
    expect((await viewer.request('GET', '/wall/spots?lat=40')).statusCode).toBe(400);
  });
});
