import type { FloatTensor } from './safetensors-reader.ts';

/** Weights above 7 bits saturate the uint8 × int8 multiply-add of CPUs without VNNI. */
const MAX_QUANTIZED_WEIGHT = 63;

/** Converts PyTorch's [output, input] layout to the [input, output] layout of MatMul. */
export function transposeWeight({ shape, values }: FloatTensor): FloatTensor {
  const [outputSize, inputSize] = shape as [number, number];
  const transposed = new Float32Array(values.length);
  for (let row = 0; row < outputSize; row++) {
    for (let column = 0; column < inputSize; column++) {
      transposed[column * outputSize + row] = values[row * inputSize + column]!;
    }
  }
  return { shape: [inputSize, outputSize], values: transposed };
}

/** Quantizes an [input, output] weight symmetrically, with one scale per output channel. */
export function quantizeWeight({ shape, values }: FloatTensor) {
  const outputSize = shape[1]!;
  const scales = new Float32Array(outputSize).fill(Number.EPSILON);
  values.forEach((value, index) => {
    const channel = index % outputSize;
    scales[channel] = Math.max(scales[channel]!, Math.abs(value) / MAX_QUANTIZED_WEIGHT);
  });
  const quantized = new Int8Array(values.length);
  values.forEach((value, index) => {
    quantized[index] = Math.round(value / scales[index % outputSize]!);
  });
  return { weight: { shape, values: quantized }, scale: { shape: [outputSize], values: scales } };
}
