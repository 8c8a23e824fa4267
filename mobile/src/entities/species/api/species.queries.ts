import { useServices } from '@pinecap/mobile/shared/platform';
import { useQuery } from '@tanstack/react-query';
import type { Catalog } from '../model/catalog';
import { readStoredCatalog, refreshCatalog } from './catalog-store';

const REFRESH_INTERVAL_MS = 60 * 60 * 1000;

/**
 * Returns the catalog from the phone's storage while it checks the server for a newer one. It is
 * not a persisted query, because those are parsed at every launch and rewritten by every refresh.
 */
export function useCatalog() {
  const { api, storage } = useServices();
  const { data: storedCatalog } = useQuery({
    queryKey: ['species', 'stored'],
    queryFn: () => readStoredCatalog(storage),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
  const query = useQuery({
    queryKey: ['species', 'current'],
    queryFn: ({ client, queryKey }): Promise<Catalog> =>
      refreshCatalog(api, storage, client.getQueryData(queryKey) ?? storedCatalog ?? null),
    enabled: storedCatalog !== undefined,
    staleTime: REFRESH_INTERVAL_MS,
    gcTime: Infinity,
    structuralSharing: false,
    // Every row calls this hook, so scrolling a stored catalog must not repeat a failed request.
    retryOnMount: !storedCatalog,
    refetchOnMount: false,
  });
  return { catalog: query.data ?? storedCatalog ?? undefined, query };
}
