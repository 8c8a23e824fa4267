import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from './operator-error.ts';
import { startProgressBar } from './progress-bar.ts';

const DEFAULT_IDLE_TIMEOUT_MS = 60_000;

interface DownloadOptions {
  /** The longest wait for the response or for its next chunk. */
  idleTimeoutMs?: number;
  /** Checks the complete file before it gets its final name. Throws to discard it. */
  validateFile?: (temporaryPath: string) => Promise<void>;
}

export class DownloadError extends OperatorError {
  constructor(
    url: string,
    reason: string,
    /** The HTTP status, when the server answered with an error. */
    readonly status?: number,
  ) {
    super(`Cannot download ${url} (${reason}).`);
  }
}

/** Streams `url` to `outputPath` with a progress bar. `outputPath` never holds a partial file. */
export async function downloadFile(
  url: string,
  outputPath: string,
  { idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS, validateFile }: DownloadOptions = {},
): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  const temporaryPath = `${outputPath}.${randomUUID()}.partial`;
  try {
    await pipeline(fetchChunks(url, idleTimeoutMs), createWriteStream(temporaryPath));
    await validateFile?.(temporaryPath);
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function* fetchChunks(url: string, idleTimeoutMs: number): AsyncGenerator<Uint8Array> {
  const controller = new AbortController();
  const idleTimer = setTimeout(
    () => controller.abort(new Error(`no data for ${idleTimeoutMs} ms`)),
    idleTimeoutMs,
  );
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) throw new DownloadError(url, `HTTP ${response.status}`, response.status);
    for await (const chunk of readWithProgress(response, basename(new URL(url).pathname))) {
      idleTimer.refresh();
      yield chunk;
    }
  } catch (error) {
    if (error instanceof DownloadError) throw error;
    const { message, cause } = error as Error;
    throw new DownloadError(url, cause instanceof Error && cause.message ? cause.message : message);
  } finally {
    clearTimeout(idleTimer);
    controller.abort();
  }
}

async function* readWithProgress(response: Response, fileName: string): AsyncGenerator<Uint8Array> {
  const chunks: AsyncIterable<Uint8Array> | null = response.body;
  if (!chunks) return;
  const byteCount = Number(response.headers.get('content-length'));
  const bar = startProgressBar(`Downloading ${fileName}`, byteCount);
  try {
    for await (const chunk of chunks) {
      bar.increment(chunk.length);
      yield chunk;
    }
  } finally {
    bar.stop();
  }
}
