import type { Point } from '@pinecap/contracts/common';
import type { SharedSpot } from '@pinecap/contracts/friends';
import { fetchAllPages, getErrorCode, persistedQueryOptions } from '@pinecap/mobile/shared/api';
import { findCachedItem, updateCachedItems, usePagedQuery } from '@pinecap/mobile/shared/paging';
import { useServices } from '@pinecap/mobile/shared/platform';
import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

const ROOT_KEY = ['sharedSpots'];
const FRIEND_SPOTS_KEY = [...ROOT_KEY, 'friends'];
const WALL_KEY = [...ROOT_KEY, 'wall'];
const ITEM_KEY = [...ROOT_KEY, 'item'];

/** The friends list reveals a change of count sooner. This interval also catches an edit. */
const FRIEND_SPOTS_POLL_INTERVAL_MS = 10 * 60_000;

const NO_SPOTS: SharedSpot[] = [];

export function useFriendSpotsQuery() {
  const { api } = useServices();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: FRIEND_SPOTS_KEY,
    queryFn: ({ signal }) => fetchAllPages<SharedSpot>(api, '/friends/spots', signal),
    refetchInterval: FRIEND_SPOTS_POLL_INTERVAL_MS,
  });
}

/** Returns the spots that friends share, newest first, also offline. */
export function useFriendSpots(): SharedSpot[] {
  return useFriendSpotsQuery().data ?? NO_SPOTS;
}

/** Lists the spots nearest to `center` first. */
export function useWallSpots(center: Point, isEnabled: boolean) {
  return usePagedQuery<SharedSpot>(WALL_KEY, { path: '/wall/spots', params: center, isEnabled });
}

/** `data` is null when the spot is deleted or no longer shared with the user. */
export function useSharedSpot(spotId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useQuery<SharedSpot | null>({
    queryKey: [...ITEM_KEY, spotId],
    async queryFn({ signal }) {
      try {
        return (await api.get<SharedSpot>(`/shared-spots/${spotId}`, { signal })).data;
      } catch (error) {
        if (getErrorCode(error) !== 'not_found') throw error;
        removeCachedSpots(queryClient, ({ id }) => id === spotId);
        return null;
      }
    },
    initialData: () =>
      queryClient.getQueryData<SharedSpot[]>(FRIEND_SPOTS_KEY)?.find(({ id }) => id === spotId) ??
      findCachedItem<SharedSpot>(queryClient, WALL_KEY, spotId),
    staleTime: 0,
    gcTime: 0,
  });
}

export function refreshSharedSpots(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ROOT_KEY });
}

/** Erases the matching spots from memory and from the offline copy. */
export function removeCachedSpots(
  queryClient: QueryClient,
  isRemoved: (spot: SharedSpot) => boolean,
): void {
  const filterSpots = (spots: SharedSpot[]) => spots.filter((spot) => !isRemoved(spot));
  updateCachedItems(queryClient, WALL_KEY, filterSpots);
  queryClient.setQueryData<SharedSpot[]>(FRIEND_SPOTS_KEY, (spots) => spots && filterSpots(spots));
  queryClient.setQueriesData<SharedSpot | null>({ queryKey: ITEM_KEY }, (spot) =>
    spot && isRemoved(spot) ? null : spot,
  );
}
