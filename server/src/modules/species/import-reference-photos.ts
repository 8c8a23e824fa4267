import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PHOTO_SIZES } from '@pinecap/contracts/photos';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ManifestPhoto } from '../../lib/photo-manifest.ts';
import { getSpeciesCatalog } from './species-catalog.ts';
import * as repository from './species.repository.ts';
import { getReferencePhotoKey } from './species.service.ts';

const IMPORT_CONCURRENCY = 4;
const MIN_HIGH_RESOLUTION_SIDE = 500;
const FULL_MAX_SIDE = 1200;
/** A list row shows 56 points, and a guide page of rows must load on a weak signal. */
const THUMBNAIL_SIDE = 192;
const JPEG_QUALITY = 80;
const PUBLIC_DOMAIN_PATTERN = /^(CC0|public domain)/i;

interface ImportReport {
  importedCount: number;
  unchangedCount: number;
  /** One message for each manifest row or species name that was skipped. */
  warnings: Set<string>;
}

type EncodedPhoto = Awaited<ReturnType<typeof encodePhoto>>;

/** Stores one photo of each species, replacing that species' previous one. */
export async function importReferencePhotos(
  dependencies: CoreDependencies,
  manifest: ManifestPhoto[],
  onProgress?: (completedCount: number, speciesCount: number) => void,
): Promise<ImportReport> {
  const report: ImportReport = { importedCount: 0, unchangedCount: 0, warnings: new Set() };
  const photosBySpecies = groupBySpecies(manifest, report.warnings);
  let completedCount = 0;
  await pLimit(IMPORT_CONCURRENCY).map(photosBySpecies, async ([scientific, candidates]) => {
    const photo = await encodePreferredPhoto(candidates, report.warnings);
    if (photo) {
      const hasChanged = await storePhoto(dependencies, scientific, photo);
      report[hasChanged ? 'importedCount' : 'unchangedCount'] += 1;
    }
    completedCount += 1;
    onProgress?.(completedCount, photosBySpecies.size);
  });
  return report;
}

function groupBySpecies(manifest: ManifestPhoto[], warnings: Set<string>) {
  const photosBySpecies = new Map<string, ManifestPhoto[]>();
  for (const photo of manifest.filter(({ scientificName }) => scientificName !== '')) {
    const scientific = getSpeciesCatalog().findSpecies(photo.scientificName)?.scientific;
    if (scientific === undefined) {
      warnings.add(`scientific_name "${photo.scientificName}" is not in the catalog`);
    } else if (!hasRequiredCredit(photo)) {
      warnings.add(`${photo.file}: author and license must not be empty`);
    } else {
      photosBySpecies.set(scientific, [...(photosBySpecies.get(scientific) ?? []), photo]);
    }
  }
  return photosBySpecies;
}

function hasRequiredCredit({ author, license }: ManifestPhoto): boolean {
  return PUBLIC_DOMAIN_PATTERN.test(license) || (author !== '' && license !== '');
}

/** Takes the first readable photo in manifest order, leaving low-resolution ones until last. */
async function encodePreferredPhoto(candidates: ManifestPhoto[], warnings: Set<string>) {
  const highResolutionPhotos: ManifestPhoto[] = [];
  const otherPhotos: ManifestPhoto[] = [];
  for (const photo of candidates) {
    if (await isHighResolution(photo)) highResolutionPhotos.push(photo);
    else otherPhotos.push(photo);
  }
  for (const photo of [...highResolutionPhotos, ...otherPhotos]) {
    try {
      return await encodePhoto(photo);
    } catch (error) {
      warnings.add(`${photo.file}: ${(error as Error).message}`);
    }
  }
  return undefined;
}

async function isHighResolution({ absolutePath }: ManifestPhoto): Promise<boolean> {
  try {
    const { width, height } = await sharp(absolutePath).metadata();
    return Math.max(width, height) >= MIN_HIGH_RESOLUTION_SIDE;
  } catch {
    return false;
  }
}

async function encodePhoto(photo: ManifestPhoto) {
  const { absolutePath, scientificName, author, license, origin } = photo;
  const source = await readFile(absolutePath);
  const image = sharp(source, { failOn: 'error' })
    .autoOrient()
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY });
  const full = await image
    .clone()
    .resize(FULL_MAX_SIDE, FULL_MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
  const thumbnail = await image.resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).toBuffer();
  const credit = { author: author || 'unknown author', license, origin: origin || null };
  return {
    id: derivePhotoId(source, { scientificName, credit }),
    credit,
    jpegs: { full, thumbnail },
  };
}

/** The id is a hash in UUID format, so repeating an import invalidates no phone's cache. */
function derivePhotoId(source: Buffer, metadata: object): string {
  const digest = createHash('sha256').update(source).update(JSON.stringify(metadata)).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** Returns false when the species already had this photo. */
async function storePhoto(
  { database, photoStore }: CoreDependencies,
  scientific: string,
  { id, credit, jpegs }: EncodedPhoto,
): Promise<boolean> {
  const previousId = await repository.findPhotoId(database, scientific);
  for (const size of PHOTO_SIZES) {
    await photoStore.putObject(getReferencePhotoKey(id, size), jpegs[size]);
  }
  if (previousId === id) return false;
  await repository.upsertPhoto(database, { scientific, id, ...credit });
  if (previousId !== undefined) {
    for (const size of PHOTO_SIZES) {
      await photoStore.deleteObject(getReferencePhotoKey(previousId, size));
    }
  }
  return true;
}
