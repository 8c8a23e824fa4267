import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { downloadFile } from '../../../lib/download-file.ts';
import { OperatorError } from '../../../lib/operator-error.ts';
import { createProcessPool } from '../../../lib/process-pool.ts';
import type { GraphOptions } from './dinov2-graph.ts';
import type { EncoderSettings } from './encoder-settings.ts';
import { getEncoderId } from './encoder-spec.ts';

const CHECKPOINT_FILE_NAME = 'model.safetensors';
const ENCODERS_DIRECTORY_NAME = 'encoders';
const STALE_PARTIAL_AGE_MS = 10 * 60_000;

/** Returns the directory of the int8 graph, which it builds unless it is cached. */
export async function installEncoder(settings: EncoderSettings): Promise<string> {
  const { spec, dataDirectory } = settings;
  const graphDirectory = join(dataDirectory, ENCODERS_DIRECTORY_NAME, getEncoderId(spec));
  await mkdir(dirname(graphDirectory), { recursive: true });
  await deleteStalePartials(dirname(graphDirectory));
  if (existsSync(graphDirectory)) return graphDirectory;

  const checkpointPath = await obtainCheckpoint(settings);
  const outputDirectory = await mkdtemp(`${graphDirectory}.partial-`);
  try {
    await convertInChildProcess({ spec, precision: 'int8', checkpointPath, outputDirectory });
    await rename(outputDirectory, graphDirectory);
  } catch (error) {
    await rm(outputDirectory, { recursive: true, force: true });
    // The rename fails when another worker with the same data directory finished first.
    if (!existsSync(graphDirectory)) throw error;
  }
  return graphDirectory;
}

export function getCheckpointUrl({ hubUrl, spec }: EncoderSettings): string {
  return `${hubUrl}/${spec.repository}/resolve/${spec.revision}/${CHECKPOINT_FILE_NAME}`;
}

/** Returns the path of the checkpoint, after it has verified the file's hash. */
export async function obtainCheckpoint(settings: EncoderSettings): Promise<string> {
  const { spec, dataDirectory, checkpointDirectory } = settings;
  const cacheDirectory = join(dataDirectory, ENCODERS_DIRECTORY_NAME, spec.repository);
  const checkpointPath = resolve(checkpointDirectory ?? cacheDirectory, CHECKPOINT_FILE_NAME);
  const validateFile = (path: string) => verifyHash(path, spec.sha256);
  if (checkpointDirectory || existsSync(checkpointPath)) await validateFile(checkpointPath);
  else await downloadFile(getCheckpointUrl(settings), checkpointPath, { validateFile });
  return checkpointPath;
}

async function verifyHash(path: string, expectedHash: string): Promise<void> {
  if (!existsSync(path)) throw new OperatorError(`${path} does not exist.`);
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: 1024 * 1024 }), hash);
  const actualHash = hash.digest('hex');
  if (actualHash !== expectedHash) {
    throw new OperatorError(`${path} must have SHA-256 ${expectedHash}, received ${actualHash}.`);
  }
}

async function convertInChildProcess(options: GraphOptions): Promise<void> {
  const pool = createProcessPool({
    parentUrl: import.meta.url,
    modulePath: './conversion.worker',
    minProcessCount: 1,
    maxProcessCount: 1,
  });
  try {
    await pool.run(options);
  } finally {
    await pool.destroy();
  }
}

/** A process that is killed during a download or a conversion leaves up to 1.2 GB behind. */
async function deleteStalePartials(directory: string): Promise<void> {
  for (const name of await readdir(directory)) {
    const path = join(directory, name);
    if (!name.includes('.partial')) continue;
    const ageMs = Date.now() - (await stat(path)).mtimeMs;
    if (ageMs > STALE_PARTIAL_AGE_MS) await rm(path, { recursive: true, force: true });
  }
}
