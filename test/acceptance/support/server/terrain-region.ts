import type { CoreDependencies } from '@pinecap/server/core-dependencies.ts';
import { getMetersPerLongitudeDegree } from '@pinecap/server/modules/terrain/geometry/sphere.ts';
import { importRegion } from '@pinecap/server/modules/terrain/import/import-region.ts';
import {
  createGrid,
  getRegionBounds,
  RegionFiles,
} from '../../../fixtures/terrain/region-files.ts';

const CENTER = { lat: 47, lon: 11 };
const GRADIENT = Math.tan((24 * Math.PI) / 180);

/** Imports a conifer slope that faces west at 24°, and is 1,742 m high at 47° N, 11° E. */
export async function importTestSlope(dependencies: CoreDependencies): Promise<void> {
  const files = new RegionFiles(dependencies.settings.dataDirectory);
  const getMeters = ({ lon }: typeof CENTER) =>
    1742 + GRADIENT * (lon - CENTER.lon) * getMetersPerLongitudeDegree(CENTER.lat);
  await importRegion(dependencies, {
    ...files.createImport('test-slope', CENTER, getMeters),
    conifers: files.writeConifers(createGrid(getRegionBounds(CENTER)), () => 2),
  });
}
