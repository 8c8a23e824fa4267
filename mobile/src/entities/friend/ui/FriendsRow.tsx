import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Row, Tag } from '@pinecap/mobile/shared/ui';
import { useFriends, useHasNewFriends } from '../api/friend.queries';

/** The link from Profile to Friends. */
export function FriendsRow() {
  const { t } = useTranslation(['friends', 'common']);
  const navigation = useAppNavigation();
  const friendCount = useFriends().data?.length;
  const hasNewFriends = useHasNewFriends();
  return (
    <Row
      icon="account-multiple-outline"
      title={t('title')}
      subtitle={friendCount ? t('friendCount', { count: friendCount }) : t('profileHint')}
      trailing={hasNewFriends && <Tag tone="strong" label={t('common:new')} />}
      hasChevron
      onPress={() => navigation.navigate('Friends')}
    />
  );
}
