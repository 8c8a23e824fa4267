import type { FloatTensor } from './safetensors-reader.ts';

/** Weights above 7 bits saturate the uint8 × int8 multiply-add of CPUs without VNNI. */
const MAX_QUANTIZED_WEIGHT = 63;
/** Transposing this many rows at a time keeps the reads and the writes in the CPU cache. */
const BLOCK_ROW_COUNT = 8;

/** Converts PyTorch's [output, input] layout to the [input, output] layout of MatMul. */
export function transposeWeight(weight: { shape: number[]; values: Float32Array | Int8Array }) {
  const [outputSize, inputSize] = weight.shape as [number, number];
  const { values } = weight;
  const transposed = values.slice();
  for (let startRow = 0; startRow < outputSize; startRow += BLOCK_ROW_COUNT) {
    const endRow = Math.min(startRow + BLOCK_ROW_COUNT, outputSize);
    for (let column = 0; column < inputSize; column++) {
      for (let row = startRow; row < endRow; row++) {
        transposed[column * outputSize + row] = values[row * inputSize + column]!;
      }
    }
  }
  return { shape: [inputSize, outputSize], values: transposed };
}

/** Quantizes an [output, input] weight with one scale per output channel, and transposes it. */
export function quantizeWeight({ shape, values }: FloatTensor) {
  const [outputSize, inputSize] = shape as [number, number];
  const scales = new Float32Array(outputSize);
  const quantized = new Int8Array(values.length);
  for (let row = 0; row < outputSize; row++) {
    const [start, end] = [row * inputSize, (row + 1) * inputSize];
    scales[row] = quantizeChannel(values.subarray(start, end), quantized.subarray(start, end));
  }
  return {
    weight: transposeWeight({ shape, values: quantized }),
    scale: { shape: [outputSize], values: scales },
  };
}

/** Writes the quantized `values` to `output` and returns their scale. */
function quantizeChannel(values: Float32Array, output: Int8Array): number {
  let maxMagnitude = 0;
  for (let index = 0; index < values.length; index++) {
    maxMagnitude = Math.max(maxMagnitude, Math.abs(values[index]!));
  }
  const scale = Math.fround(Math.max(Number.EPSILON, maxMagnitude / MAX_QUANTIZED_WEIGHT));
  // Math.round branches on each value, which makes this loop several times slower.
  for (let index = 0; index < values.length; index++) {
    output[index] = Math.floor(values[index]! / scale + 0.5);
  }
  return scale;
}
