import type { SpeciesModel } from '../classifier/classifier.ts';
import {
  addScaled,
  averageVectors,
  type Matrix,
  multiplyByVector,
  normalizeVector,
  subtractVectors,
  type Vector,
} from '../vectors.ts';
import type { Sample } from './dataset.ts';
import { fitComponents } from './fit-projection.ts';
import { multiplyMatrices, transposeMatrix } from './linear-algebra.ts';
import { groupBySpecies, shrinkTowardGenus, type SpeciesGroup } from './species-groups.ts';

const PHOTO_COUNT_WEIGHT = 0.02;
const HUBNESS_WEIGHT = 0.2;
const HUBNESS_NEIGHBOR_COUNT = 10;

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
  const projectedGroups = groupBySpecies(samples, projected.map(normalizeVector));
  const speciesWeights = shrinkTowardGenus(projectedGroups);
  return {
    speciesNames: groups.map(({ name }) => name),
    projection: { center, components },
    speciesWeights,
    speciesBiases: computeBiases(projectedGroups, speciesWeights),
    tokenMeans: groups.map(({ mean }) =>
      normalizeVector(addScaled(mean.slice(), center, 1).subarray(-tokenSize)),
    ),
  };
}

/**
 * Raises a species that is photographed often. Lowers a hub, a species near many others, which
 * would otherwise be the best match for their photos too.
 */
function computeBiases(groups: SpeciesGroup[], directions: Matrix): Vector {
  return Float32Array.from(groups, ({ photoCount }, index) => {
    const cosines = multiplyByVector(directions, directions[index]!).sort().reverse();
    // The largest cosine is that of the species with itself.
    const neighborCosines = cosines.subarray(1, HUBNESS_NEIGHBOR_COUNT + 1);
    const hubness = neighborCosines.reduce((sum, cosine) => sum + cosine) / neighborCosines.length;
    return PHOTO_COUNT_WEIGHT * Math.log1p(photoCount) - HUBNESS_WEIGHT * hubness;
  });
}
