import type { PublicProfile } from '@pinecap/contracts/friends';
import { useFriends } from '@pinecap/mobile/entities/friend';
import { isTransientError } from '@pinecap/mobile/shared/api';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useCredentials } from '@pinecap/mobile/shared/session';
import { Button, Notice, QueryState, Sheet, Text } from '@pinecap/mobile/shared/ui';
import { useQuery } from '@tanstack/react-query';
import { getAddFriendErrorMessage, useAddFriend } from '../model/use-add-friend';

interface InvitationSheetProps {
  friendCode: string;
  onClose: () => void;
}

export function InvitationSheet({ friendCode, onClose }: InvitationSheetProps) {
  const { t } = useTranslation(['friends', 'common']);
  const navigation = useAppNavigation();
  const { lookup, rejectionMessage } = useInviter(friendCode);
  const addition = useAddFriend();
  const inviter = lookup.data;

  function acceptInvitation() {
    addition.mutate(friendCode, {
      onSuccess() {
        navigation.navigate('Friends');
        onClose();
      },
    });
  }

  if (!inviter || rejectionMessage) {
    return (
      <Sheet isOpen title={t('invitation.title')} onClose={onClose}>
        {rejectionMessage ? (
          <Text color="textSecondary">{rejectionMessage}</Text>
        ) : (
          <QueryState query={lookup} skeletonRowCount={1} />
        )}
        <Button variant="neutral" label={t('common:actions.close')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={t('invitation.confirmTitle', { name: inviter.name })} onClose={onClose}>
      <Text color="textSecondary">{t('invitation.message', { name: inviter.name })}</Text>
      {addition.isError && (
        <Notice tone="danger" message={getAddFriendErrorMessage(addition.error)} />
      )}
      <Button
        label={t('invitation.confirm')}
        isLoading={addition.isPending}
        onPress={acceptInvitation}
      />
      <Button variant="neutral" label={t('invitation.decline')} onPress={onClose} />
    </Sheet>
  );
}

/** `rejectionMessage` says why the invitation cannot be accepted. */
function useInviter(friendCode: string) {
  const { t } = useTranslation('friends');
  const { api } = useServices();
  const accountId = useCredentials().account.id;
  const friends = useFriends().data;
  const lookup = useQuery({
    queryKey: ['inviter', friendCode],
    queryFn: async () => (await api.post<PublicProfile>('/friends/lookup', { friendCode })).data,
    // Each lookup of an unknown code counts against the hourly limit.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });

  function getRejectionMessage(): string | undefined {
    if (lookup.isError && !isTransientError(lookup.error))
      return getAddFriendErrorMessage(lookup.error);
    if (lookup.data?.id === accountId) return t('add.ownCode');
    const friend = friends?.find(({ id }) => id === lookup.data?.id);
    return friend && t('add.alreadyFriend', { name: friend.name });
  }

  return { lookup, rejectionMessage: getRejectionMessage() };
}
