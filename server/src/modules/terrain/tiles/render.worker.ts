import { constants, getPriority, setPriority } from 'node:os';
import { connectPool, createDatabase } from '../../../database/connection.ts';
import { createLogger } from '../../../lib/logger.ts';
import { renderTile } from '../rendering/render-tile.ts';
import { TileData } from '../rendering/tile-data.ts';
import type { RenderTask } from './render-pool.ts';

const DATABASE_POOL_SIZE = 1;

// When cores are scarce, the API and PostgreSQL run first. A higher number is a lower priority.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

let tileData: TileData | undefined;

/** The entry point of a render process. It reads its own data, which spares the API process. */
export default async function runRenderTask({ databaseUrl, request }: RenderTask): Promise<Buffer> {
  tileData ??= new TileData(
    createDatabase(await connectPool(databaseUrl, DATABASE_POOL_SIZE, createLogger('silent'))),
  );
  return renderTile(tileData, request);
}
