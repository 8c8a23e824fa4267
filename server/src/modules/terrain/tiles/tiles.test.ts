import { type Coverage, TILE_LAYERS } from '@pinecap/contracts/terrain';
import { afterAll, expect, it } from 'vitest';
import { RegionFiles } from '../../../../../test/fixtures/terrain/region-files.ts';
import {
  decodeTile,
  getTileAt,
  getTilePath,
} from '../../../../../test/fixtures/terrain/tile-pixels.ts';
import { createTestServer } from '../../../../../test/support/test-server.ts';
import { importRegion } from '../import/import-region.ts';

const CENTER = { lat: 42.5, lon: 1.5 };
const CANADA = { lat: 51.18, lon: -115.57 };
const ELEVATION_PATH = getTilePath('elevation', getTileAt(CENTER, 14));

const server = await createTestServer();
const user = await server.createUser();
const files = new RegionFiles(server.dependencies.settings.dataDirectory);
await importRegion(
  server.dependencies,
  files.createImport('test', CENTER, () => 1000),
);
afterAll(server.close);

async function getTile(path: string) {
  return decodeTile((await server.api.inject(path)).rawPayload);
}

async function getTerrariumMeters(path: string): Promise<number> {
  const [red = 0, green = 0, blue = 0] = (await getTile(path)).getPixel(128, 128);
  return red * 256 + green + blue / 256 - 32_768;
}

it('draws a 512-pixel tile for a request without a token', async () => {
  const tile = await getTile(getTilePath('roads', getTileAt(CENTER, 14)));

  expect(tile).toMatchObject({ width: 512, isTransparent: false });
});

it.each(TILE_LAYERS)('serves a transparent %s tile where there is no data', async (layer) => {
  expect((await getTile(getTilePath(layer, getTileAt(CANADA, 12)))).isTransparent).toBe(true);
});

it.each([0, 4, 22])('serves every layer at zoom %i', async (zoom) => {
  const paths = TILE_LAYERS.map((layer) => getTilePath(layer, getTileAt(CENTER, zoom)));

  const responses = await Promise.all(paths.map((path) => server.api.inject(path)));

  expect(responses.map(({ statusCode }) => statusCode)).toEqual(paths.map(() => 200));
});

it.each([
  'roads/23/0/0',
  'roads/-1/0/0',
  'roads/2/4/0',
  'roads/2/0/4',
  'roads/2/1.5/0',
  'roads/2/x/0',
  'roads/2/99999999999999999999/0',
  'mushrooms/2/0/0',
])('rejects the tile %s', async (address) => {
  const response = await server.api.inject(`/tiles/${address}.png`);

  expect([response.statusCode, response.json().code]).toEqual([400, 'validation_failed']);
});

it('lets clients keep a tile whose URL has the current version', async () => {
  const { version } = (await user.request('GET', '/terrain/coverage')).json<Coverage>();

  const response = await server.api.inject(`${ELEVATION_PATH}?version=${version}`);

  expect(response.headers['cache-control']).toContain('immutable');
});

it('encodes missing elevation as sea level', async () => {
  expect(await getTerrariumMeters(getTilePath('elevation', getTileAt(CANADA, 12)))).toBe(0);
});

it('replaces a cached tile after an import', async () => {
  expect(await getTerrariumMeters(ELEVATION_PATH)).toBe(1000);

  await importRegion(
    server.dependencies,
    files.createImport('test', CENTER, () => 2000),
  );

  await expect.poll(() => getTerrariumMeters(ELEVATION_PATH), { timeout: 60_000 }).toBe(2000);
});
