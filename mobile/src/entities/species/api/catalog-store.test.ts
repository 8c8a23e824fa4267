import type { CatalogSnapshot } from '@pinecap/contracts/species';
import axios from 'axios';
import { expect, test, vi } from 'vitest';
import { MemoryStorage } from '../../../../../dev/fakes/app/memory-storage';
import { createSpeciesEntry } from '../../../../../test/support/sample-species';
import { readStoredCatalog, refreshCatalog } from './catalog-store';

function createSnapshot(version: string): CatalogSnapshot {
  return {
    species: [createSpeciesEntry('Boletus edulis')],
    lookalikePairs: [],
    photos: {},
    version,
  };
}

/** Creates a client whose server has `snapshot` and honours `If-None-Match`. */
function createApi(snapshot: CatalogSnapshot) {
  return axios.create({
    adapter: async (config) => {
      const isUnchanged = config.headers.get('If-None-Match') === `"${snapshot.version}"`;
      const response = isUnchanged ? { status: 304, data: '' } : { status: 200, data: snapshot };
      return { ...response, statusText: '', headers: {}, config };
    },
  });
}

async function downloadFirstVersion() {
  const storage = new MemoryStorage();
  return { storage, catalog: await refreshCatalog(createApi(createSnapshot('1')), storage, null) };
}

test('a new install has no catalog', async () => {
  expect(await readStoredCatalog(new MemoryStorage())).toBeNull();
});

test('stores a downloaded catalog', async () => {
  const { storage } = await downloadFirstVersion();

  expect((await readStoredCatalog(storage))?.findSpecies('Boletus edulis')).toBeDefined();
});

test('keeps the current catalog when the server has the same version', async () => {
  const { storage, catalog } = await downloadFirstVersion();

  expect(await refreshCatalog(createApi(createSnapshot('1')), storage, catalog)).toBe(catalog);
});

test('replaces the stored catalog with a newer version', async () => {
  const { storage, catalog } = await downloadFirstVersion();

  await refreshCatalog(createApi(createSnapshot('2')), storage, catalog);

  expect((await readStoredCatalog(storage))?.version).toBe('2');
});

test('keeps the stored catalog when a captive portal answers with its own page', async () => {
  const { storage, catalog } = await downloadFirstVersion();
  const api = axios.create();
  vi.spyOn(api, 'get').mockResolvedValue({ status: 200, data: '<html>Sign in</html>' });

  await expect(refreshCatalog(api, storage, catalog)).rejects.toThrow();

  expect((await readStoredCatalog(storage))?.version).toBe('1');
});

test('returns the downloaded catalog when the disk is full', async () => {
  const storage = new MemoryStorage();
  vi.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk full'));

  const catalog = await refreshCatalog(createApi(createSnapshot('1')), storage, null);

  expect(catalog.version).toBe('1');
});

test('ignores a damaged copy', async () => {
  const { storage } = await downloadFirstVersion();
  await storage.setItem('v1/device/species/species', '[{"scientific":');

  expect(await readStoredCatalog(storage)).toBeNull();
});
