import type { Point } from '@pinecap/contracts/common';
import type { TileLayer } from '@pinecap/contracts/terrain';
import { afterAll, describe, expect, it } from 'vitest';
import type { OsmBuilder } from '../../../../../dev/seed/terrain/osm-builder.ts';
import {
  createGrid,
  getRegionBounds,
  RegionFiles,
} from '../../../../../test/fixtures/terrain/region-files.ts';
import {
  decodeTile,
  getPixelPoint,
  getTileAt,
} from '../../../../../test/fixtures/terrain/tile-pixels.ts';
import { createTestServer } from '../../../../../test/support/test-server.ts';
import { importRegion, type RegionImport } from '../import/import-region.ts';
import { renderTile } from './render-tile.ts';
import { TileData } from './tile-data.ts';

const CENTER = { lat: 50, lon: 10 };
const TILE = getTileAt(CENTER, 13);
const EAST_TILE = { ...TILE, x: TILE.x + 1 };

const server = await createTestServer();
const files = new RegionFiles(server.dependencies.settings.dataDirectory);
const data = new TileData(server.dependencies.database);
afterAll(server.close);

const getPoint = (x: number, y: number) => getPixelPoint(TILE, x, y);
const getPlaneMeters = ({ lat, lon }: Point) => 3000 + 20_000 * (lat - 50) - 10_000 * (lon - 10);

function importFiles(inputs: Partial<RegionImport>) {
  return importRegion(server.dependencies, { ...files.createImport('test', CENTER), ...inputs });
}

function importOsm(addElements: (builder: OsmBuilder) => void) {
  return importFiles({ osm: files.writeOsm(addElements) });
}

async function drawLayer(layer: TileLayer, tile = TILE) {
  return decodeTile(await renderTile(data, { ...tile, layer, units: 'metric' }));
}

/** Returns the largest difference in alpha between the pixels on both sides of a tile edge. */
async function measureSeam(layer: TileLayer): Promise<number> {
  const westAlphas = (await drawLayer(layer)).getColumnAlphas(511);
  const eastAlphas = (await drawLayer(layer, EAST_TILE)).getColumnAlphas(0);
  expect(Math.max(...westAlphas)).toBeGreaterThan(0);
  return Math.max(...westAlphas.map((alpha, y) => Math.abs(alpha - eastAlphas[y]!)));
}

function createSquare(x: number, y: number, radius: number): Point[] {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ] as const;
  return corners.map(([east, south]) => getPoint(x + east * radius, y + south * radius));
}

describe('elevation layers', () => {
  it.each([
    ['hillshade', 4],
    ['contours', 40],
  ] as const)('continues the %s layer across a tile edge', async (layer, maxDifference) => {
    const getMeters = ({ lat }: Point) => 1000 + 200 * Math.sin(300 * lat);
    await importFiles(files.createImport('test', CENTER, getMeters));

    expect(await measureSeam(layer)).toBeLessThanOrEqual(maxDifference);
  });

  it.each([
    ['the same grid', 50, 0.001],
    ['a shared row', 49.999, 0.001],
    ['different column counts', 50, 0.0015],
  ])('shades a plane evenly across files with %s', async (_description, south, lonStep) => {
    const grids = [
      createGrid([9.94, 49.94, 10.06, 50]),
      createGrid([9.94, south, 10.06, 50.06], lonStep),
    ];
    await importFiles({
      elevation: grids.map((grid) => files.writeElevation(grid, getPlaneMeters)),
    });

    const alphas = (await drawLayer('hillshade')).getColumnAlphas(256);

    expect(Math.max(...alphas) - Math.min(...alphas)).toBeLessThanOrEqual(4);
  });

  it('draws no contour along the edge of the data', async () => {
    const getMeters = ({ lat }: Point) => (lat > 50.05 ? 100 : 1010);
    const grid = createGrid([9.94, 49.94, 10, 50.06]);
    await importFiles({ elevation: [files.writeElevation(grid, getMeters)] });
    const tile = getTileAt(CENTER, 11);

    expect((await drawLayer('contours', tile)).getAlphaAt(CENTER, tile)).toBe(0);
  });
});

