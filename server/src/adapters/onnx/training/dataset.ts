import { OperatorError } from '../../../lib/operator-error.ts';
import { type ManifestPhoto, readPhotoManifest } from '../../../lib/photo-manifest.ts';
import { getSpeciesCatalog } from '../../../modules/species/index.ts';
import type { EncoderSettings } from '../encoder/encoder-settings.ts';
import type { Vector } from '../vectors.ts';
import { embedPhotos } from './embed-photos.ts';

export interface Sample {
  scientificName: string;
  author: string;
  embedding: Vector;
}

/** Fewer photos than this fit nothing that could be called calibrated. */
const MIN_SPLIT_SIZE = 10;
const MIN_SPECIES_COUNT = 2;
const SPLITS = ['train', 'validation', 'negative'];

/** Reads the manifest in `photoDirectory`. Synonyms become one species. */
export async function readLabelledPhotos(photoDirectory: string): Promise<ManifestPhoto[]> {
  const catalog = getSpeciesCatalog();
  const photos = (await readPhotoManifest(photoDirectory)).map((photo) => ({
    ...photo,
    split: photo.split.toLowerCase(),
    scientificName: catalog.findSpecies(photo.scientificName)?.scientific ?? photo.scientificName,
  }));
  photos.forEach(validatePhoto);
  return photos;
}

export async function loadDataset(photoDirectory: string, settings: EncoderSettings) {
  const photos = await readLabelledPhotos(photoDirectory);
  // Embedding takes hours, so the sizes are checked before it, and again without unreadable photos.
  validateSplitSizes(photos);
  const samples = await embedPhotos(photos, settings);
  validateSplitSizes(samples);
  return {
    train: samples.filter(({ split }) => split === 'train'),
    validation: samples.filter(({ split }) => split === 'validation'),
    negative: samples.filter(({ split }) => split === 'negative'),
  };
}

function validatePhoto({ file, split, scientificName }: ManifestPhoto): void {
  if (!SPLITS.includes(split))
    throw new OperatorError(`${file}: split must be ${SPLITS.join(' or ')}, received "${split}"`);
  if (split !== 'negative' && !scientificName)
    throw new OperatorError(`${file}: scientific_name is required in the ${split} split`);
}

function validateSplitSizes(photos: ManifestPhoto[]): void {
  for (const split of SPLITS) {
    const photoCount = photos.filter((photo) => photo.split === split).length;
    if (photoCount < MIN_SPLIT_SIZE) {
      throw new OperatorError(
        `the ${split} split must have at least ${MIN_SPLIT_SIZE} photos, received ${photoCount}`,
      );
    }
  }
  const trainPhotos = photos.filter(({ split }) => split === 'train');
  if (new Set(trainPhotos.map((photo) => photo.scientificName)).size < MIN_SPECIES_COUNT)
    throw new OperatorError(`the train split must have at least ${MIN_SPECIES_COUNT} species`);
}
