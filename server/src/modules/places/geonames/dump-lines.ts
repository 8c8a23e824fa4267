import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename, extname } from 'node:path';
import { crc32 } from 'node:zlib';
import { type Entry, openPromise } from 'yauzl';

/** Receives the part of the file that has been read, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Streams the lines of a UTF-8 text file, or of the one data file in a zip archive. */
export async function* readDumpLines(
  path: string,
  onProgress?: ProgressListener,
): AsyncGenerator<string> {
  const readChunks = extname(path).toLowerCase() === '.zip' ? readZipChunks : readFileChunks;
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let partialLine = '';
  for await (const chunk of readChunks(path, onProgress)) {
    const lines = (partialLine + decoder.decode(chunk, { stream: true })).split('\n');
    partialLine = lines.pop() ?? '';
    yield* lines;
  }
  yield partialLine + decoder.decode();
}

async function* readFileChunks(path: string, onProgress?: ProgressListener) {
  const { size } = await stat(path);
  yield* reportProgress(createReadStream(path), size, onProgress);
}

async function* readZipChunks(path: string, onProgress?: ProgressListener) {
  const archive = await openPromise(path);
  for await (const entry of archive.eachEntry()) {
    if (!isDataEntry(entry)) continue;
    const stream = await archive.openReadStreamPromise(entry);
    // yauzl does not verify checksums.
    let checksum = 0;
    for await (const chunk of reportProgress(stream, entry.uncompressedSize, onProgress)) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error(`${entry.fileName} fails its CRC-32 check`);
  }
}

function isDataEntry({ fileName }: Entry): boolean {
  const name = basename(fileName).toLowerCase();
  return name.endsWith('.txt') && name !== 'readme.txt' && !name.startsWith('.');
}

async function* reportProgress(
  chunks: AsyncIterable<Buffer>,
  totalByteCount: number,
  onProgress?: ProgressListener,
): AsyncGenerator<Buffer> {
  let byteCount = 0;
  for await (const chunk of chunks) {
    yield chunk;
    byteCount += chunk.length;
    onProgress?.(byteCount / totalByteCount);
  }
}
