import { containsPoint, type Coverage, TILE_LAYERS } from '@pinecap/contracts/terrain';
import { importRegion } from '@pinecap/server/modules/terrain/import/import-region.ts';
import { afterAll, expect, it } from 'vitest';
import { getAndorraImport } from '../../dev/seed/terrain/andorra.ts';
import { measureReadoutErrors } from '../fixtures/terrain/reference-points.ts';
import { decodeTile, getTileAt, getTilePath } from '../fixtures/terrain/tile-pixels.ts';
import { getReferencePath } from '../support/reference-data.ts';
import { createTestServer } from '../support/test-server.ts';

const ORDINO = { lat: 42.556, lon: 1.533 };

const andorra = getAndorraImport(getReferencePath('geo'));
const server = await createTestServer();
afterAll(server.close);
const user = await server.createUser();
await importRegion(server.dependencies, { ...andorra, isQuiet: true });
const maxErrors = await measureReadoutErrors(async (path) =>
  (await user.request('GET', path)).json(),
);

it.each([
  ['elevationMeters', 2],
  ['slopeDegrees', 1],
  ['aspectDegrees', 3],
] as const)('keeps %s within %i of GDAL at every reference point', (field, tolerance) => {
  expect(maxErrors[field]).toBeLessThanOrEqual(tolerance);
});

it.each(TILE_LAYERS)('draws the %s layer at Ordino', async (layer) => {
  const response = await server.api.inject(getTilePath(layer, getTileAt(ORDINO, 14)));

  expect((await decodeTile(response.rawPayload)).isTransparent).toBe(false);
});

it('has only elevation data for Berga, outside the extract', async () => {
  const { areas } = (await user.request('GET', '/terrain/coverage')).json<Coverage>();

  const bergaAreas = areas.filter(({ boxes }) =>
    boxes.some((box) => containsPoint(box, { lat: 42.1, lon: 1.85 })),
  );

  expect(bergaAreas.map(({ dataset }) => dataset)).toEqual(['elevation']);
});

it.each([
  ['Bony de les Neres', 'mountain'],
  ["Coll d'Ordino", 'pass'],
  ['Font de la Navina', 'spring'],
])('finds %s as a %s', async (name, kind) => {
  const response = await user.request('GET', `/places?query=${encodeURIComponent(name)}`);

  expect(response.json().items[0]).toMatchObject({ name, kind });
});
