import { type Coverage, TILE_LAYERS } from '@pinecap/contracts/terrain';
import { importRegion } from '@pinecap/server/modules/terrain/import/import-region.ts';
import { listRegions } from '@pinecap/server/modules/terrain/index.ts';
import { afterAll, expect, it } from 'vitest';
import { RegionFiles } from '../../../test/fixtures/terrain/region-files.ts';
import { decodeTile, getTileAt, getTilePath } from '../../../test/fixtures/terrain/tile-pixels.ts';
import { createTestServer } from '../../../test/support/test-server.ts';
import { SAMPLE_AREA_CENTER } from '../sample-area.ts';
import { seedTerrain } from './index.ts';

const server = await createTestServer();
const { database, settings } = server.dependencies;
await seedTerrain(server.dependencies, '');
afterAll(server.close);

it.each(TILE_LAYERS)('shows the %s layer at the centre of the sample area', async (layer) => {
  const response = await server.api.inject(getTilePath(layer, getTileAt(SAMPLE_AREA_CENTER, 13)));

  expect((await decodeTile(response.rawPayload)).isTransparent).toBe(false);
});

it('credits all data as "Sample terrain"', async () => {
  const user = await server.createUser();

  const { areas } = (await user.request('GET', '/terrain/coverage')).json<Coverage>();

  expect(new Set(areas.map(({ credit }) => credit))).toEqual(new Set(['Sample terrain']));
});

it('removes the sample when a real region is imported', async () => {
  const files = new RegionFiles(settings.dataDirectory);

  await importRegion(server.dependencies, files.createImport('real', SAMPLE_AREA_CENTER));

  await expect
    .poll(() => listRegions(database), { timeout: 60_000 })
    .toMatchObject([{ name: 'real' }]);
});
