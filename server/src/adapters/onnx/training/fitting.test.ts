import { expect, it } from 'vitest';
import { predictProbability } from '../classifier/classifier.ts';
import { fitComponents } from './fit-projection.ts';
import { invertMatrix } from './linear-algebra.ts';
import { fitLogisticModel } from './logistic-regression.ts';
import { groupBySpecies, shrinkTowardGenus } from './species-groups.ts';

const createMatrix = (...rows: number[][]) => rows.map((row) => Float32Array.from(row));

it('invertMatrix inverts an ill-conditioned matrix', async () => {
  const inverse = await invertMatrix(createMatrix([101, 10], [10, 1]));

  expect(inverse.flatMap((row) => [...row])).toEqual(
    [1, -10, -10, 101].map((value) => expect.closeTo(value, 0)),
  );
});

it('fitComponents discounts the axis along which photos of one species vary', async () => {
  const speciesMeans = createMatrix([1, 1], [-1, -1]);
  const residuals = createMatrix([5, 0], [-5, 0]);

  const [component] = await fitComponents(speciesMeans, residuals);

  expect(component![1]! / component![0]!).toBeGreaterThan(2);
});

it('fitLogisticModel recovers the frequency of positives at each feature value', () => {
  const examples = [
    { features: Float32Array.of(5), isPositive: true, weight: 0.1 },
    { features: Float32Array.of(5), isPositive: false, weight: 0.4 },
    { features: Float32Array.of(7), isPositive: true, weight: 0.45 },
    { features: Float32Array.of(7), isPositive: false, weight: 0.05 },
  ];

  const model = fitLogisticModel(examples, 0);

  expect(predictProbability(model, Float32Array.of(5))).toBeCloseTo(0.2);
  expect(predictProbability(model, Float32Array.of(7))).toBeCloseTo(0.9);
});

it('groupBySpecies counts four photos of one specimen as two', () => {
  const vectors = createMatrix([3], [3], [3], [3], [0]);
  const samples = vectors.map((embedding, index) => ({
    scientificName: 'Boletus edulis',
    author: index < 4 ? 'Ana' : 'Ben',
    embedding,
  }));

  expect(groupBySpecies(samples, vectors)).toMatchObject([
    { photoCount: 3, mean: Float32Array.of(2) },
  ]);
});

it('shrinkTowardGenus moves a species with few photos further than one with many', () => {
  const [rare, common] = shrinkTowardGenus([
    { name: 'Boletus aereus', vectors: [], mean: Float32Array.of(1, 0), photoCount: 1 },
    { name: 'Boletus edulis', vectors: [], mean: Float32Array.of(0, 1), photoCount: 30 },
  ]);

  expect(rare![1]).toBeGreaterThan(10 * common![0]!);
});
