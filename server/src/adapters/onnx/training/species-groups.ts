import { addScaled, type Matrix, normalizeVector, scaleVector, type Vector } from '../vectors.ts';
import type { Sample } from './dataset.ts';
import { getSpecimenKey, groupByKey } from './sample-groups.ts';

export interface SpeciesGroup {
  name: string;
  vectors: Matrix;
  mean: Vector;
  /** The n photos of one specimen are not independent, so they count as the square root of n. */
  photoCount: number;
}

/** The mean of a species' genus counts as this many photos of the species. */
const GENUS_PRIOR_PHOTO_COUNT = 2;

/** `vectors` has one row per sample, and replaces the sample's embedding. */
export function groupBySpecies(samples: Sample[], vectors: Matrix): SpeciesGroup[] {
  const photos = samples.map((sample, index) => ({ ...sample, embedding: vectors[index]! }));
  return [...groupByKey(photos, (photo) => photo.scientificName).values()].map(createSpeciesGroup);
}

function createSpeciesGroup(photos: Sample[]): SpeciesGroup {
  const vectors = photos.map(({ embedding }) => embedding);
  const sum = new Float32Array(vectors[0]!.length);
  let photoCount = 0;
  for (const specimen of groupByKey(photos, getSpecimenKey).values()) {
    for (const { embedding } of specimen) addScaled(sum, embedding, 1 / Math.sqrt(specimen.length));
    photoCount += Math.sqrt(specimen.length);
  }
  const mean = scaleVector(sum, 1 / photoCount);
  return { name: photos[0]!.scientificName, vectors, mean, photoCount };
}

/** Returns the direction of each species. The fewer photos it has, the nearer it is to its genus. */
export function shrinkTowardGenus(groups: SpeciesGroup[]): Matrix {
  const getGenus = ({ name }: SpeciesGroup) => name.split(' ')[0]!;
  const groupsByGenus = groupByKey(groups, getGenus);
  return groups.map((group) => {
    const genusGroups = groupsByGenus.get(getGenus(group))!;
    const sum = scaleVector(group.mean, group.photoCount);
    for (const other of genusGroups) {
      if (other !== group) addScaled(sum, other.mean, GENUS_PRIOR_PHOTO_COUNT / genusGroups.length);
    }
    return normalizeVector(sum);
  });
}
