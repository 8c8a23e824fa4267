import type { Friend } from '@pinecap/contracts/friends';
import { FriendRow, useFriends, useMarkFriendsSeen } from '@pinecap/mobile/entities/friend';
import { AddFriendForm } from '@pinecap/mobile/features/add-friend';
import { FriendCodeCard } from '@pinecap/mobile/features/share-friend-code';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { useRefreshControl } from '@pinecap/mobile/shared/paging';
import { ContentState, QueryState, Screen, SectionHeader } from '@pinecap/mobile/shared/ui';
import { useEffect } from 'react';

export function FriendsScreen() {
  const { t } = useTranslation('friends');
  const query = useFriends();
  const friends = query.data;
  const refreshControl = useRefreshControl(query.refetch);
  useMarkSeenOnLeave(friends);
  return (
    <Screen title={t('title')} refreshControl={refreshControl}>
      <FriendCodeCard />
      <AddFriendForm />
      {friends?.length === 0 ? (
        <ContentState
          icon="account-multiple-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      ) : (
        <SectionHeader title={t('list.title')} />
      )}
      {!friends && <QueryState query={query} skeletonRowCount={2} />}
      {friends &&
        [...friends]
          .sort(compareFriends)
          .map((friend) => <FriendRow key={friend.id} friend={friend} />)}
    </Screen>
  );
}

function compareFriends(left: Friend, right: Friend): number {
  return Number(right.isNew) - Number(left.isNew) || left.name.localeCompare(right.name);
}

/** The "New" marks stay for as long as the screen is open. */
function useMarkSeenOnLeave(friends: Friend[] | undefined): void {
  const navigation = useAppNavigation();
  const markFriendsSeen = useMarkFriendsSeen();
  useEffect(() => {
    const newFriendIds = friends?.filter(({ isNew }) => isNew).map(({ id }) => id);
    if (!newFriendIds?.length) return;
    return navigation.addListener('beforeRemove', () => markFriendsSeen(newFriendIds));
  }, [friends, navigation, markFriendsSeen]);
}
