import { availableParallelism } from 'node:os';
import onnxProto from 'onnx-proto';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import {
  addScaled,
  computeNorm,
  concatenateVectors,
  type Matrix,
  scaleVector,
  splitVector,
} from '../vectors.ts';

const { ModelProto, TensorProto } = onnxProto.onnx;

const MAX_INVERSION_STEPS = 40;
/** The last step squares the error, so the result is exact to the square of this. */
const INVERSION_TOLERANCE = 0.03;

let matMulSession: Promise<InferenceSession> | undefined;

/** ONNX Runtime's MatMul is vectorized and threaded, which a JavaScript loop is not. */
function createMatMulSession(): Promise<InferenceSession> {
  const type = { tensorType: { elemType: TensorProto.DataType.FLOAT } };
  const model = ModelProto.encode({
    irVersion: 8,
    opsetImport: [{ version: 17 }],
    graph: {
      name: 'multiply',
      node: [{ opType: 'MatMul', input: ['left', 'right'], output: ['product'] }],
      input: ['left', 'right'].map((name) => ({ name, type })),
      output: [{ name: 'product', type }],
    },
  });
  return InferenceSession.create(model.finish(), { intraOpNumThreads: availableParallelism() });
}

function createTensor(matrix: Matrix): Tensor {
  return new Tensor('float32', concatenateVectors(matrix), [matrix.length, matrix[0]!.length]);
}

export async function multiplyMatrices(left: Matrix, right: Matrix): Promise<Matrix> {
  const session = await (matMulSession ??= createMatMulSession());
  const { product } = await session.run({ left: createTensor(left), right: createTensor(right) });
  return splitVector(product!.data as Float32Array, right[0]!.length);
}

function createZeroMatrix(rowCount: number, columnCount: number): Matrix {
  return splitVector(new Float32Array(rowCount * columnCount), columnCount);
}

export function transposeMatrix(matrix: Matrix): Matrix {
  const columns = createZeroMatrix(matrix[0]!.length, matrix.length);
  matrix.forEach((row, rowIndex) => {
    for (let index = 0; index < row.length; index++) columns[index]![rowIndex] = row[index]!;
  });
  return columns;
}

export function computeTrace(matrix: Matrix): number {
  return matrix.reduce((sum, row, index) => sum + row[index]!, 0);
}

/** Inverts a symmetric positive definite matrix A by the Newton-Schulz step X = 2X - XAX. */
export async function invertMatrix(matrix: Matrix): Promise<Matrix> {
  const frobeniusNorm = computeNorm(concatenateVectors(matrix));
  let inverse = createZeroMatrix(matrix.length, matrix.length);
  inverse.forEach((row, index) => (row[index] = 1 / frobeniusNorm));

  for (let step = 0; step < MAX_INVERSION_STEPS; step++) {
    const nearIdentity = await multiplyMatrices(inverse, matrix);
    const correction = await multiplyMatrices(nearIdentity, inverse);
    inverse = inverse.map((row, index) => addScaled(scaleVector(row, 2), correction[index]!, -1));
    if (matrix.length - computeTrace(nearIdentity) < INVERSION_TOLERANCE) return inverse;
  }
  throw new Error(`matrix inversion did not converge in ${MAX_INVERSION_STEPS} steps`);
}
