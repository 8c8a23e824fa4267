import { cp, mkdtemp, rm, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getSpeciesCatalog } from '../../../modules/species/index.ts';
import { DINOV2_LARGE, getEncoderId } from '../encoder/encoder-spec.ts';
import { getClassifierDirectory } from '../index.ts';
import { readClassifier } from './classifier-file.ts';

const bundledDirectory = getClassifierDirectory({});
const encoderId = getEncoderId(DINOV2_LARGE);

describe('the bundled classifier', () => {
  it('names only species of the catalog', async () => {
    const { speciesNames } = await readClassifier(bundledDirectory, encoderId);

    expect(speciesNames.filter((name) => !getSpeciesCatalog().findSpecies(name))).toEqual([]);
  });

  it('is refused by an encoder with other output layers', async () => {
    const otherEncoderId = getEncoderId({ ...DINOV2_LARGE, outputLayerIndexes: [1, 2, 3] });

    await expect(readClassifier(bundledDirectory, otherEncoderId)).rejects.toThrow(
      `encoderId must be ${otherEncoderId}, received ${encoderId}`,
    );
  });

  it('is refused when its weights are truncated', async () => {
    const directory = await mkdtemp(join(tmpdir(), 'pinecap-classifier-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await cp(bundledDirectory, directory, { recursive: true });

    await truncate(join(directory, 'weights.bin'), 1000);

    await expect(readClassifier(directory, encoderId)).rejects.toThrow('must have SHA-256');
  });
});
