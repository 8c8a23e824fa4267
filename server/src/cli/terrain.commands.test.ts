import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { afterAll, expect, it } from 'vitest';
import {
  createGrid,
  getRegionBounds,
  RegionFiles,
} from '../../../test/fixtures/terrain/region-files.ts';
import { createTestServer } from '../../../test/support/test-server.ts';
import { importRegion } from '../modules/terrain/import/import-region.ts';

const CENTER = { lat: 42.5, lon: 1.95 };
const GRID = createGrid(getRegionBounds(CENTER));
const DEM_TILE = 'Copernicus_DSM_COG_10_N42_00_E001_00_DEM';

const server = await createTestServer();
const { settings } = server.dependencies;
const user = await server.createUser();
const files = new RegionFiles(settings.dataDirectory);

// The road also crosses the tile N42 E002, which the publisher lacks, like one of open sea.
const road = [CENTER, { lat: 42.5, lon: 2.02 }];
const pathsByUrl: Record<string, string> = {
  '/europe/andorra-latest.osm.pbf': files.writeOsm((osm) =>
    osm.addLine(road, { highway: 'primary' }),
  ),
  [`/${DEM_TILE}/${DEM_TILE}.tif`]: files.writeElevation(GRID, () => 2000),
  '/Forest-Type-layer.tif': files.writeConifers(GRID, () => 1),
};
const publisher = createServer(({ url = '' }, response) => {
  const path = pathsByUrl[url];
  if (url === '/stalled.tif') publisher.emit('stalled');
  else if (path) response.end(readFileSync(path));
  else response.writeHead(404).end();
});
await once(publisher.listen(0, '127.0.0.1'), 'listening');
const publisherUrl = `http://127.0.0.1:${(publisher.address() as AddressInfo).port}`;

afterAll(async () => {
  publisher.close();
  await server.close();
});

function runImport(name: string, coniferFileName = 'Forest-Type-layer.tif') {
  const commandArguments = ['--import', 'tsx', 'server/src/cli/main.ts', 'import-region', name];
  return promisify(execFile)(process.execPath, commandArguments, {
    env: {
      ...process.env,
      DATABASE_URL: settings.databaseUrl,
      DATA_DIRECTORY: settings.dataDirectory,
      GEOFABRIK_URL: publisherUrl,
      COPERNICUS_DEM_URL: publisherUrl,
      FOREST_TYPE_URL: `${publisherUrl}/${coniferFileName}`,
    },
  });
}

async function getTerrain() {
  return (await user.request('GET', `/terrain?lat=${CENTER.lat}&lon=${CENTER.lon}`)).json();
}

it('downloads all three datasets of a Geofabrik name for a running server', async () => {
  await runImport('europe/andorra');

  expect(await getTerrain()).toMatchObject({ elevationMeters: 2000, coniferCoverPercent: 100 });
});

it('names the address of an unknown Geofabrik name', async () => {
  await expect(runImport('europe/atlantis')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('/europe/atlantis-latest.osm.pbf (HTTP 404)'),
  });
});

it('keeps the old data after Ctrl-C', async () => {
  await importRegion(
    server.dependencies,
    files.createImport('europe/andorra', CENTER, () => 1000),
  );
  const command = runImport('europe/andorra', 'stalled.tif');
  await once(publisher, 'stalled');

  command.child.kill('SIGINT');

  await expect(command).rejects.toMatchObject({ code: 130 });
  expect(await getTerrain()).toMatchObject({ elevationMeters: 1000 });
});
