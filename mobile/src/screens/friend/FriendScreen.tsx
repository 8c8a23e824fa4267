import type { Friend } from '@pinecap/contracts/friends';
import { useFriendFinds } from '@pinecap/mobile/entities/find';
import { refreshFriends, refreshSharedSpots, useFriends } from '@pinecap/mobile/entities/friend';
import { FindList } from '@pinecap/mobile/features/browse-community';
import { ModerationMenu } from '@pinecap/mobile/features/moderate';
import { formatDate, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useRouteParams } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import {
  Avatar,
  ContentState,
  Notice,
  QueryState,
  Screen,
  SectionHeader,
  Text,
} from '@pinecap/mobile/shared/ui';
import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { FriendSpots } from './FriendSpots';

export function FriendScreen() {
  const { t } = useTranslation('friends');
  const { friendId } = useRouteParams<'Friend'>();
  const query = useFriends();
  const friend = query.data?.find(({ id }) => id === friendId);
  if (friend) return <FriendPage friend={friend} />;
  return (
    <Screen title={t('page.title')}>
      {query.data ? (
        <ContentState icon="account-off-outline" title={t('page.unavailable')} />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}

function FriendPage({ friend }: { friend: Friend }) {
  const { t } = useTranslation('friends');
  const queryClient = useQueryClient();
  const finds = useFriendFinds(friend.id);

  const header = (
    <>
      <View style={styles.profile}>
        <Avatar name={friend.name} size={88} />
        <Text role="heading" variant="title" align="center" style={styles.name}>
          {friend.name}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('page.since', { date: formatDate(friend.createdAt) })}
        </Text>
      </View>
      <SectionHeader title={t('page.spots')} />
      <FriendSpots friend={friend} />
      <SectionHeader title={t('page.finds')} />
    </>
  );

  return (
    <Screen
      title={t('page.title')}
      isScrollable={false}
      headerAction={<ModerationMenu account={friend} />}
    >
      <FindList
        query={finds}
        header={header}
        emptyState={
          <Notice icon="basket-outline" message={t('page.noFinds', { name: friend.name })} />
        }
        onRefresh={() =>
          Promise.all([refreshFriends(queryClient), refreshSharedSpots(queryClient)])
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.xs },
  name: { alignSelf: 'stretch' },
});
