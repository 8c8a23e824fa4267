import type { Coverage } from '@pinecap/contracts/terrain';
import { expect, it, vi } from 'vitest';
import { MAX_QUEUED_TILES, MAX_QUEUED_TILES_PER_ADDRESS, RenderQueue } from './render-queue.ts';
import { TilesService } from './tiles.service.ts';

const TILE_BYTES = 10_000;
const COVERAGE: Coverage = {
  version: '1',
  areas: [{ dataset: 'osm', credit: null, boxes: [[-180, -85, 180, 85]] }],
};

function createService(maxCacheBytes?: number) {
  const renderTile = vi.fn(async () => Buffer.alloc(TILE_BYTES));
  const coverage = { getCoverage: async () => COVERAGE };
  const queue = new RenderQueue({ concurrency: 1, renderTile }, 1);
  const service = new TilesService(coverage, queue, maxCacheBytes);
  const getTile = (x: number, { address = '192.0.2.1', isConnected = true } = {}) =>
    service.getTile(
      { layer: 'roads', z: 14, x, y: 6000, units: 'metric' },
      { address, isConnected: () => isConnected },
    );
  return { renderTile, getTile };
}

function createStalledService(tileCount: number, getAddress: (index: number) => string) {
  const { renderTile, getTile } = createService();
  renderTile.mockReturnValue(new Promise(() => {}));
  for (let index = 0; index < tileCount; index++)
    void getTile(index, { address: getAddress(index) });
  return getTile;
}

it('serves a second request from the cache', async () => {
  const { renderTile, getTile } = createService();

  await getTile(1);
  await getTile(1);

  expect(renderTile).toHaveBeenCalledOnce();
});

it('renders once for simultaneous requests', async () => {
  const { renderTile, getTile } = createService();

  await Promise.all([getTile(1), getTile(1)]);

  expect(renderTile).toHaveBeenCalledOnce();
});

it('evicts the oldest tile from a full cache', async () => {
  const { renderTile, getTile } = createService(2.5 * TILE_BYTES);

  for (const x of [1, 2, 3, 1]) await getTile(x);

  expect(renderTile).toHaveBeenCalledTimes(4);
});

it('does not cache a failure', async () => {
  const { renderTile, getTile } = createService();
  renderTile.mockRejectedValueOnce(new Error('render process exited'));
  await expect(getTile(1)).rejects.toThrow();

  expect((await getTile(1)).png).toHaveLength(TILE_BYTES);
});

it('skips a tile whose client has disconnected', async () => {
  const { renderTile, getTile } = createService();

  await expect(getTile(1, { isConnected: false })).rejects.toThrow('disconnected');

  expect(renderTile).not.toHaveBeenCalled();
});

it('limits the queued tiles of one address', async () => {
  const getTile = createStalledService(MAX_QUEUED_TILES_PER_ADDRESS, () => '192.0.2.1');

  await expect(getTile(9999)).rejects.toMatchObject({ code: 'rate_limited' });
});

it('limits the queued tiles of all addresses', async () => {
  const getTile = createStalledService(MAX_QUEUED_TILES, (index) => `198.51.100.${index % 100}`);

  await expect(getTile(9999)).rejects.toMatchObject({ code: 'rate_limited' });
});
