import sharp from 'sharp';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { createSampleJpeg, createSolidImage } from '../../../../test/support/sample-photo.ts';
import { createTestServer } from '../../../../test/support/test-server.ts';
import { PhotosService } from './photos.service.ts';

const server = await createTestServer();
const user = await server.createUser();
const photos = new PhotosService(server.dependencies);
afterAll(server.close);

async function uploadAndReadMetadata(upload: Buffer, size: 'full' | 'thumbnail') {
  const response = await user.request('POST', '/photos', upload);
  return sharp(await photos.readPhoto(response.json().id, size)).metadata();
}

describe('POST /photos', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('stores a %s upload as JPEG', async (format) => {
    const upload = await createSolidImage().toFormat(format).toBuffer();

    expect(await uploadAndReadMetadata(upload, 'full')).toMatchObject({
      format: 'jpeg',
      width: 64,
    });
  });

  it('applies the EXIF orientation', async () => {
    const upload = await createSolidImage(64, 48)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    expect(await uploadAndReadMetadata(upload, 'full')).toMatchObject({ width: 48, height: 64 });
  });

  it.each(['full', 'thumbnail'] as const)('strips GPS metadata from the %s size', async (size) => {
    const upload = await createSolidImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 33/1 0/1' } })
      .jpeg()
      .toBuffer();

    expect((await uploadAndReadMetadata(upload, size)).exif).toBeUndefined();
  });

  it.each([
    ['an empty body', async () => Buffer.alloc(0)],
    ['a truncated JPEG', async () => (await createSampleJpeg()).subarray(0, 200)],
    ['a GIF', () => createSolidImage().gif().toBuffer()],
    ['JSON', async () => ({ photo: 'text' })],
  ])('answers invalid_photo to %s', async (_description, createBody) => {
    const response = await user.request('POST', '/photos', await createBody());

    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_photo']);
  });

  it.each([
    ['10 MB', async () => Buffer.alloc(10 * 1024 * 1024 + 1)],
    ['50 megapixels', () => createSolidImage(7100, 7100).jpeg({ quality: 1 }).toBuffer()],
  ])('answers photo_too_large above %s', async (_description, createBody) => {
    const response = await user.request('POST', '/photos', await createBody());

    expect([response.statusCode, response.json().code]).toEqual([413, 'photo_too_large']);
  });

  it('answers service_unavailable when the photo store fails', async () => {
    vi.spyOn(server.dependencies.photoStore, 'putObject').mockRejectedValueOnce(
      new Error('disk full'),
    );

    const response = await user.request('POST', '/photos', await createSampleJpeg());

    expect(response.json().code).toBe('service_unavailable');
  });
});
