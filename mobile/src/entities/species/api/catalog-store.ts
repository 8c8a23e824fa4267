import type { CatalogSnapshot } from '@pinecap/contracts/species';
import type { KeyValueStorage } from '@pinecap/mobile/shared/platform';
import { createDeviceStorage } from '@pinecap/mobile/shared/storage';
import { type AxiosInstance, HttpStatusCode } from 'axios';
import { type Catalog, createCatalog } from '../model/catalog';

const DOWNLOAD_TIMEOUT_MS = 90_000;

/** Returns null when the phone has no complete, readable copy. */
export async function readStoredCatalog(storage: KeyValueStorage): Promise<Catalog | null> {
  try {
    const parts = await createCatalogStorage(storage).readAll();
    if (!parts.has('version')) return null;
    return createCatalog(Object.fromEntries(parts) as CatalogSnapshot);
  } catch {
    return null;
  }
}

/** Returns `current` when the server has the same version. Otherwise it stores the new one. */
export async function refreshCatalog(
  api: AxiosInstance,
  storage: KeyValueStorage,
  current: Catalog | null,
): Promise<Catalog> {
  const { status, data: snapshot } = await api.get<CatalogSnapshot>('/species/catalog', {
    timeout: DOWNLOAD_TIMEOUT_MS,
    headers: current ? { 'If-None-Match': `"${current.version}"` } : {},
    validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotModified,
  });
  if (current && status === HttpStatusCode.NotModified) return current;
  const catalog = createCatalog(snapshot);
  // With a full disk the catalog stays usable in memory, and the next launch downloads it again.
  await writeSnapshot(storage, snapshot).catch(() => undefined);
  return catalog;
}

/**
 * Stores each part under its own key, to stay below Android's limit of 2 MB per value. `version`
 * marks the copy as complete, so it is written last.
 */
async function writeSnapshot(storage: KeyValueStorage, { version, ...parts }: CatalogSnapshot) {
  const catalogStorage = createCatalogStorage(storage);
  await catalogStorage.removeValue('version');
  await catalogStorage.writeValues(Object.entries(parts));
  await catalogStorage.writeValue('version', version);
}

function createCatalogStorage(storage: KeyValueStorage) {
  return createDeviceStorage(storage).createScope('species');
}
