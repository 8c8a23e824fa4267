import { availableParallelism } from 'node:os';
import type { Tinypool } from 'tinypool';
import type { CoreDependencies } from '../../../core-dependencies.ts';
import { createProcessPool } from '../../../lib/process-pool.ts';
import type { TileRenderer } from './render-queue.ts';
import type { TileRequest } from './tile-request.ts';

const MAX_PROCESS_COUNT = 8;
/** Frees the queue slot of a process that hangs, or that exits before it is ready. */
const RENDER_TIMEOUT_MS = 30_000;

export interface RenderTask {
  databaseUrl: string;
  request: TileRequest;
}

/** Renders in child processes that start with the first tile. Half the cores stay with the API. */
export class RenderPool implements TileRenderer {
  readonly concurrency = Math.min(MAX_PROCESS_COUNT, Math.ceil(availableParallelism() / 2));
  private pool: Tinypool | undefined;

  constructor(private readonly dependencies: CoreDependencies) {}

  async renderTile(request: TileRequest): Promise<Buffer> {
    this.pool ??= this.startPool();
    const task: RenderTask = { databaseUrl: this.dependencies.settings.databaseUrl, request };
    const signal = AbortSignal.timeout(RENDER_TIMEOUT_MS);
    // The result is a view of a larger IPC buffer, which the tile cache must not keep alive.
    return Buffer.from((await this.pool.run(task, { signal })) as Uint8Array);
  }

  async close(): Promise<void> {
    await this.pool?.destroy();
  }

  private startPool(): Tinypool {
    const pool = createProcessPool({
      parentUrl: import.meta.url,
      modulePath: './render.worker',
      minProcessCount: 1,
      maxProcessCount: this.concurrency,
    });
    // An 'error' event without a listener ends the server. The pool replaces the process.
    pool.on('error', (error) =>
      this.dependencies.logger.warn({ err: error }, 'render process exited'),
    );
    return pool;
  }
}
