import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import type { Tinypool } from 'tinypool';
import type { CoreDependencies } from '../../../core-dependencies.ts';
import { runWithAdvisoryLock } from '../../../database/advisory-lock.ts';
import { OperatorError } from '../../../lib/operator-error.ts';
import { createProcessPool } from '../../../lib/process-pool.ts';
import { isBundleLoaded, replaceBundledPlaces, TOWNS_SOURCE } from '../place-sources.repository.ts';
import { getTownsPath, MOUNTAINS_PATH } from './bundled-files.ts';
import type { LoadTownsTask } from './load-towns.worker.ts';
import { readMountains } from './mountains-reader.ts';

/** Increment after a change to terms, importance or grid cells, to reload the bundled places. */
const INDEX_VERSION = 1;

/** Loads the bundled mountains and towns unless the database holds their current versions. */
export class GazetteerLoader {
  private processPool: Tinypool | undefined;

  constructor(private readonly dependencies: CoreDependencies) {}

  async loadMissingSources(): Promise<void> {
    const { pool, settings } = this.dependencies;
    await runWithAdvisoryLock(pool, 'bundled gazetteer', async () => {
      if (settings.bundledGazetteer === 'full') await this.loadTowns();
      await this.loadMountains();
    });
  }

  /** Ends a load in progress. PostgreSQL rolls it back, and the next start repeats it. */
  async stopLoading(): Promise<void> {
    await this.processPool?.destroy();
    this.processPool = undefined;
  }

  private async loadMountains(): Promise<void> {
    const { database } = this.dependencies;
    const digest = createHash('sha256')
      .update(await readFile(MOUNTAINS_PATH))
      .digest('hex');
    const bundle = { source: 'bundled:mountains', version: `${INDEX_VERSION}:${digest}` };
    if (await isBundleLoaded(database, bundle)) return;
    await replaceBundledPlaces(database, bundle, await readMountains());
  }

  /** Parses the towns in a child process, which keeps the memory of the API process flat. */
  private async loadTowns(): Promise<void> {
    const { database, settings } = this.dependencies;
    const { size } = await stat(getTownsPath());
    const bundle = { source: TOWNS_SOURCE, version: `${INDEX_VERSION}:${size}` };
    if (await isBundleLoaded(database, bundle)) return;

    this.processPool = createProcessPool({
      parentUrl: import.meta.url,
      modulePath: './load-towns.worker',
      minProcessCount: 0,
      maxProcessCount: 1,
    });
    const { databaseUrl, logLevel } = settings;
    try {
      await this.processPool.run({ bundle, databaseUrl, logLevel } satisfies LoadTownsTask);
    } catch (cause) {
      throw new OperatorError(
        `The towns were not loaded (${(cause as Error).message}). The next start loads them again.`,
        { cause },
      );
    } finally {
      await this.stopLoading();
    }
  }
}
