import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { CoreDependencies } from '@pinecap/server/core-dependencies.ts';
import {
  importRegion,
  removeRegion,
} from '@pinecap/server/modules/terrain/import/import-region.ts';
import { listRegions } from '@pinecap/server/modules/terrain/index.ts';
import { getAndorraImport } from './andorra.ts';
import { writeSampleValley } from './sample-valley.ts';

const SAMPLE_REGION_NAME = 'sample-valley';
const SAMPLE_CREDIT = 'Sample terrain';
const POLL_INTERVAL_MS = 500;

/** While no real region is imported, imports Andorra from the reference data, or else a sample. */
export async function seedTerrain(
  dependencies: CoreDependencies,
  referenceDirectory = process.env.REFERENCE_DATA_DIRECTORY,
): Promise<void> {
  const regions = await listRegions(dependencies.database);
  if (referenceDirectory && !regions.some(isRealRegion)) {
    await importRegion(dependencies, getAndorraImport(join(referenceDirectory, 'geo')));
  } else if (regions.length === 0) {
    await importSampleValley(dependencies);
  }
  removeSampleWhenReplaced(dependencies).catch((error: unknown) =>
    dependencies.logger.warn({ err: error }, 'stopped watching for a real region'),
  );
}

function isRealRegion({ name }: { name: string }): boolean {
  return name !== SAMPLE_REGION_NAME;
}

async function importSampleValley(dependencies: CoreDependencies): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'pinecap-valley-'));
  try {
    await importRegion(dependencies, {
      ...(await writeSampleValley(directory)),
      name: SAMPLE_REGION_NAME,
      credits: { osm: SAMPLE_CREDIT, elevation: SAMPLE_CREDIT, conifers: SAMPLE_CREDIT },
      isQuiet: true,
    });
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** The fictional roads would otherwise be drawn over a real region that is imported later. */
async function removeSampleWhenReplaced(dependencies: CoreDependencies): Promise<void> {
  while (!dependencies.pool.ending) {
    const regions = await listRegions(dependencies.database);
    if (regions.every(isRealRegion)) return;
    if (regions.some(isRealRegion)) await removeRegion(dependencies, SAMPLE_REGION_NAME);
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
