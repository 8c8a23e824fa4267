import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getSurroundingBounds } from '@pinecap/server/modules/terrain/geometry/sphere.ts';
import { createAlignedGrid } from '@pinecap/server/modules/terrain/rasters/raster.ts';
import { SAMPLE_AREA_CENTER } from '../sample-area.ts';
import { encodeGeoTiff, listCellCenters } from './geotiff-writer.ts';
import { encodeOsmFile } from './osm-writer.ts';
import { createValleyFeatures } from './valley-features.ts';
import { createGround, findSummits, getLeafType, traceTraverses } from './valley-ground.ts';
import { convertToOffset, VALLEY_RADIUS_METERS } from './valley-plane.ts';
import { generateStreams } from './valley-streams.ts';

const CELL_DEGREES = 1 / 1024;
const SUMMIT_RADIUS_CELLS = 9;

/** Generates a fictional valley, and writes it to `outputDirectory` in the importer's formats. */
export async function writeSampleValley(outputDirectory: string) {
  const bounds = getSurroundingBounds(SAMPLE_AREA_CENTER, VALLEY_RADIUS_METERS);
  const grid = createAlignedGrid(bounds, CELL_DEGREES);
  const streams = generateStreams();
  const streamPoints = streams.flatMap(({ points }) => points);
  const cells = createGround(listCellCenters(grid).map(convertToOffset), grid.width, streamPoints);
  const summits = findSummits(cells, grid.width, SUMMIT_RADIUS_CELLS);
  const features = createValleyFeatures(streams, summits, traceTraverses(cells, grid.width));

  const osm = join(outputDirectory, 'sample.osm.pbf');
  const elevation = join(outputDirectory, 'elevation.tif');
  const conifers = join(outputDirectory, 'leaf-type.tif');
  await writeFile(osm, encodeOsmFile(features.elements));
  await writeFile(
    elevation,
    encodeGeoTiff(
      grid,
      Float32Array.from(cells, (cell) => cell.elevation),
    ),
  );
  await writeFile(conifers, encodeGeoTiff(grid, Uint8Array.from(cells, getLeafType)));
  return { osm, elevation: [elevation], conifers };
}
