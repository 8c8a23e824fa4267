import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/support/test-server.ts';
import { type AdFields, AdInventory } from './ad-inventory.service.ts';

const server = await createTestServer();
const inventory = new AdInventory(server.dependencies);
const user = await server.createUser();
afterAll(server.close);
beforeEach(() => server.dependencies.pool.query('delete from ads'));

const image = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'tan' } })
  .png()
  .toBuffer();

function createBox(type: string, payload: Buffer): Buffer {
  const header = Buffer.alloc(8);
  header.writeUInt32BE(header.length + payload.length);
  header.write(type, 4);
  return Buffer.concat([header, payload]);
}

function createMp4(durationSeconds = 15, isFastStart = true): Buffer {
  const movieHeader = Buffer.alloc(100);
  movieHeader.writeUInt32BE(1000, 12);
  movieHeader.writeUInt32BE(durationSeconds * 1000, 16);
  const moov = createBox('moov', createBox('mvhd', movieHeader));
  const mdat = createBox('mdat', Buffer.alloc(64, 'frames'));
  const ftyp = createBox('ftyp', Buffer.from('isom'));
  return Buffer.concat(isFastStart ? [ftyp, moov, mdat] : [ftyp, mdat, moov]);
}

function addAd(changes: Partial<AdFields> = {}, bytes: Buffer = image) {
  const texts = { advertiser: 'Osier', headline: 'Baskets', linkUrl: 'https://baskets.example/' };
  return inventory.addAd({ placement: 'banner', ...texts, ...changes }, bytes);
}

async function getNextAd(placement = 'banner', requestingUser = user) {
  return (await requestingUser.request('GET', `/ads/next?placement=${placement}`)).json().ad;
}

describe('serving', () => {
  it('returns null for a placement without a creative', async () => {
    await addAd();

    expect(await getNextAd('video')).toBeNull();
  });

  it('serves a banner image without a token, at the size of the banner', async () => {
    await addAd();

    const response = await server.api.inject((await getNextAd()).mediaUrl);

    expect(response.headers['content-type']).toBe('image/webp');
    expect(await sharp(response.rawPayload).metadata()).toMatchObject({ width: 192, height: 192 });
  });

  it.each([
    ['bytes=0-1', 0, 1],
    ['bytes=150-', 150, 199],
    ['bytes=-20', 180, 199],
    ['bytes=190-999', 190, 199],
  ])('serves the range %s of a video', async (range, first, last) => {
    const id = await addAd({ placement: 'video' }, createMp4());

    const response = await server.api.inject({ url: `/ads/${id}/media`, headers: { range } });

    expect(response.statusCode).toBe(206);
    expect(response.headers['content-range']).toBe(`bytes ${first}-${last}/200`);
    expect(response.rawPayload).toEqual(createMp4().subarray(first, last + 1));
  });

  it.each(['bytes=200-', 'bytes=9-1', 'bytes=-', 'lines=1-2'])(
    'ignores the range %s',
    async (range) => {
      const id = await addAd({ placement: 'video' }, createMp4());

      const response = await server.api.inject({ url: `/ads/${id}/media`, headers: { range } });

      expect(response.statusCode).toBe(200);
    },
  );

  it('hides a reported ad from its reporter only', async () => {
    const id = await addAd();

    await user.request('PUT', `/ads/${id}/report`, { reason: 'misleading' });

    expect(await getNextAd()).toBeNull();
    expect(await getNextAd('banner', await server.createUser())).toMatchObject({ id });
  });
});

describe('inventory', () => {
  it('lists the views, taps and reports of an ad', async () => {
    const id = await addAd();

    for (const type of ['view', 'view', 'tap']) {
      await user.request('POST', `/ads/${id}/events`, { type });
    }
    await user.request('PUT', `/ads/${id}/report`, { reason: 'offensive' });

    expect(await inventory.listAds()).toMatchObject([
      { id, viewCount: '2', tapCount: '1', reports: [{ reason: 'offensive', reportCount: '1' }] },
    ]);
  });

  it('stops serving the media of a removed ad', async () => {
    const id = await addAd();
    await server.api.inject(`/ads/${id}/media`);

    await inventory.removeAd(id);

    expect((await server.api.inject(`/ads/${id}/media`)).statusCode).toBe(404);
  });

  it('names an unknown id', async () => {
    await expect(inventory.removeAd('7')).rejects.toThrow('no ad has the id 7');
  });

  it.each<[string, Partial<AdFields>, Buffer]>([
    ['must be an https URL', { linkUrl: 'tel:112' }, image],
    ['headline', { headline: 'x'.repeat(41) }, image],
    ['needs a JPEG, PNG or WebP image', {}, createMp4()],
    ['needs a complete MP4 file', { placement: 'video' }, image],
    ['needs a complete MP4 file', { placement: 'video' }, createMp4().subarray(0, 180)],
    ['faststart', { placement: 'video' }, createMp4(15, false)],
    ['lasts 31 s', { placement: 'video' }, createMp4(31)],
  ])('refuses a creative with the message "%s"', async (expectedMessage, changes, bytes) => {
    await expect(addAd(changes, bytes)).rejects.toThrow(expectedMessage);
  });
});
