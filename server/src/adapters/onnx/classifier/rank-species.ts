import type { Candidate } from '../../../modules/analyses/identifier.ts';
import {
  addScaled,
  averageVectors,
  computeNorm,
  computeSoftmax,
  multiplyByVector,
  normalizeVector,
  type Vector,
} from '../vectors.ts';
import type { SpeciesModel } from './classifier.ts';

interface Ranking {
  /** Every species, best first. The probabilities sum to 1, as if no other species existed. */
  candidates: Candidate[];
  confidenceFeatures: Vector;
}

/** Keeps the log odds finite. */
const MAX_PROBABILITY = 0.9999;
/** Brings the features that lie between 0 and 1 to the range of the log odds. */
const FEATURE_SCALE = 10;

export function scoreSpecies(model: SpeciesModel, projectedPhoto: Vector): Vector {
  return addScaled(multiplyByVector(model.speciesWeights, projectedPhoto), model.speciesBiases, 1);
}

/** Ranks the species for one specimen, given the projected embedding of each of its photos. */
export function rankSpecies(
  model: SpeciesModel,
  inverseTemperature: number,
  projectedPhotos: Vector[],
): Ranking {
  const mean = averageVectors(projectedPhotos);
  const scores = scoreSpecies(model, normalizeVector(mean));
  const probabilities = computeSoftmax(scores, inverseTemperature);
  const candidates = model.speciesNames
    .map((scientific, index) => ({
      scientific,
      probability: Math.min(probabilities[index]!, MAX_PROBABILITY),
    }))
    .sort((left, right) => right.probability - left.probability);

  const topProbability = candidates[0]!.probability;
  // It is 0 for one photo and for copies of one photo, so a repeated photo adds no confidence.
  const dispersion = 1 - computeNorm(mean);
  const confidenceFeatures = Float32Array.of(
    Math.log(topProbability / (1 - topProbability)),
    FEATURE_SCALE * Math.max(...scores),
    FEATURE_SCALE * dispersion,
  );
  return { candidates, confidenceFeatures };
}
