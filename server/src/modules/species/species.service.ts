import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Page, PageQuery } from '@pinecap/contracts/common';
import type { PhotoSize } from '@pinecap/contracts/photos';
import type { CatalogSnapshot, Species } from '@pinecap/contracts/species';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { ApiError, requireFound } from '../../lib/api-error.ts';
import { createPage, decodeCursor } from '../../lib/pagination.ts';
import type { SpeciesCatalog } from './species-catalog.ts';
import * as repository from './species.repository.ts';

const compressGzip = promisify(gzip);

interface EncodedSnapshot {
  version: string;
  json: Buffer;
  gzippedJson: Buffer;
}

export class SpeciesService {
  /** Keyed by the digest of the photo ids, because an import runs in another process. */
  private readonly snapshotCache = new LRUCache<string, EncodedSnapshot>({
    max: 2,
    ignoreFetchAbort: true,
    fetchMethod: () => this.encodeSnapshot(),
  });

  constructor(
    private readonly dependencies: CoreDependencies,
    private readonly catalog: SpeciesCatalog,
  ) {}

  listSpecies({ cursor, limit }: PageQuery): Page<Species> {
    const previousName = decodeCursor(cursor, z.string()) ?? '';
    const remaining = this.catalog.species.filter(({ scientific }) => scientific > previousName);
    return createPage(remaining, limit, ({ scientific }) => scientific);
  }

  async getSnapshot(): Promise<EncodedSnapshot> {
    const photoDigest = await repository.getPhotoDigest(this.dependencies.database);
    return this.snapshotCache.forceFetch(photoDigest);
  }

  async readPhoto(photoId: string, size: PhotoSize): Promise<Buffer> {
    const jpeg = await this.dependencies.photoStore
      .getObject(getReferencePhotoKey(photoId, size))
      .catch((cause: unknown) => {
        throw new ApiError('service_unavailable', 'photo storage is unavailable', { cause });
      });
    return requireFound(jpeg, 'reference photo');
  }

  private async encodeSnapshot(): Promise<EncodedSnapshot> {
    const photos = await repository.listPhotos(this.dependencies.database);
    const content = {
      species: this.catalog.species.map(({ lookalikes, ...entry }) => entry),
      lookalikePairs: this.catalog.lookalikePairs,
      photos: Object.fromEntries(
        photos.map(({ scientific, id, ...credit }) => [
          scientific,
          { url: `/species/photos/${id}`, ...credit },
        ]),
      ),
    };
    const version = createHash('sha256').update(JSON.stringify(content)).digest('hex');
    const json = Buffer.from(JSON.stringify({ ...content, version } satisfies CatalogSnapshot));
    return { version, json, gzippedJson: await compressGzip(json) };
  }
}

export function getReferencePhotoKey(photoId: string, size: PhotoSize): string {
  return `species/${photoId}-${size}.jpg`;
}
