import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '../../../lib/api-error.ts';
import { getAddressKey } from '../../../lib/rate-limiter.ts';
import type { TileRequest } from './tile-request.ts';

export const MAX_QUEUED_TILES = 1024;
/** A tilted map with all layers requests about 200 tiles at once. */
export const MAX_QUEUED_TILES_PER_ADDRESS = 256;

export interface TileRenderer {
  concurrency: number;
  renderTile(request: TileRequest): Promise<Buffer>;
}

export interface TileClient {
  address: string;
  isConnected: () => boolean;
}

interface QueuedTile {
  addressKey: string;
  clients: TileClient[];
  png: Promise<Buffer>;
}

/** Bounds the work that the public tile route can cause, and renders no tile twice at once. */
export class RenderQueue {
  private readonly tiles = new Map<string, QueuedTile>();
  private readonly runLimited: LimitFunction;
  private readonly maxTilesPerAddress: number;

  constructor(
    private readonly renderer: TileRenderer,
    rateLimitMultiplier: number,
  ) {
    this.maxTilesPerAddress = MAX_QUEUED_TILES_PER_ADDRESS * rateLimitMultiplier;
    this.runLimited = pLimit(renderer.concurrency);
  }

  async renderTile(key: string, request: TileRequest, client: TileClient): Promise<Buffer> {
    const queuedTile = this.tiles.get(key);
    if (queuedTile) {
      queuedTile.clients.push(client);
      return queuedTile.png;
    }

    const addressKey = getAddressKey(client.address);
    this.assertCapacity(addressKey);
    const clients = [client];
    const png = this.runLimited(() => {
      // A map that has moved on closes the connections of the tiles that it no longer shows.
      if (!clients.some(({ isConnected }) => isConnected()))
        throw createBusyError('the tile was dropped because its client disconnected');
      return this.renderer.renderTile(request);
    }).finally(() => this.tiles.delete(key));
    this.tiles.set(key, { addressKey, clients, png });
    return png;
  }

  private assertCapacity(addressKey: string): void {
    if (this.tiles.size >= MAX_QUEUED_TILES)
      throw createBusyError(`the render queue is limited to ${MAX_QUEUED_TILES} tiles`);
    const ownTiles = [...this.tiles.values()].filter((tile) => tile.addressKey === addressKey);
    if (ownTiles.length >= this.maxTilesPerAddress)
      throw createBusyError(`one address can queue ${this.maxTilesPerAddress} tiles`);
  }
}

function createBusyError(message: string): ApiError {
  return new ApiError('rate_limited', message, { retryAfterSeconds: 1 });
}
