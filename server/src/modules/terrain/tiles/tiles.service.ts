import type { Coverage } from '@pinecap/contracts/terrain';
import { LRUCache } from 'lru-cache';
import type { CoverageService } from '../coverage.service.ts';
import { getTileBounds, hasOverlap, TILE_PIXELS } from '../geometry/mercator.ts';
import { getEmptyTile } from './empty-tile.ts';
import type { RenderQueue, TileClient } from './render-queue.ts';
import { getLayerSpec, type TileRequest } from './tile-request.ts';

const MAX_CACHE_BYTES = 128 * 1024 * 1024;
/** The memory of an entry's key and bookkeeping, which matters for nearly empty tiles. */
const CACHE_ENTRY_OVERHEAD_BYTES = 512;

export class TilesService {
  private readonly cache: LRUCache<string, Buffer>;

  constructor(
    private readonly coverage: Pick<CoverageService, 'getCoverage'>,
    private readonly queue: RenderQueue,
    maxCacheBytes = MAX_CACHE_BYTES,
  ) {
    this.cache = new LRUCache({
      maxSize: maxCacheBytes,
      sizeCalculation: (png) => png.length + CACHE_ENTRY_OVERHEAD_BYTES,
    });
  }

  /** The cache key contains the data version, so no tile outlives an import. */
  async getTile(request: TileRequest, client: TileClient) {
    const { version, areas } = await this.coverage.getCoverage();
    const key = [version, request.layer, request.z, request.x, request.y, request.units].join('/');
    const cachedPng = this.cache.get(key);
    if (cachedPng) return { png: cachedPng, version };
    if (!hasData(request, areas)) return { png: await getEmptyTile(request), version };

    const png = await this.queue.renderTile(key, request, client);
    this.cache.set(key, png);
    return { png, version };
  }
}

function hasData(request: TileRequest, areas: Coverage['areas']): boolean {
  const { dataset, minZoom } = getLayerSpec(request);
  if (request.z < minZoom) return false;
  // The margin admits the labels of places just outside the tile.
  const bounds = getTileBounds(request, TILE_PIXELS / 2);
  return areas.some(
    (area) => area.dataset === dataset && area.boxes.some((box) => hasOverlap(box, bounds)),
  );
}