describe('conifer layer', () => {
  it('shades conifers and leaves broadleaf forest clear', async () => {
    const [conifer, border, broadleaf] = [
      getPoint(100, 256),
      getPoint(256, 256),
      getPoint(400, 256),
    ];
    const getClass = ({ lon }: Point) => (lon < border.lon ? 2 : 1);
    await importFiles({
      osm: files.writeOsm((builder) => builder.addLine([conifer, broadleaf], { highway: 'path' })),
      conifers: files.writeConifers(createGrid(getRegionBounds(CENTER)), getClass),
    });

    const tile = await drawLayer('conifers');

    expect([tile.getAlpha(100, 256) > 100, tile.getAlpha(400, 256)]).toEqual([true, 0]);
  });
});

describe('OpenStreetMap layers', () => {
  it.each([
    [{ highway: 'secondary' }, ['roads']],
    [{ highway: 'path' }, ['trails']],
    [{ highway: 'track' }, ['trails']],
    [{ waterway: 'stream' }, ['water']],
    [{ highway: 'proposed' }, []],
    [{ highway: 'constructor' }, []],
  ])('draws a way tagged %o in the layers %o', async (tags, expected) => {
    await importOsm((builder) => {
      builder.addLine([getPoint(100, 100), getPoint(400, 400)], tags);
      builder.addNode(getPoint(2000, 0), { natural: 'spring' });
    });
    const layers = ['roads', 'trails', 'water'] as const;

    const tiles = await Promise.all(layers.map((layer) => drawLayer(layer)));

    expect(layers.filter((_, index) => !tiles[index]!.isTransparent)).toEqual(expected);
  });

  it('draws a road that crosses the tile without a node in it', async () => {
    const road = [getPoint(-900, 256), getPoint(1400, 256)];
    await importOsm((builder) => builder.addLine(road, { highway: 'primary' }));

    expect((await drawLayer('roads')).getAlpha(256, 256)).toBe(255);
  });

  it('leaves a gap where a way lacks a node', async () => {
    await importOsm((builder) => {
      const refs = [0, 100, 400, 500].map((x) => builder.addNode(getPoint(x, 256)));
      builder.addWay(refs.toSpliced(2, 0, 9999), { highway: 'primary' });
    });

    expect((await drawLayer('roads')).getAlpha(256, 256)).toBe(0);
  });

  it('fills a lake that is larger than the tile, except for its island', async () => {
    await importOsm((builder) => {
      const shore = createSquare(256, 256, 900).map((point) => builder.addNode(point));
      const island = createSquare(256, 256, 50).map((point) => builder.addNode(point));
      const ways = [shore.slice(0, 3), [shore[0]!, shore[3]!, shore[2]!], [...island, island[0]!]];
      builder.addMultipolygon(
        ways.map((refs) => builder.addWay(refs)),
        { natural: 'water' },
      );
    });

    const tile = await drawLayer('water');

    expect([tile.getAlpha(20, 20) > 200, tile.getAlpha(256, 256)]).toEqual([true, 0]);
  });

  it('draws both parts of a label that crosses a tile edge', async () => {
    await importFiles({ osm: files.writeHamlet(getPoint(490, 256), 'MMMMMMMM') });

    expect((await drawLayer('roads', EAST_TILE)).getAlpha(10, 256)).toBeGreaterThan(0);
  });

  it('hides a label that collides with a more important one in the next tile', async () => {
    await importOsm((builder) => {
      builder.addNode(getPoint(490, 256), { place: 'hamlet', name: 'la Cortinada' });
      builder.addNode(getPoint(590, 256), { place: 'town', name: 'Ordino' });
    });

    expect((await drawLayer('roads')).isTransparent).toBe(true);
  });
});
