import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';
import { inflateSync } from 'node:zlib';
import type { Point } from '@pinecap/contracts/common';
import type { Bounds } from '@pinecap/contracts/terrain';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import type { ProgressCallback } from '../import-context.ts';
import { createFileError, type InputFile } from '../input-file.ts';

export type OsmTags = Partial<Record<string, string>>;
export type OsmNode = Point & { type: 'node'; id: number; tags?: OsmTags };
export type OsmWay = { type: 'way'; id: number; refs: number[]; tags?: OsmTags };
export type OsmRelation = {
  type: 'relation';
  id: number;
  members: { type: string; ref: number; role: string }[];
  tags?: OsmTags;
};
export type OsmElement = OsmNode | OsmWay | OsmRelation | { type: 'header'; bounds?: Bounds };

interface HeaderBlock {
  bbox: { left: number; bottom: number; right: number; top: number } | null;
}

const NANODEGREES_PER_DEGREE = 1e9;
const SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_BYTES = 32;

/**
 * Yields the elements of each block of an OpenStreetMap PBF file. With `requiredText`, it skips the
 * costly decoding of blocks in which no tag contains that text.
 */
export async function* readOsmBlocks(
  file: InputFile,
  onProgress: ProgressCallback,
  requiredText = '',
): AsyncGenerator<OsmElement[]> {
  // The parser throws from `write`. In a pipe, that would be an uncaught exception.
  const parser = new OSMTransform({ writeRaw: true });
  try {
    for await (const chunk of readChunks(file)) {
      parser.write(chunk);
      for (let block; (block = parser.read() as Buffer | [HeaderBlock] | null);) {
        if (Array.isArray(block)) {
          yield [{ type: 'header', bounds: getHeaderBounds(block[0]) }];
        } else {
          const data = inflateSync(block);
          if (data.includes(requiredText)) yield parse(data, parser) as OsmElement[];
        }
      }
      onProgress(chunk.length);
    }
    await finished(parser.end().resume()).catch(() => {
      throw createFileError(file, 'it is truncated');
    });
  } catch (error) {
    throw createFileError(file, error);
  }
}

async function* readChunks(file: InputFile): AsyncGenerator<Buffer> {
  let hasSignature = false;
  for await (const chunk of createReadStream(file.path) as AsyncIterable<Buffer>) {
    hasSignature ||= chunk.subarray(0, SIGNATURE_SEARCH_BYTES).includes(SIGNATURE);
    if (!hasSignature) break;
    yield chunk;
  }
  if (!hasSignature) throw createFileError(file, 'it is not an OpenStreetMap PBF file');
}

function getHeaderBounds({ bbox }: HeaderBlock): Bounds | undefined {
  if (!bbox || bbox.left >= bbox.right) return undefined;
  const edges = [bbox.left, bbox.bottom, bbox.right, bbox.top];
  return edges.map((edge) => edge / NANODEGREES_PER_DEGREE) as Bounds;
}
