import type { Page } from '@pinecap/contracts/common';
import { useServices } from '@pinecap/mobile/shared/platform';
import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
} from '@tanstack/react-query';

const PAGE_SIZE = 20;

type CachedPages<Item> = InfiniteData<Page<Item>>;

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;

interface PagedRequest {
  path: string;
  params?: object | null;
  isEnabled?: boolean;
}

function flattenPages<Item>({ pages }: CachedPages<Item>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Loads a list route page by page. Its `data` is all the items loaded so far. */
export function usePagedQuery<Item>(
  keyPrefix: QueryKey,
  { path, params, isEnabled = true }: PagedRequest,
) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...keyPrefix, path, params],
    async queryFn({ pageParam: cursor, signal }) {
      const pageParams = { ...params, cursor, limit: PAGE_SIZE };
      return (await api.get<Page<Item>>(path, { params: pageParams, signal })).data;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    enabled: isEnabled,
    // Owners can withdraw an item at any time, so each visit checks with the server.
    staleTime: 0,
  });
}

export function findCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  itemId: string,
): Item | undefined {
  return queryClient
    .getQueriesData<CachedPages<Item>>({ queryKey: keyPrefix })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((item) => item.id === itemId);
}

/** Applies `updateItems` to each page of each cached list under `keyPrefix`. */
export function updateCachedItems<Item>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  const updatePage = (page: Page<Item>) => ({ ...page, items: updateItems(page.items) });
  queryClient.setQueriesData<CachedPages<Item>>(
    { queryKey: keyPrefix },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}
