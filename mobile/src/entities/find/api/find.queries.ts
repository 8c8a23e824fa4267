import type { Point } from '@pinecap/contracts/common';
import type { Find } from '@pinecap/contracts/finds';
import { getErrorCode } from '@pinecap/mobile/shared/api';
import { findCachedItem, updateCachedItems, usePagedQuery } from '@pinecap/mobile/shared/paging';
import { useServices } from '@pinecap/mobile/shared/platform';
import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

const ROOT_KEY = ['finds'];
const LIST_KEY = [...ROOT_KEY, 'list'];
const ITEM_KEY = [...ROOT_KEY, 'item'];

export const FEED_NAMES = ['nearby', 'latest', 'mine'] as const;
export type FeedName = (typeof FEED_NAMES)[number];

/** Only the nearby feed takes a `center`. */
export function useFeed(feedName: FeedName, center: Point | null, isEnabled: boolean) {
  return usePagedQuery<Find>(LIST_KEY, { path: `/finds/${feedName}`, params: center, isEnabled });
}

export function useFriendFinds(friendId: string) {
  return usePagedQuery<Find>(LIST_KEY, { path: `/friends/${friendId}/finds` });
}

/** `data` is null when the find is deleted or no longer visible to the user. */
export function useFind(findId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useQuery<Find | null>({
    queryKey: [...ITEM_KEY, findId],
    async queryFn({ signal }) {
      try {
        return (await api.get<Find>(`/finds/${findId}`, { signal })).data;
      } catch (error) {
        if (getErrorCode(error) !== 'not_found') throw error;
        removeCachedFinds(queryClient, ({ id }) => id === findId);
        return null;
      }
    },
    initialData: () => findCachedItem<Find>(queryClient, LIST_KEY, findId),
    staleTime: 0,
    gcTime: 0,
  });
}

export function cacheFind(queryClient: QueryClient, find: Find): void {
  queryClient.setQueryData([...ITEM_KEY, find.id], find);
  updateCachedItems<Find>(queryClient, LIST_KEY, (finds) =>
    finds.map((cachedFind) => (cachedFind.id === find.id ? find : cachedFind)),
  );
}

export function refreshFinds(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ROOT_KEY });
}

export function removeCachedFinds(
  queryClient: QueryClient,
  isRemoved: (find: Find) => boolean,
): void {
  updateCachedItems<Find>(queryClient, LIST_KEY, (finds) =>
    finds.filter((find) => !isRemoved(find)),
  );
  queryClient.setQueriesData<Find | null>({ queryKey: ITEM_KEY }, (find) =>
    find && isRemoved(find) ? null : find,
  );
}
