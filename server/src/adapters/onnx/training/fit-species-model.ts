import type { SpeciesModel } from '../classifier/classifier.ts';
import {
  addScaled,
  averageVectors,
  type Matrix,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../vectors.ts';
import type { Sample } from './dataset.ts';
import { fitComponents } from './fit-projection.ts';
import { multiplyMatrices, transposeMatrix } from './linear-algebra.ts';
import { groupByKey } from './sample-groups.ts';

/** The mean of a species' genus counts as this many photos of the species. */
const GENUS_PRIOR_PHOTO_COUNT = 1.5;

/** Fits everything that depends on the species. `tokenSize` is the length of one class token. */
export async function fitSpeciesModel(samples: Sample[], tokenSize: number): Promise<SpeciesModel> {
  const center = averageVectors(samples.map(({ embedding }) => embedding));
  const centered = samples.map(({ embedding }) => subtractVectors(embedding, center));
  const groups = groupBySpecies(samples, centered);
  const residuals = groups.flatMap(({ vectors, mean }) =>
    vectors.map((vector) => subtractVectors(vector, mean)),
  );
  const components = await fitComponents(shrinkTowardGenus(groups), residuals);

  const projected = await multiplyMatrices(centered, transposeMatrix(components));
  return {
    speciesNames: groups.map(({ name }) => name),
    projection: { center, components },
    speciesWeights: shrinkTowardGenus(groupBySpecies(samples, projected.map(normalizeVector))),
    tokenMeans: groups.map(({ mean }) =>
      normalizeVector(addScaled(mean.slice(), center, 1).subarray(-tokenSize)),
    ),
  };
}

/** `vectors` has one row per sample. */
function groupBySpecies(samples: Sample[], vectors: Matrix) {
  const indexesByName = groupByKey([...samples.keys()], (index) => samples[index]!.scientificName);
  return [...indexesByName].map(([name, indexes]) => {
    const speciesVectors = indexes.map((index) => vectors[index]!);
    const genus = name.split(' ')[0]!;
    return { name, genus, vectors: speciesVectors, mean: averageVectors(speciesVectors) };
  });
}

/** Returns the direction of each species. The fewer photos it has, the nearer it is to its genus. */
function shrinkTowardGenus(groups: ReturnType<typeof groupBySpecies>): Matrix {
  const groupsByGenus = groupByKey(groups, ({ genus }) => genus);
  return groups.map((group) => {
    const genusGroups = groupsByGenus.get(group.genus)!;
    const sum = scaleVector(group.mean, group.vectors.length);
    for (const other of genusGroups) {
      if (other !== group) addScaled(sum, other.mean, GENUS_PRIOR_PHOTO_COUNT / genusGroups.length);
    }
    return normalizeVector(sum);
  });
}
