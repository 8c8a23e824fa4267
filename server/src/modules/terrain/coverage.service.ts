import { createHash } from 'node:crypto';
import type { Coverage } from '@pinecap/contracts/terrain';
import type { Database } from '../../database/connection.ts';
import { listCoverageAreas, listRegions } from './regions.repository.ts';

/** Increase it when tiles are drawn differently, so that phones drop the ones they have cached. */
const TILE_STYLE_VERSION = 1;
const MAX_AGE_MS = 200;

/** Tracks the imported regions. Every API process sees an import within `MAX_AGE_MS`. */
export class CoverageService {
  private coverage: Coverage | undefined;
  private lastCheck: { startedAt: number; result: Promise<Coverage> } | undefined;

  constructor(private readonly database: Database) {}

  getCoverage(): Promise<Coverage> {
    const now = performance.now();
    if (!this.lastCheck || now - this.lastCheck.startedAt > MAX_AGE_MS)
      this.lastCheck = { startedAt: now, result: this.refreshCoverage() };
    return this.lastCheck.result;
  }

  private async refreshCoverage(): Promise<Coverage> {
    const version = createHash('sha256')
      .update(JSON.stringify([TILE_STYLE_VERSION, await listRegions(this.database)]))
      .digest('hex')
      .slice(0, 12);
    if (this.coverage?.version !== version)
      this.coverage = { version, areas: await listCoverageAreas(this.database) };
    return this.coverage;
  }
}
