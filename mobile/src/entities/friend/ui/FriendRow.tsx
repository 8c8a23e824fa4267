import type { Friend } from '@pinecap/contracts/friends';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Avatar, Row, Tag } from '@pinecap/mobile/shared/ui';

export function FriendRow({ friend }: { friend: Friend }) {
  const { t } = useTranslation(['friends', 'common']);
  const navigation = useAppNavigation();
  const counts = [
    t('spotCount', { count: friend.sharedSpotCount }),
    t('findCount', { count: friend.findCount }),
  ];
  return (
    <Row
      leading={<Avatar name={friend.name} />}
      title={friend.name}
      subtitle={counts.join(' · ')}
      tone={friend.isNew ? 'accent' : 'neutral'}
      trailing={friend.isNew && <Tag tone="strong" label={t('common:new')} />}
      hasChevron
      onPress={() => navigation.navigate('Friend', { friendId: friend.id })}
    />
  );
}
