import type { Point } from '@pinecap/contracts/common';
import type { Sunlight, Terrain } from '@pinecap/contracts/terrain';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createGrid,
  getRegionBounds,
  RegionFiles,
} from '../../../../test/fixtures/terrain/region-files.ts';
import { createTestServer } from '../../../../test/support/test-server.ts';
import { getMetersPerLongitudeDegree, METERS_PER_DEGREE } from './geometry/sphere.ts';
import { importRegion } from './import/import-region.ts';

const CENTER = { lat: 45, lon: 0 };
const GRID = createGrid(getRegionBounds(CENTER));
/** The sun is 21.6° high at `CENTER`. */
const WINTER_NOON = '2026-12-21T12:00:00Z';
const SUMMER_NOON = '2026-06-21T12:00:00Z';

const server = await createTestServer();
const user = await server.createUser();
const files = new RegionFiles(server.dependencies.settings.dataDirectory);
afterAll(server.close);

const getNorthMeters = ({ lat }: Point) => (lat - CENTER.lat) * METERS_PER_DEGREE;
const getEastMeters = ({ lon }: Point) => lon * getMetersPerLongitudeDegree(CENTER.lat);

function importGround(getMeters: (point: Point) => number, conifers?: string) {
  const request = files.createImport('test', CENTER, getMeters);
  return importRegion(server.dependencies, { ...request, conifers });
}

/** Imports a plain whose southern part is a plateau. */
function importRidge(distanceMeters: number, heightMeters: number) {
  return importGround((point) => (getNorthMeters(point) < -distanceMeters ? heightMeters : 0));
}

async function getTerrain(time = SUMMER_NOON, { lat, lon } = CENTER): Promise<Terrain> {
  return (await user.request('GET', `/terrain?lat=${lat}&lon=${lon}&time=${time}`)).json();
}

async function getSunlight(start: string): Promise<Sunlight> {
  return (await user.request('GET', `/terrain/sunlight?lat=45&lon=0&start=${start}`)).json();
}

describe('GET /terrain', () => {
  it('measures a plane that falls to the west at 45°', async () => {
    await importGround((point) => 4500 + getEastMeters(point));

    expect(await getTerrain()).toMatchObject({
      elevationMeters: 4500,
      slopeDegrees: 45,
      aspectDegrees: 270,
    });
  });

  it('corrects trueAspectDegrees for cells that are not square', async () => {
    await importGround((point) => 4000 - 0.3 * (getEastMeters(point) + getNorthMeters(point)));

    expect((await getTerrain()).trueAspectDegrees).toBeCloseTo(45, 0);
  });

  it('keeps the slope in the last cell of the data', async () => {
    await importGround((point) => 4000 + Math.tan(Math.PI / 6) * getEastMeters(point));

    const { slopeDegrees } = await getTerrain(SUMMER_NOON, { lat: 45, lon: 0.0595 });

    expect(slopeDegrees).toBeCloseTo(30, 0);
  });

  it('gives level ground no aspect', async () => {
    await importGround(() => 200);

    expect(await getTerrain()).toMatchObject({ slopeDegrees: 0, aspectDegrees: null });
  });

  it.each([
    [WINTER_NOON, 'shade'],
    [SUMMER_NOON, 'sun'],
    ['2026-06-21T00:00:00Z', 'night'],
  ])('reports a 27° north slope at %s as %s', async (time, expected) => {
    await importGround((point) => 4000 - 0.5 * getNorthMeters(point));

    expect((await getTerrain(time)).illumination).toBe(expected);
  });

  it.each([
    [1000, 500, 'shade'],
    [1000, 300, 'sun'],
    [5000, 2500, 'shade'],
  ])(
    'reports a plain %i m north of a %i m ridge in winter as %s',
    async (distance, height, expected) => {
      await importRidge(distance, height);

      expect((await getTerrain(WINTER_NOON)).illumination).toBe(expected);
    },
  );

  it('uses the present moment when time is omitted', async () => {
    await importGround(() => 200);
    server.setTime('2026-10-01T23:00:00Z');

    const response = await user.request('GET', '/terrain?lat=45&lon=0');

    expect(response.json().illumination).toBe('night');
  });

  it.each([
    ['leaf-type.tif', 1, 0],
    ['leaf-type.tif', 2, 100],
    ['leaf-type.tif', 255, null],
    ['Forest-Type.tif', 1, 100],
    ['Forest-Type.tif', 2, 0],
    ['Forest-Type.tif', 5, 50],
  ])('reads %s class %i as a conifer cover of %s', async (fileName, value, expected) => {
    await importGround(
      () => 200,
      files.writeConifers(GRID, () => value, fileName),
    );

    expect((await getTerrain()).coniferCoverPercent).toBe(expected);
  });

  it('answers no_data outside the imported regions', async () => {
    const response = await user.request('GET', '/terrain?lat=51.18&lon=-115.57');

    expect([response.statusCode, response.json().code]).toEqual([404, 'no_data']);
  });

  it('answers no_data in a void of the elevation file', async () => {
    await importGround(({ lon }) => (Math.abs(lon) < 0.01 ? -32_768 : 200));

    expect(await getTerrain()).toMatchObject({ code: 'no_data' });
  });

  it('answers no_data at the pole', async () => {
    expect(await getTerrain(SUMMER_NOON, { lat: 90, lon: 180 })).toMatchObject({ code: 'no_data' });
  });

  it.each([
    'lat=91&lon=0',
    'lat=45',
    'lat=45&lon=0&time=noon',
    'lat=45&lon=0&time=0000-01-01T00:00:00Z',
  ])('rejects %s', async (query) => {
    expect((await user.request('GET', `/terrain?${query}`)).statusCode).toBe(400);
  });
});

describe('GET /terrain/sunlight', () => {
  it('gives a plain 12 hours of sun at the equinox', async () => {
    await importGround(() => 200);

    const { directSunMinutes } = await getSunlight('2026-09-23T00:00:00Z');

    expect(directSunMinutes / 60).toBeCloseTo(12, 0);
  });

  it('delays the morning sun behind an eastern ridge', async () => {
    await importGround((point) => (getEastMeters(point) > 1000 ? 600 : 0));

    const { periods } = await getSunlight('2026-09-23T00:00:00Z');

    expect(periods.map(({ illumination }) => illumination)).toEqual([
      'night',
      'shade',
      'sun',
      'night',
    ]);
  });

  it('gives a steep north slope no sun in winter', async () => {
    await importGround((point) => 4000 - 0.6 * getNorthMeters(point));

    expect((await getSunlight('2026-12-21T00:00:00Z')).directSunMinutes).toBe(0);
  });
});
