import { readFileSync } from 'node:fs';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { encodeOsmFile } from '../../../../../dev/seed/terrain/osm-writer.ts';
import {
  createGrid,
  getRegionBounds,
  RegionFiles,
} from '../../../../../test/fixtures/terrain/region-files.ts';
import { createSolidImage } from '../../../../../test/support/sample-photo.ts';
import { createTestServer } from '../../../../../test/support/test-server.ts';
import { importRegion, type RegionImport, removeRegion } from './import-region.ts';

/** The origin of EPSG:3035, where it has the coordinates 4,321,000 and 3,210,000. */
const CENTER = { lat: 52, lon: 10 };
const GRID = createGrid(getRegionBounds(CENTER));

const server = await createTestServer();
const { dependencies } = server;
const user = await server.createUser();
const files = new RegionFiles(dependencies.settings.dataDirectory);
const original = files.createImport('test', CENTER, () => 1000);
const replacement = files.createImport('test', CENTER, () => 2000);
const plainTiff = await createSolidImage().toColourspace('b-w').tiff().toBuffer();
beforeEach(() => importRegion(dependencies, original));
afterAll(server.close);

async function getElevation(): Promise<number | undefined> {
  return (await user.request('GET', '/terrain?lat=52&lon=10')).json().elevationMeters;
}

function listPlaces() {
  return dependencies.database
    .selectFrom('places')
    .select(['kind', 'name'])
    .orderBy('id')
    .execute();
}

function importReplacement(inputs: Partial<RegionImport>) {
  return importRegion(dependencies, { ...replacement, ...inputs });
}

function truncateFile(path: string): string {
  return files.writeFile('truncated', readFileSync(path).subarray(0, -20));
}

describe('importRegion', () => {
  it('replaces the region of the same name', async () => {
    await importReplacement({ elevation: [] });

    expect(await getElevation()).toBeUndefined();
  });

  it('prefers the newer region where two overlap', async () => {
    const otherGrid = createGrid(getRegionBounds(CENTER), 0.002);
    await importReplacement({
      name: 'other',
      elevation: [files.writeElevation(otherGrid, () => 3000)],
    });

    expect(await getElevation()).toBe(3000);
    await removeRegion(dependencies, 'other');
  });

  it('replaces the named peaks, passes, springs and hamlets in the gazetteer', async () => {
    const osm = files.writeOsm((builder) => {
      builder.addNode(CENTER, { natural: 'peak', name: 'Casamanya' });
      builder.addNode(CENTER, { mountain_pass: 'yes', name: 'Coll d’Ordino' });
      builder.addNode(CENTER, { natural: 'spring', name: 'Font\0 Freda' });
      builder.addNode(CENTER, { place: 'hamlet', name: 'Arans' });
      builder.addNode(CENTER, { natural: 'peak' });
    });

    await importReplacement({ osm });

    expect(await listPlaces()).toEqual([
      { kind: 'mountain', name: 'Casamanya' },
      { kind: 'pass', name: 'Coll d’Ordino' },
      { kind: 'spring', name: 'Font Freda' },
      { kind: 'hamlet', name: 'Arans' },
    ]);
  });

  it('reads the tie point of a PixelIsPoint file as the centre of a cell', async () => {
    const path = files.writeElevation(GRID, ({ lon }) => 3000 + 40_000 * (lon - 10), {
      GTRasterTypeGeoKey: 2,
      ModelTiepoint: [0, 0, 0, GRID.west + GRID.lonStep / 2, GRID.north - GRID.latStep / 2, 0],
    });

    await importReplacement({ elevation: [path] });

    expect(await getElevation()).toBe(3000);
  });

  it('reprojects an elevation file', async () => {
    const grid = {
      west: 4_319_000,
      north: 3_212_000,
      lonStep: 50,
      latStep: 50,
      width: 80,
      height: 80,
    };
    const path = files.writeElevation(grid, ({ lon: easting }) => (easting - 4_319_000) / 4, {
      GTModelTypeGeoKey: 1,
      ProjectedCSTypeGeoKey: 3035,
      GeographicTypeGeoKey: undefined,
    });

    await importReplacement({ elevation: [path] });

    expect(await getElevation()).toBeCloseTo(500, 0);
  });

  it('stores no conifers outside Europe', async () => {
    const banff = { lat: 51.18, lon: -115.57 };
    const conifers = files.writeConifers(createGrid(getRegionBounds(banff)), () => 2);

    const { areas } = await importReplacement({ ...files.createImport('test', banff), conifers });

    expect(areas.map(({ dataset }) => dataset)).toEqual(['osm', 'elevation']);
  });

  const unsortedNodes = [2, 1].map((id) => ({ type: 'node' as const, id, ...CENTER }));
  it.each<[string, Partial<RegionImport>]>([
    ['does not exist', { osm: 'missing.osm.pbf' }],
    ['is not a file', { osm: dependencies.settings.dataDirectory }],
    ['is not an OpenStreetMap PBF file', { osm: files.writeFile('page.pbf', '<html>404</html>') }],
    ['is not an OpenStreetMap PBF file', { osm: files.writeFile('empty.pbf', '') }],
    ['is truncated', { osm: truncateFile(replacement.osm) }],
    ['has no road, trail, water or place', { osm: files.writeOsm(() => {}) }],
    ['osmium sort', { osm: files.writeFile('unsorted.pbf', encodeOsmFile(unsortedNodes)) }],
    ['is not a readable GeoTIFF', { elevation: [replacement.osm] }],
    ['is truncated', { elevation: [truncateFile(replacement.elevation[0]!)] }],
    ['has no coordinate reference system', { elevation: [files.writeFile('a.tif', plainTiff)] }],
    ['found an 8-bit image', { elevation: [files.writeConifers(GRID, () => 2)] }],
    ['has no elevation between', { elevation: [files.writeElevation(GRID, () => -9999)] }],
    ['Pass --conifer-classes', { conifers: files.writeConifers(GRID, () => 2, 'trees.tif') }],
    ['value 77 is not a class', { conifers: files.writeConifers(GRID, () => 77) }],
    ['does not overlap', { conifers: files.writeConifers({ ...GRID, west: 20 }, () => 2) }],
  ])('keeps the old data after the error "%s"', async (message, inputs) => {
    await expect(importReplacement(inputs)).rejects.toThrow(message);

    expect(await getElevation()).toBe(1000);
  });
});

describe('removeRegion', () => {
  it('removes the terrain and the places', async () => {
    await removeRegion(dependencies, 'test');

    expect([await getElevation(), await listPlaces()]).toEqual([undefined, []]);
  });
});
