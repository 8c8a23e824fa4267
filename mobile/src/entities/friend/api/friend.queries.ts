import type { Friend } from '@pinecap/contracts/friends';
import { fetchAllPages, persistedQueryOptions } from '@pinecap/mobile/shared/api';
import { useServices } from '@pinecap/mobile/shared/platform';
import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { refreshSharedSpots, removeCachedSpots } from './shared-spot.queries';

const FRIENDS_KEY = ['friends'];
const POLL_INTERVAL_MS = 60_000;

export function useFriends() {
  const { api } = useServices();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: FRIENDS_KEY,
    async queryFn({ client, signal }) {
      const friends = await fetchAllPages<Friend>(api, '/friends', signal);
      syncSharedSpots(client, friends);
      return friends;
    },
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Erases a former friend's spots without waiting for a second request, which could fail. */
function syncSharedSpots(queryClient: QueryClient, friends: Friend[]): void {
  const previousFriends = queryClient.getQueryData<Friend[]>(FRIENDS_KEY);
  if (!previousFriends || getSharingKey(previousFriends) === getSharingKey(friends)) return;
  const formerFriendIds = new Set(previousFriends.map(({ id }) => id));
  for (const { id } of friends) formerFriendIds.delete(id);
  removeCachedSpots(queryClient, (spot) => formerFriendIds.has(spot.ownerId));
  void refreshSharedSpots(queryClient);
}

function getSharingKey(friends: Friend[]): string {
  return friends.map(({ id, sharedSpotCount }) => `${id}:${sharedSpotCount}`).join();
}

export function useHasNewFriends(): boolean {
  return useFriends().data?.some((friend) => friend.isNew) ?? false;
}

export function useMarkFriendsSeen() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ids: string[]) => api.post('/friends/seen', { ids }),
    onSuccess: () => refreshFriends(queryClient),
  }).mutate;
}

export function refreshFriends(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: FRIENDS_KEY });
}

export function removeCachedFriend(queryClient: QueryClient, friendId: string): void {
  queryClient.setQueryData<Friend[]>(FRIENDS_KEY, (friends) =>
    friends?.filter(({ id }) => id !== friendId),
  );
}
