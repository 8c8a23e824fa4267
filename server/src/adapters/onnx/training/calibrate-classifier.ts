import {
  type Calibration,
  type Classifier,
  type LogisticModel,
  projectEmbedding,
  type SpeciesModel,
} from '../classifier/classifier.ts';
import { rankSpecies, scoreSpecies } from '../classifier/rank-species.ts';
import { computeSoftmax } from '../vectors.ts';
import type { Sample } from './dataset.ts';
import { fitLogisticModel } from './logistic-regression.ts';
import { listMultiPhotoSpecimens } from './sample-groups.ts';

const INVERSE_TEMPERATURES = Array.from({ length: 31 }, (_, index) => 10 + index);
const CONFIDENCE_PENALTY = 0.005;
const MUSHROOM_PENALTY = 0.003;

/** Completes `model` with the parts that are fitted on photos that it was not trained on. */
export function calibrateClassifier(
  model: SpeciesModel,
  validation: Sample[],
  negatives: Sample[],
): Classifier {
  const projectedSamples = validation.map((sample) => ({
    ...sample,
    embedding: projectEmbedding(model.projection, sample.embedding),
  }));
  return {
    ...model,
    ...fitCalibration(model, projectedSamples),
    mushroomModel: fitMushroomModel(validation, negatives),
  };
}

/** Photos of species that `model` lacks count as errors, because users photograph those too. */
function fitCalibration(model: SpeciesModel, projectedSamples: Sample[]): Calibration {
  const inverseTemperature = fitInverseTemperature(model, projectedSamples);
  const specimens = [
    ...projectedSamples.map((sample) => [sample]),
    ...listMultiPhotoSpecimens(projectedSamples),
  ];
  const examples = specimens.map((photos) => {
    const projectedPhotos = photos.map(({ embedding }) => embedding);
    const ranking = rankSpecies(model, inverseTemperature, projectedPhotos);
    return {
      features: ranking.confidenceFeatures,
      isPositive: ranking.candidates[0]!.scientific === photos[0]!.scientificName,
      weight: 1 / specimens.length,
    };
  });
  return { inverseTemperature, confidenceModel: fitLogisticModel(examples, CONFIDENCE_PENALTY) };
}

/** Returns the value with the least log loss on the photos of species that `model` knows. */
function fitInverseTemperature(model: SpeciesModel, projectedSamples: Sample[]): number {
  const knownPhotos = projectedSamples
    .map(({ scientificName, embedding }) => ({
      speciesIndex: model.speciesNames.indexOf(scientificName),
      scores: scoreSpecies(model, embedding),
    }))
    .filter(({ speciesIndex }) => speciesIndex >= 0);
  const losses = INVERSE_TEMPERATURES.map((inverseTemperature) =>
    knownPhotos.reduce(
      (loss, { scores, speciesIndex }) =>
        loss - Math.log(computeSoftmax(scores, inverseTemperature)[speciesIndex]!),
      0,
    ),
  );
  return INVERSE_TEMPERATURES[losses.indexOf(Math.min(...losses))]!;
}

/** Both classes get the same total weight, however few negatives there are. */
function fitMushroomModel(mushrooms: Sample[], negatives: Sample[]): LogisticModel {
  const createExamples = (samples: Sample[], isPositive: boolean) =>
    samples.map(({ embedding }) => ({
      features: embedding,
      isPositive,
      weight: 0.5 / samples.length,
    }));
  return fitLogisticModel(
    [...createExamples(mushrooms, true), ...createExamples(negatives, false)],
    MUSHROOM_PENALTY,
  );
}
