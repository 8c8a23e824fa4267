import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../../../lib/operator-error.ts';
import { concatenateVectors, type Matrix, scaleVector, splitVector } from '../vectors.ts';
import type { Classifier } from './classifier.ts';

const HEADER_FILE_NAME = 'classifier.json';
const WEIGHTS_FILE_NAME = 'weights.bin';
const FORMAT_VERSION = 1;
const MAX_INT16 = 32_767;

/** Locates a matrix in the weights file, which holds little-endian int16 values row by row. */
const matrixEntrySchema = z.object({
  byteOffset: z.number(),
  rowCount: z.number(),
  columnCount: z.number(),
  scale: z.number(),
});
type MatrixEntry = z.infer<typeof matrixEntrySchema>;

const headerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  encoderId: z.string(),
  inverseTemperature: z.number(),
  confidenceModel: z.object({ weights: z.array(z.number()), bias: z.number() }),
  mushroomModel: z.object({ weights: matrixEntrySchema, bias: z.number() }),
  projection: z.object({ center: matrixEntrySchema, components: matrixEntrySchema }),
  speciesWeights: matrixEntrySchema,
  speciesBiases: matrixEntrySchema,
  tokenMeans: matrixEntrySchema,
  weightsSha256: z.string(),
  speciesNames: z.array(z.string()),
});
type Header = z.infer<typeof headerSchema>;

export async function writeClassifier(
  outputDirectory: string,
  classifier: Classifier,
  encoderId: string,
): Promise<void> {
  const { confidenceModel, mushroomModel, projection } = classifier;
  let weights = Buffer.alloc(0);
  function appendMatrix(matrix: Matrix): MatrixEntry {
    const byteOffset = weights.length;
    const { bytes, scale } = quantizeMatrix(matrix);
    weights = Buffer.concat([weights, bytes]);
    return { byteOffset, rowCount: matrix.length, columnCount: matrix[0]!.length, scale };
  }

  const header: Header = {
    formatVersion: FORMAT_VERSION,
    encoderId,
    inverseTemperature: classifier.inverseTemperature,
    confidenceModel: { weights: [...confidenceModel.weights], bias: confidenceModel.bias },
    mushroomModel: { weights: appendMatrix([mushroomModel.weights]), bias: mushroomModel.bias },
    projection: {
      center: appendMatrix([projection.center]),
      components: appendMatrix(projection.components),
    },
    speciesWeights: appendMatrix(classifier.speciesWeights),
    speciesBiases: appendMatrix([classifier.speciesBiases]),
    tokenMeans: appendMatrix(classifier.tokenMeans),
    weightsSha256: computeHash(weights),
    speciesNames: classifier.speciesNames,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, WEIGHTS_FILE_NAME), weights);
  await writeFile(join(outputDirectory, HEADER_FILE_NAME), `${JSON.stringify(header, null, 2)}\n`);
}

/** Refuses a classifier that is damaged or was fitted on another encoder than `encoderId`. */
export async function readClassifier(directory: string, encoderId: string): Promise<Classifier> {
  try {
    const headerText = await readFile(join(directory, HEADER_FILE_NAME), 'utf8');
    const header = headerSchema.parse(JSON.parse(headerText));
    const weights = await readFile(join(directory, WEIGHTS_FILE_NAME));
    validateHeader(header, weights, encoderId);
    return decodeClassifier(header, new Uint8Array(weights).buffer);
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new OperatorError(
      `Cannot use the classifier in ${directory} (${reason}). Run train-classifier to replace it.`,
    );
  }
}

function validateHeader(header: Header, weights: Buffer, encoderId: string): void {
  if (header.encoderId !== encoderId)
    throw new Error(`encoderId must be ${encoderId}, received ${header.encoderId}`);
  if (header.weightsSha256 !== computeHash(weights))
    throw new Error(`${WEIGHTS_FILE_NAME} must have SHA-256 ${header.weightsSha256}`);
  if (header.speciesNames.length !== header.speciesWeights.rowCount)
    throw new Error(`speciesNames must have ${header.speciesWeights.rowCount} entries`);
}

function decodeClassifier(header: Header, weights: ArrayBuffer): Classifier {
  const { confidenceModel, mushroomModel, projection } = header;
  function readMatrix({ byteOffset, rowCount, columnCount, scale }: MatrixEntry): Matrix {
    const integers = new Int16Array(weights, byteOffset, rowCount * columnCount);
    return splitVector(scaleVector(new Float32Array(integers), scale), columnCount);
  }

  return {
    speciesNames: header.speciesNames,
    inverseTemperature: header.inverseTemperature,
    confidenceModel: { ...confidenceModel, weights: Float32Array.from(confidenceModel.weights) },
    mushroomModel: { ...mushroomModel, weights: readMatrix(mushroomModel.weights)[0]! },
    projection: {
      center: readMatrix(projection.center)[0]!,
      components: readMatrix(projection.components),
    },
    speciesWeights: readMatrix(header.speciesWeights),
    speciesBiases: readMatrix(header.speciesBiases)[0]!,
    tokenMeans: readMatrix(header.tokenMeans),
  };
}

function quantizeMatrix(matrix: Matrix) {
  const values = concatenateVectors(matrix);
  const maxMagnitude = values.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
  const scale = (maxMagnitude || 1) / MAX_INT16;
  const integers = new Int16Array(values.map((value) => Math.round(value / scale)));
  return { bytes: Buffer.from(integers.buffer), scale };
}

function computeHash(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}
