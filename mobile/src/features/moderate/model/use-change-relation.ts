import { refreshFinds, removeCachedFinds } from '@pinecap/mobile/entities/find';
import {
  refreshBlockedAccounts,
  refreshFriends,
  refreshSharedSpots,
  removeCachedFriend,
  removeCachedSpots,
} from '@pinecap/mobile/entities/friend';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useMutation, useQueryClient } from '@tanstack/react-query';

const REQUESTS = {
  remove: { method: 'DELETE', path: '/friends' },
  block: { method: 'PUT', path: '/blocks' },
  unblock: { method: 'DELETE', path: '/blocks' },
};

export type RelationChange = keyof typeof REQUESTS;

export function useChangeRelation(change: RelationChange, accountId: string, onDone: () => void) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { method, path } = REQUESTS[change];
  return useMutation({
    mutationFn: () => api.request({ method, url: `${path}/${accountId}` }),
    onSuccess() {
      onDone();
      removeCachedFriend(queryClient, accountId);
      removeCachedSpots(queryClient, (spot) => spot.ownerId === accountId);
      removeCachedFinds(queryClient, (find) => find.userId === accountId);
      void refreshFriends(queryClient);
      void refreshBlockedAccounts(queryClient);
      void refreshSharedSpots(queryClient);
      void refreshFinds(queryClient);
    },
  });
}
