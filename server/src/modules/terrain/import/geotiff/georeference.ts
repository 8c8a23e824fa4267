import type { Point } from '@pinecap/contracts/common';
import type { Bounds } from '@pinecap/contracts/terrain';
import type { GeoTIFFImage } from 'geotiff';
import { toProj4 } from 'geotiff-geokeys-to-proj4';
import proj4 from 'proj4';
import { getExtent, type Position } from '../../geometry/mercator.ts';
import { METERS_PER_DEGREE } from '../../geometry/sphere.ts';
import { getGridBounds, type RasterGrid } from '../../rasters/raster.ts';

const PIXEL_IS_POINT = 2;
const BOUNDS_SAMPLE_COUNT = 32;
/** Lets a global file extend half a cell beyond the poles and the antimeridian. */
const BOUNDS_TOLERANCE_DEGREES = 1;

export interface Georeference {
  bounds: Bounds;
  /** The cells of a file in longitude and latitude. Undefined for a projected file. */
  geographicGrid?: RasterGrid;
  projectionCode?: number;
  cellHeightDegrees: number;
  /** Returns the position of `point` in cells from the outer corner of the first cell. */
  locatePoint(point: Point): Position;
}

export function readGeoreference(image: GeoTIFFImage): Georeference {
  const geoKeys = image.getGeoKeys();
  if (!geoKeys) throw new Error('it has no coordinate reference system');
  const { proj4: definition, isGCS, conversionParameters, errors } = toProj4(geoKeys);
  if (errors.CRSNotSupported)
    throw new Error(`EPSG:${errors.CRSNotSupported} is unknown; reproject it to EPSG:4326`);

  const { left, top, cellWidth, cellHeight } = readCellLayout(image, conversionParameters.x);
  const georeference = isGCS
    ? createGeographicReference({
        west: left,
        north: top,
        lonStep: cellWidth,
        latStep: cellHeight,
        width: image.getWidth(),
        height: image.getHeight(),
      })
    : createProjectedReference(image, definition, { left, top, cellWidth, cellHeight });
  assertOnEarth(georeference.bounds);
  return { ...georeference, projectionCode: geoKeys.ProjectedCSTypeGeoKey };
}

type CellLayout = ReturnType<typeof readCellLayout>;

/** Returns the outer corner and the size of the first cell, in degrees or metres. */
function readCellLayout(image: GeoTIFFImage, unitScale: number) {
  const [originX = NaN, originY = NaN] = image.getOrigin();
  const [cellWidth = NaN, stepY = NaN] = image.getResolution();
  const matrix = image.fileDirectory.getValue('ModelTransformation');
  const isNorthUp = matrix ? matrix[1] === 0 && matrix[4] === 0 && matrix[5]! < 0 : stepY < 0;
  if (!isNorthUp || !(cellWidth > 0))
    throw new Error('it is rotated or flipped; make it north-up with gdalwarp');

  const cellHeight = Math.abs(stepY);
  const [tieColumn = 0, tieRow = 0] = image.fileDirectory.getValue('ModelTiepoint') ?? [];
  const centerOffset = image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  return {
    left: (originX - (tieColumn + centerOffset) * cellWidth) * unitScale,
    top: (originY + (tieRow + centerOffset) * cellHeight) * unitScale,
    cellWidth: cellWidth * unitScale,
    cellHeight: cellHeight * unitScale,
  };
}

function createGeographicReference(grid: RasterGrid): Georeference {
  return {
    bounds: getGridBounds(grid),
    geographicGrid: grid,
    cellHeightDegrees: grid.latStep,
    locatePoint: ({ lat, lon }) => ({
      x: (lon - grid.west) / grid.lonStep,
      y: (grid.north - lat) / grid.latStep,
    }),
  };
}

function createProjectedReference(
  image: GeoTIFFImage,
  definition: string,
  { left, top, cellWidth, cellHeight }: CellLayout,
): Georeference {
  const projection = proj4('WGS84', definition);
  // The edges of a projected file are curves in longitude and latitude.
  const samples: Position[] = [];
  for (let row = 0; row <= BOUNDS_SAMPLE_COUNT; row++) {
    for (let column = 0; column <= BOUNDS_SAMPLE_COUNT; column++) {
      const x = left + (column / BOUNDS_SAMPLE_COUNT) * image.getWidth() * cellWidth;
      const y = top - (row / BOUNDS_SAMPLE_COUNT) * image.getHeight() * cellHeight;
      samples.push(projection.inverse({ x, y }));
    }
  }
  return {
    bounds: getExtent(samples),
    cellHeightDegrees: cellHeight / METERS_PER_DEGREE,
    locatePoint({ lat, lon }) {
      const { x, y } = projection.forward({ x: lon, y: lat });
      return { x: (x - left) / cellWidth, y: (top - y) / cellHeight };
    },
  };
}

function assertOnEarth(bounds: Bounds): void {
  const [west, south, east, north] = bounds.map(Math.abs) as Bounds;
  const excess = Math.max(west - 180, east - 180, south - 90, north - 90);
  if (excess <= BOUNDS_TOLERANCE_DEGREES) return;
  throw new Error(`its bounds (${bounds.join(', ')}) are not longitudes and latitudes`);
}
