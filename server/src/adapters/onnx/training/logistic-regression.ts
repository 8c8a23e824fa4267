import { type LogisticModel, predictProbability } from '../classifier/classifier.ts';
import {
  addScaled,
  computeDotProduct,
  scaleVector,
  subtractVectors,
  type Vector,
} from '../vectors.ts';

interface Example {
  features: Vector;
  isPositive: boolean;
  /** The weights of all examples sum to 1. */
  weight: number;
}

const STEP_COUNT = 150;
const MOMENTUM = 0.9;
/** The largest second derivative of the log loss. Step sizes are the inverse of the curvature. */
const MAX_CURVATURE = 0.25;

/** Minimizes the weighted log loss with an L2 `penalty`, by gradient descent with momentum. */
export function fitLogisticModel(examples: Example[], penalty: number): LogisticModel {
  const featureCount = examples[0]!.features.length;
  // Centered features make the bias independent of the weights, so both converge quickly.
  const center = new Float32Array(featureCount);
  for (const { features, weight } of examples) addScaled(center, features, weight);
  const centered = examples.map((example) => ({
    ...example,
    features: subtractVectors(example.features, center),
  }));
  const variance = centered.reduce(
    (sum, { features, weight }) => sum + weight * computeDotProduct(features, features),
    0,
  );
  const stepSize = 1 / (MAX_CURVATURE * variance + penalty);

  const model = { weights: new Float32Array(featureCount), bias: 0 };
  let velocity: Vector = new Float32Array(featureCount);
  for (let step = 0; step < STEP_COUNT; step++) {
    const gradient = computeGradient(model, centered, penalty);
    velocity = addScaled(scaleVector(velocity, MOMENTUM), gradient.weights, -stepSize);
    addScaled(model.weights, velocity, 1);
    model.bias -= gradient.bias / MAX_CURVATURE;
  }
  return { weights: model.weights, bias: model.bias - computeDotProduct(model.weights, center) };
}

function computeGradient(model: LogisticModel, examples: Example[], penalty: number) {
  const gradient = { weights: scaleVector(model.weights, penalty), bias: 0 };
  for (const { features, isPositive, weight } of examples) {
    const error = weight * (predictProbability(model, features) - Number(isPositive));
    addScaled(gradient.weights, features, error);
    gradient.bias += error;
  }
  return gradient;
}
