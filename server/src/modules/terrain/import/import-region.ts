import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Bounds, Coverage, Dataset } from '@pinecap/contracts/terrain';
import type { CoreDependencies } from '../../../core-dependencies.ts';
import { replacePlaces } from '../../places/index.ts';
import { intersectExtents } from '../geometry/mercator.ts';
import { deleteRegion, insertRegion, lockRegions, updateCoverage } from '../regions.repository.ts';
import { EUROPE_BOUNDS, isInEurope } from './europe.ts';
import type { ConiferScheme } from './geotiff/conifer-classes.ts';
import { readGeoTiff } from './geotiff/geotiff-reader.ts';
import { importConifers } from './geotiff/import-conifers.ts';
import { importElevation } from './geotiff/import-elevation.ts';
import type { ImportContext } from './import-context.ts';
import { type InputFile, resolveInputFile } from './input-file.ts';
import { importOsm } from './osm/import-osm.ts';

export interface RasterPublishers {
  downloadElevation(boxes: Bounds[]): Promise<InputFile[]>;
  downloadConifers(): Promise<InputFile>;
}

/** Each location is a local path or an HTTP address. */
export interface RegionImport {
  name: string;
  osm: string;
  elevation?: string[];
  conifers?: string;
  coniferClasses?: ConiferScheme;
  /** Supplies the rasters that have no location. Without it, the region lacks them. */
  publishers?: RasterPublishers;
  /** Replaces the credit that is derived from a dataset's files. */
  credits?: Partial<Record<Dataset, string>>;
  isQuiet?: boolean;
}

interface ImportSummary {
  areas: Coverage['areas'];
  placeCount: number;
}

/**
 * Imports a region, replacing the one of the same name. All of it is one transaction, so servers
 * read the old data until the commit, and a failure or a killed process changes nothing.
 */
export function importRegion(
  { database, settings, getTime }: CoreDependencies,
  request: RegionImport,
): Promise<ImportSummary> {
  const temporaryDirectory = join(settings.dataDirectory, 'region-import');
  const removeTemporaryFiles = () => rm(temporaryDirectory, { recursive: true, force: true });

  return database.transaction().execute(async (transaction) => {
    await lockRegions(transaction);
    // The lock excludes other imports, so any file here is from one that was killed.
    await removeTemporaryFiles();
    await mkdir(temporaryDirectory, { recursive: true });
    await deleteRegion(transaction, request.name);
    const regionId = await insertRegion(transaction, request.name, getTime());
    const context = { transaction, regionId, temporaryDirectory, isQuiet: !!request.isQuiet };
    return importDatasets(context, request).finally(removeTemporaryFiles);
  });
}

/** Removes a region and its places, and returns whether it existed. */
export function removeRegion({ database }: CoreDependencies, name: string): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    await lockRegions(transaction);
    await replacePlaces(transaction, getPlaceSource(name), []);
    return deleteRegion(transaction, name);
  });
}

async function importDatasets(context: ImportContext, request: RegionImport) {
  const { publishers, credits, coniferClasses } = request;
  // The OSM file takes longest, so a mistyped raster is reported before it is read.
  let elevationFiles = await resolveRasters(context, request.elevation ?? []);
  let [coniferFile] = await resolveRasters(context, request.conifers ? [request.conifers] : []);
  const osmFile = await resolveInputFile(request.osm, context.temporaryDirectory);

  const { area: osmArea, places } = await importOsm(context, osmFile);
  const europeanBoxes = osmArea.boxes
    .map((box) => intersectExtents(box, EUROPE_BOUNDS))
    .filter((box) => box !== undefined);
  if (publishers && elevationFiles.length === 0)
    elevationFiles = await publishers.downloadElevation(osmArea.boxes);
  if (publishers && !coniferFile && europeanBoxes.some(isCenteredInEurope))
    coniferFile = await publishers.downloadConifers();

  const importedAreas = [osmArea];
  for (const file of elevationFiles) importedAreas.push(await importElevation(context, file));
  if (coniferFile && europeanBoxes.length > 0)
    importedAreas.push(await importConifers(context, coniferFile, europeanBoxes, coniferClasses));

  const areas = importedAreas
    .filter(({ boxes }) => boxes.length > 0)
    .map((area) => ({ ...area, credit: credits?.[area.dataset] ?? area.credit }));
  await updateCoverage(context.transaction, context.regionId, areas);
  const placeCount = await replacePlaces(context.transaction, getPlaceSource(request.name), places);
  return { areas, placeCount };
}

async function resolveRasters(context: ImportContext, locations: string[]): Promise<InputFile[]> {
  const files: InputFile[] = [];
  for (const location of locations) {
    const file = await resolveInputFile(location, context.temporaryDirectory);
    await readGeoTiff(file, async () => {});
    files.push(file);
  }
  return files;
}

function isCenteredInEurope([west, south, east, north]: Bounds): boolean {
  return isInEurope({ lat: (south + north) / 2, lon: (west + east) / 2 });
}

function getPlaceSource(regionName: string): string {
  return `osm:${regionName}`;
}
