import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createFriends,
  listIds,
  ORDINO,
  postFind,
  saveSpot,
  uploadPhoto,
} from '../../../../test/support/community.ts';
import { createSolidImage } from '../../../../test/support/sample-photo.ts';
import { createTestServer, type TestUser } from '../../../../test/support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

describe('PUT /finds/:id', () => {
  it('makes a find private by default', async () => {
    expect(await postFind(await server.createUser())).toMatchObject({ visibility: 'private' });
  });

  it('does not restore a deleted find on a delayed retry', async () => {
    const ana = await server.createUser();
    const find = await postFind(ana);
    await ana.request('DELETE', `/finds/${find.id}`);

    await ana.request('PUT', `/finds/${find.id}`, find);

    expect(await listIds(ana, '/finds/mine')).toEqual([]);
  });

  it('returns the same find on a retry', async () => {
    const ana = await server.createUser();
    const find = await postFind(ana);

    const retry = await ana.request('PUT', `/finds/${find.id}`, find);

    expect(retry.json()).toEqual(find);
    expect(await listIds(ana, '/finds/mine')).toEqual([find.id]);
  });

  it("answers another account's photoId like an unknown one", async () => {
    const { ana, marc } = await createFriends(server);
    const { photoId } = await postFind(marc, { visibility: 'public' });

    const response = await postFind(ana, { photoId });

    expect(response).toMatchObject({ code: 'not_found' });
    expect(response).toEqual(await postFind(ana, { photoId: randomUUID() }));
  });

  it.each([{ lat: 90.1 }, { lon: -181 }, { species: ' ' }, { species: 'a\0' }])(
    'rejects %j and names the field',
    async (values) => {
      expect(await postFind(await server.createUser(), values)).toEqual({
        code: 'validation_failed',
        message: expect.stringContaining(Object.keys(values).join()),
      });
    },
  );
});

describe('the photo of a find', () => {
  it.each(['photoUrl', 'thumbnailUrl'] as const)('has no GPS metadata at %s', async (field) => {
    const ana = await server.createUser();
    const jpeg = await createSolidImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 33/1 21/1' } })
      .jpeg()
      .toBuffer();
    const find = await postFind(ana, { photoId: await uploadPhoto(ana, jpeg) });

    const response = await ana.request('GET', find[field]);

    const { format, exif, xmp, iptc } = await sharp(response.rawPayload).metadata();
    expect({ format, exif, xmp, iptc }).toEqual({ format: 'jpeg' });
  });

  it('must not be stored by a cache', async () => {
    const ana = await server.createUser();

    const response = await ana.request('GET', (await postFind(ana)).photoUrl);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('is not served through another, public find', async () => {
    const { ana, marc } = await createFriends(server);
    const privateFind = await postFind(marc);
    const publicFind = await postFind(marc, { visibility: 'public' });

    const response = await ana.request(
      'GET',
      `/finds/${publicFind.id}/photos/${privateFind.photoId}`,
    );

    expect(response.statusCode).toBe(404);
  });

  it('requires a token even when the find is public', async () => {
    const find = await postFind(await server.createUser(), { visibility: 'public' });

    expect((await server.api.inject(find.photoUrl)).statusCode).toBe(401);
  });
});

describe('ending a friendship', () => {
  const LIST_PATHS = [
    '/friends/spots',
    '/wall/spots',
    '/finds/latest',
    `/finds/nearby?lat=${ORDINO.lat}&lon=${ORDINO.lon}`,
  ];

  /** Shares a find and a spot. Returns a function that counts the routes that reveal either. */
  async function shareContent(owner: TestUser, visibility: 'friends' | 'public') {
    const find = await postFind(owner, { visibility });
    const spotId = await saveSpot(owner, { sharedFriends: true, onWall: visibility === 'public' });
    const itemPaths = [
      `/finds/${find.id}`,
      find.photoUrl,
      find.thumbnailUrl,
      `/shared-spots/${spotId}`,
    ];
    return async (viewer: TestUser) => {
      const lists = await Promise.all(LIST_PATHS.map((path) => listIds(viewer, path)));
      const items = await Promise.all(itemPaths.map((path) => viewer.request('GET', path)));
      return (
        lists.filter((ids) => ids.includes(find.id) || ids.includes(spotId)).length +
        items.filter(({ statusCode }) => statusCode !== 404).length
      );
    };
  }

  it('by removal hides friends-only content on every route', async () => {
    const { ana, marc } = await createFriends(server);
    const countRevealingRoutes = await shareContent(ana, 'friends');
    expect(await countRevealingRoutes(marc)).toBe(7);

    await ana.request('DELETE', `/friends/${marc.id}`);

    expect(await countRevealingRoutes(marc)).toBe(0);
  });

  it('by a block hides public content on every route', async () => {
    const { ana, marc } = await createFriends(server);
    const countRevealingRoutes = await shareContent(ana, 'public');
    expect(await countRevealingRoutes(marc)).toBe(8);

    await ana.request('PUT', `/blocks/${marc.id}`);

    expect(await countRevealingRoutes(marc)).toBe(0);
  });
});
