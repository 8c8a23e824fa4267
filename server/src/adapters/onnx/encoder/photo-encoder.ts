import { join } from 'node:path';
import { InferenceSession } from 'onnxruntime-node';
import { concatenateVectors, normalizeVector, splitVector, type Vector } from '../vectors.ts';
import { GRAPH_FILE_NAME } from './encoder-spec.ts';
import { createImageTensor } from './image-tensor.ts';

export interface PhotoEncoder {
  /** Returns the class tokens, each of length 1, concatenated. It blocks the event loop. */
  embedPhoto: (photo: Uint8Array) => Promise<Vector>;
  close: () => Promise<void>;
}

export async function loadPhotoEncoder(
  graphDirectory: string,
  threadCount: number,
): Promise<PhotoEncoder> {
  const session = await InferenceSession.create(join(graphDirectory, GRAPH_FILE_NAME), {
    intraOpNumThreads: threadCount,
  });
  return {
    async embedPhoto(photo) {
      const outputs = await session.run({ pixels: await createImageTensor(photo) });
      const { data, dims } = outputs.tokens!;
      const tokens = splitVector(data as Float32Array, dims.at(-1)!);
      return concatenateVectors(tokens.map(normalizeVector));
    },
    close: () => session.release(),
  };
}
