import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Coverage } from '@pinecap/contracts/terrain';
import type { PlaceRecord } from '../../../places/index.ts';
import {
  createFragmentTable,
  insertFragments,
  insertLabels,
  mergeFragments,
} from '../../features/features.repository.ts';
import { type ImportContext, runWithProgress } from '../import-context.ts';
import { createFileError, type InputFile } from '../input-file.ts';
import { LakeAssembler } from './lake-assembler.ts';
import { NodeStore } from './node-store.ts';
import { OsmExtractor } from './osm-extractor.ts';
import { readOsmBlocks } from './osm-reader.ts';

const MAX_PENDING_PARTS = 100_000;
const OSM_CREDIT = '© OpenStreetMap';

/** Stores the roads, trails, water and labels of `file`, and returns its coverage and places. */
export async function importOsm(
  context: ImportContext,
  file: InputFile,
): Promise<{ area: Coverage['areas'][number]; places: PlaceRecord[] }> {
  const { transaction, regionId } = context;
  const { size } = await stat(file.path);
  const lakes = await readLakeRelations(context, file, size);
  const nodes = new NodeStore(join(context.temporaryDirectory, 'nodes'));
  const extractor = new OsmExtractor(file, nodes, lakes);
  const { tiler, places } = extractor;

  await runWithProgress(context, file.name, size, async (onProgress) => {
    await createFragmentTable(transaction);
    for await (const elements of readOsmBlocks(file, onProgress)) {
      for (const element of elements) extractor.addElement(element);
      if (tiler.pendingPartCount > MAX_PENDING_PARTS)
        await insertFragments(transaction, tiler.takeFragments());
    }
    await insertFragments(transaction, tiler.takeFragments());
    await mergeFragments(transaction, regionId);
  }).finally(() => nodes.close());

  const boxes = extractor.getCoverageBoxes();
  if (boxes.length === 0) throw createFileError(file, 'it has no road, trail, water or place');
  await insertLabels(
    transaction,
    regionId,
    places.flatMap(({ label }) => label ?? []),
  );
  return {
    area: { dataset: 'osm', credit: OSM_CREDIT, boxes },
    places: places.map(({ record }) => record),
  };
}

/** Relations come last in the file, so finding the ways of their shores takes a pass of its own. */
function readLakeRelations(context: ImportContext, file: InputFile, byteCount: number) {
  return runWithProgress(context, `${file.name} (lakes)`, byteCount, async (onProgress) => {
    const lakes = new LakeAssembler();
    for await (const elements of readOsmBlocks(file, onProgress, 'multipolygon')) {
      for (const element of elements) if (element.type === 'relation') lakes.addRelation(element);
    }
    return lakes;
  });
}
