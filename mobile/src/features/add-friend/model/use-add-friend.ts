import type { AddedFriend } from '@pinecap/contracts/friends';
import { refreshFinds } from '@pinecap/mobile/entities/find';
import { refreshFriends, refreshSharedSpots } from '@pinecap/mobile/entities/friend';
import { getErrorCode } from '@pinecap/mobile/shared/api';
import { getErrorMessage, i18n } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { showToast } from '@pinecap/mobile/shared/ui';
import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';

export function useAddFriend() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (friendCode: string) =>
      (await api.post<AddedFriend>('/friends', { friendCode })).data,
    onSuccess({ name, wasAlreadyFriend }) {
      showToast(
        i18n.t(wasAlreadyFriend ? 'friends:add.alreadyFriend' : 'friends:add.added', { name }),
      );
      void refreshFriends(queryClient);
      void refreshSharedSpots(queryClient);
      void refreshFinds(queryClient);
    },
  });
}

export function getAddFriendErrorMessage(error: unknown): string {
  switch (getErrorCode(error)) {
    case 'own_friend_code':
      return i18n.t('friends:add.ownCode');
    case 'friend_code_not_found':
      return i18n.t('friends:add.unknownCode');
    case 'conflict':
      return i18n.t('friends:add.blockedAccount');
    case 'limit_reached':
      return i18n.t('friends:add.tooManyFriends');
    case 'rate_limited':
      return i18n.t('friends:add.tooManyAttempts');
    default:
      return onlineManager.isOnline() ? getErrorMessage(error) : i18n.t('needsInternet');
  }
}
