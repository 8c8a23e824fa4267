import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { CatalogSnapshot } from '@pinecap/contracts/species';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createSolidImage } from '../../../../test/support/sample-photo.ts';
import {
  createTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/support/test-server.ts';
import type { ManifestPhoto } from '../../lib/photo-manifest.ts';
import { importReferencePhotos } from './index.ts';

const SCIENTIFIC = 'Collybia nuda';

let server: TestServer;
let user: TestUser;
let photoDirectory: string;

beforeAll(async () => {
  server = await createTestServer();
  user = await server.createUser();
  photoDirectory = await mkdtemp(join(tmpdir(), 'pinecap-reference-photos-'));
  await createSolidImage(60, 40).toFile(join(photoDirectory, 'small.webp'));
  await createSolidImage(600, 400)
    .withMetadata({ orientation: 6 })
    .toFile(join(photoDirectory, 'large.jpg'));
  await writeFile(join(photoDirectory, 'damaged.jpg'), Buffer.alloc(100_000));
});
beforeEach(() => server.dependencies.database.deleteFrom('speciesPhotos').execute());
afterAll(() => Promise.all([server.close(), rm(photoDirectory, { recursive: true })]));

function importPhotos(files: string[], overrides: Partial<ManifestPhoto> = {}) {
  const manifest = files.map((file) => ({
    file,
    absolutePath: join(photoDirectory, file),
    split: '',
    scientificName: SCIENTIFIC,
    author: `Author of ${file}`,
    license: 'CC BY',
    origin: '',
    ...overrides,
  }));
  return importReferencePhotos(server.dependencies, manifest);
}

async function getSnapshot(): Promise<CatalogSnapshot> {
  return (await user.request('GET', '/species/catalog')).json();
}

async function getPhoto() {
  return (await getSnapshot()).photos[SCIENTIFIC];
}

test('publishes the first high-resolution photo with its author and licence', async () => {
  await importPhotos(['small.webp', 'large.jpg']);

  expect(await getPhoto()).toMatchObject({ author: 'Author of large.jpg', license: 'CC BY' });
});

test.each([
  { size: 'full', width: 400, height: 600 },
  { size: 'thumbnail', width: 192, height: 192 },
])('serves the $size size upright and without metadata', async ({ size, ...dimensions }) => {
  await importPhotos(['large.jpg']);

  const response = await user.request('GET', `${(await getPhoto())?.url}?size=${size}`);

  const { width, height, exif } = await sharp(response.rawPayload).metadata();
  expect({ width, height, exif }).toEqual({ ...dimensions, exif: undefined });
});

test('accepts a synonym as scientific_name', async () => {
  await importPhotos(['small.webp'], { scientificName: 'Lepista nuda' });

  expect(await getPhoto()).toBeDefined();
});

test('accepts a public-domain photo without an author', async () => {
  await importPhotos(['small.webp'], { author: '', license: 'CC0' });

  expect(await getPhoto()).toMatchObject({ author: 'unknown author', license: 'CC0' });
});

test('falls back to the next photo when the first is damaged', async () => {
  await importPhotos(['damaged.jpg', 'small.webp']);

  expect(await getPhoto()).toMatchObject({ author: 'Author of small.webp' });
});

test.each([
  ['missing.jpg', {}, 'missing.jpg: ENOENT'],
  ['small.webp', { author: '' }, 'author and license must not be empty'],
  ['small.webp', { scientificName: 'Pinus nigra' }, '"Pinus nigra" is not in the catalog'],
])('skips %s with %j and gives the reason', async (file, overrides, expectedWarning) => {
  const { importedCount, warnings } = await importPhotos([file], overrides);

  expect(importedCount).toBe(0);
  expect([...warnings]).toEqual([expect.stringContaining(expectedWarning)]);
});

test('changes the catalog version when a photo is added', async () => {
  const { version } = await getSnapshot();

  await importPhotos(['small.webp']);

  expect((await getSnapshot()).version).not.toBe(version);
});

test('keeps the catalog version when an import is repeated', async () => {
  await importPhotos(['small.webp']);
  const { version } = await getSnapshot();

  await importPhotos(['small.webp']);

  expect((await getSnapshot()).version).toBe(version);
});

test('stops serving a replaced photo', async () => {
  await importPhotos(['small.webp']);
  const replacedUrl = String((await getPhoto())?.url);

  await importPhotos(['large.jpg']);

  expect((await user.request('GET', replacedUrl)).json()).toMatchObject({
    message: 'reference photo not found',
  });
});
