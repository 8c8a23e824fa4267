import type { Friend } from '@pinecap/contracts/friends';
import { FriendRow, useFriends, useMarkFriendsSeen } from '@pinecap/mobile/entities/friend';
import { AddFriendForm } from '@pinecap/mobile/features/add-friend';
import { FriendCodeCard } from '@pinecap/mobile/features/share-friend-code';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { useRefreshControl } from '@pinecap/mobile/shared/paging';
import { spacing } from '@pinecap/mobile/shared/theme';
import {
  ContentState,
  QueryState,
  Screen,
  SectionHeader,
  useBottomInset,
} from '@pinecap/mobile/shared/ui';
import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export function FriendsScreen() {
  const { t } = useTranslation('friends');
  const query = useFriends();
  const friends = query.data;
  const refreshControl = useRefreshControl(query.refetch);
  useMarkSeenOnLeave(friends);
  const paddingBottom = useBottomInset() + spacing.lg;

  const header = (
    <View style={styles.header}>
      <FriendCodeCard />
      <AddFriendForm />
      {friends?.length !== 0 && <SectionHeader title={t('list.title')} />}
    </View>
  );
  const emptyState = (
    <ContentState
      icon="account-multiple-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    />
  );
  return (
    <Screen title={t('title')} isScrollable={false}>
      <FlatList
        data={friends && [...friends].sort(compareFriends)}
        renderItem={({ item }) => <FriendRow friend={item} />}
        renderScrollComponent={(props) => (
          <KeyboardAwareScrollView bottomOffset={spacing.xxl} {...props} />
        )}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={
          friends ? emptyState : <QueryState query={query} skeletonRowCount={2} />
        }
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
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

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.page },
  header: { gap: spacing.md },
});
