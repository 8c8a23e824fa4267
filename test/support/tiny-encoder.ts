import { createHash } from 'node:crypto';
import type { EncoderSpec } from '@pinecap/server/adapters/onnx/encoder/encoder-spec.ts';

const HIDDEN_SIZE = 16;
const LAYER_COUNT = 2;
const LINEAR_NAMES = [
  'attention.attention.query',
  'attention.attention.key',
  'attention.attention.value',
  'attention.output.dense',
  'mlp.fc1',
  'mlp.fc2',
];

function listTensorShapes(): Record<string, number[]> {
  const shapes: Record<string, number[]> = {
    'embeddings.cls_token': [1, 1, HIDDEN_SIZE],
    'embeddings.position_embeddings': [1, 1 + 4 * 4, HIDDEN_SIZE],
  };
  function addLayer(prefix: string, weightShape: number[]): void {
    shapes[`${prefix}.weight`] = weightShape;
    shapes[`${prefix}.bias`] = [HIDDEN_SIZE];
  }

  addLayer('embeddings.patch_embeddings.projection', [HIDDEN_SIZE, 3, 14, 14]);
  addLayer('layernorm', [HIDDEN_SIZE]);
  for (let layerIndex = 0; layerIndex < LAYER_COUNT; layerIndex++) {
    const prefix = `encoder.layer.${layerIndex}`;
    for (const name of LINEAR_NAMES) addLayer(`${prefix}.${name}`, [HIDDEN_SIZE, HIDDEN_SIZE]);
    for (const suffix of [1, 2]) {
      addLayer(`${prefix}.norm${suffix}`, [HIDDEN_SIZE]);
      shapes[`${prefix}.layer_scale${suffix}.lambda1`] = [HIDDEN_SIZE];
    }
  }
  return shapes;
}

function createCheckpoint(): Buffer {
  const header: Record<string, object> = {};
  const values: number[] = [];
  for (const [name, shape] of Object.entries(listTensorShapes())) {
    const start = values.length;
    const end = start + shape.reduce((product, size) => product * size);
    for (let index = start; index < end; index++) values.push(Math.sin(index * index) / 2);
    header[name] = { dtype: 'F32', shape, data_offsets: [start * 4, end * 4] };
  }
  const headerBytes = Buffer.from(JSON.stringify(header));
  const lengthPrefix = Buffer.alloc(8);
  lengthPrefix.writeBigUInt64LE(BigInt(headerBytes.length));
  return Buffer.concat([lengthPrefix, headerBytes, Buffer.from(Float32Array.from(values).buffer)]);
}

/** A safetensors file with DINOv2's layout and arbitrary weights. It can tell colours apart. */
export const TINY_CHECKPOINT = createCheckpoint();

export const TINY_ENCODER_SPEC: EncoderSpec = {
  repository: 'test/tiny',
  revision: 'abc123',
  sha256: createHash('sha256').update(TINY_CHECKPOINT).digest('hex'),
  hiddenSize: HIDDEN_SIZE,
  layerCount: LAYER_COUNT,
  headCount: 2,
  float32LayerIndexes: [1],
  outputLayerIndexes: [0, 1],
};
