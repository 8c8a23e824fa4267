import { createHash } from 'node:crypto';
import { getPriority, setPriority } from 'node:os';
import { LRUCache } from 'lru-cache';
import type { Identification } from '../../modules/analyses/identifier.ts';
import { readClassifier } from './classifier/classifier-file.ts';
import { identifySpecimen } from './classifier/identify-specimen.ts';
import { loadPhotoEncoder, type PhotoEncoder } from './encoder/photo-encoder.ts';
import type { Vector } from './vectors.ts';

export interface ModelOptions {
  encoderId: string;
  graphDirectory: string;
  classifierDirectory: string;
  threadCount: number;
}

export interface IdentifierTask {
  /** Every task carries it, because the pool replaces a process that has crashed. */
  modelOptions: ModelOptions;
  photos: Uint8Array[];
}

/** The nice value that lets the API and PostgreSQL run first on a shared machine. */
const INFERENCE_PRIORITY = 5;

/** Keyed by photo hash, so that an added photo does not encode the earlier ones again. */
const recentEmbeddings = new LRUCache<string, Vector>({ max: 1000 });
let model: Awaited<ReturnType<typeof loadModel>> | undefined;

async function loadModel(options: ModelOptions) {
  // Threads inherit the priority, so it is set before ONNX Runtime starts them.
  setPriority(Math.max(getPriority(), INFERENCE_PRIORITY));
  return {
    classifier: await readClassifier(options.classifierDirectory, options.encoderId),
    encoder: await loadPhotoEncoder(options.graphDirectory, options.threadCount),
  };
}

async function getEmbedding(encoder: PhotoEncoder, photo: Uint8Array): Promise<Vector> {
  const photoHash = createHash('sha256').update(photo).digest('hex');
  const embedding = recentEmbeddings.get(photoHash) ?? (await encoder.embedPhoto(photo));
  recentEmbeddings.set(photoHash, embedding);
  return embedding;
}

/** A task without photos only loads the model. */
export default async function runTask(task: IdentifierTask): Promise<Identification | null> {
  model ??= await loadModel(task.modelOptions);
  const embeddings: Vector[] = [];
  for (const photo of task.photos) embeddings.push(await getEmbedding(model.encoder, photo));
  return identifySpecimen(model.classifier, embeddings);
}
