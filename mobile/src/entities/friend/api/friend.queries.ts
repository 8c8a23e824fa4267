import type { Friend, SharedSpot } from '@pinecap/contracts/friends';
import { fetchAllPages, persistedQueryOptions } from '@pinecap/mobile/shared/api';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useQuery } from '@tanstack/react-query';

const NO_SPOTS: SharedSpot[] = [];

export function useFriends() {
  const { api } = useServices();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: ['friends'],
    queryFn: ({ signal }) => fetchAllPages<Friend>(api, '/friends', signal),
  });
}

export function useHasNewFriends(): boolean {
  return useFriends().data?.some((friend) => friend.isNew) ?? false;
}

/** Returns the spots that friends share, newest first, also offline. */
export function useFriendSpots(): SharedSpot[] {
  const { api } = useServices();
  const query = useQuery({
    ...persistedQueryOptions,
    queryKey: ['friend-spots'],
    queryFn: ({ signal }) => fetchAllPages<SharedSpot>(api, '/friends/spots', signal),
  });
  return query.data ?? NO_SPOTS;
}
