import { extname } from 'node:path';
import { Tinypool } from 'tinypool';

interface ProcessPoolOptions {
  /** The `import.meta.url` of the calling module. */
  parentUrl: string;
  /** A module relative to `parentUrl`, without its extension. Its default export handles a task. */
  modulePath: string;
  minProcessCount: number;
  maxProcessCount: number;
}

const IDLE_TIMEOUT_MS = 10 * 60_000;

/** Runs CPU-bound tasks in child processes, off the event loop of the API. */
export function createProcessPool(options: ProcessPoolOptions): Tinypool {
  const extension = extname(options.parentUrl);
  return new Tinypool({
    filename: new URL(options.modulePath + extension, options.parentUrl).href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : process.execArgv,
    minThreads: options.minProcessCount,
    maxThreads: options.maxProcessCount,
    env: process.env as Record<string, string>,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
}
