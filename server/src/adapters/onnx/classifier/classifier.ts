import {
  computeDotProduct,
  type Matrix,
  multiplyByVector,
  normalizeVector,
  subtractVectors,
  type Vector,
} from '../vectors.ts';

export interface LogisticModel {
  weights: Vector;
  bias: number;
}

/** Maps an embedding to the space in which the photos of one species lie close together. */
export interface Projection {
  center: Vector;
  components: Matrix;
}

export interface SpeciesModel {
  speciesNames: string[];
  projection: Projection;
  /** One row per species. A score is its product with a projected embedding, plus the bias. */
  speciesWeights: Matrix;
  speciesBiases: Vector;
  /** One row per species: the direction of its mean last class token, before any projection. */
  tokenMeans: Matrix;
}

export interface Calibration {
  /** Multiplies the scores before the softmax. */
  inverseTemperature: number;
  /** Predicts from `Ranking.confidenceFeatures` whether the best species is the right one. */
  confidenceModel: LogisticModel;
}

export interface Classifier extends SpeciesModel, Calibration {
  /** Predicts from an embedding that the photo shows a mushroom and not only vegetation. */
  mushroomModel: LogisticModel;
}

export function predictProbability({ weights, bias }: LogisticModel, features: Vector): number {
  return 1 / (1 + Math.exp(-computeDotProduct(weights, features) - bias));
}

export function projectEmbedding({ center, components }: Projection, embedding: Vector): Vector {
  return normalizeVector(multiplyByVector(components, subtractVectors(embedding, center)));
}
