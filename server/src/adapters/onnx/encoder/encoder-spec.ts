import { createHash } from 'node:crypto';

/** A pinned DINOv2 checkpoint and the facts needed to build its ONNX graph. */
export interface EncoderSpec {
  repository: string;
  revision: string;
  sha256: string;
  hiddenSize: number;
  layerCount: number;
  headCount: number;
  /** Layers whose `mlp.fc2` input has outliers that int8 cannot represent. */
  float32LayerIndexes: number[];
  /** Layers whose class token the graph outputs, in ascending order. */
  outputLayerIndexes: number[];
}

export const INPUT_SIZE = 224;
export const PATCH_SIZE = 14;
export const GRAPH_FILE_NAME = 'encoder.onnx';

/** Increase it when a change to the graph or to the preprocessing changes the embeddings. */
const GRAPH_VERSION = 1;

export const DINOV2_LARGE: EncoderSpec = {
  repository: 'facebook/dinov2-large',
  revision: '47b73eefe95e8d44ec3623f8890bd894b6ea2d6c',
  sha256: '399fba97a95f22c36834418bc69373364a99af3a1153da1c0fb31db567c92e23',
  hiddenSize: 1024,
  layerCount: 24,
  headCount: 16,
  float32LayerIndexes: [22, 23],
  outputLayerIndexes: [20, 21, 23],
};

/** Names the function from photo to embedding. Graphs, embeddings and classifiers are tied to it. */
export function getEncoderId(spec: EncoderSpec): string {
  const inputs = [spec.sha256, spec.float32LayerIndexes, spec.outputLayerIndexes, GRAPH_VERSION];
  const hash = createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
  return `${spec.repository}/${hash.slice(0, 12)}`;
}
