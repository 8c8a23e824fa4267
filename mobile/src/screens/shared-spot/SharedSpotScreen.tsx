import type { SharedSpot } from '@pinecap/contracts/friends';
import { VisibilityTag } from '@pinecap/mobile/entities/find';
import { useSharedSpot } from '@pinecap/mobile/entities/friend';
import { LocationSection, useCaptions } from '@pinecap/mobile/features/browse-community';
import { useTileLayers } from '@pinecap/mobile/features/map-layers';
import { ModerationMenu } from '@pinecap/mobile/features/moderate';
import { formatDate, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation, useRouteParams } from '@pinecap/mobile/shared/navigation';
import { useCredentials } from '@pinecap/mobile/shared/session';
import {
  Avatar,
  ContentState,
  IconButton,
  QueryState,
  Row,
  Screen,
  Text,
} from '@pinecap/mobile/shared/ui';

export function SharedSpotScreen() {
  const { t } = useTranslation('finds');
  const query = useSharedSpot(useRouteParams<'SharedSpot'>().spotId);
  if (query.data) return <SharedSpotPage spot={query.data} />;
  return (
    <Screen title={t('spot.title')}>
      {query.data === null ? (
        <ContentState
          icon="map-marker-off-outline"
          title={t('spot.unavailableTitle')}
          message={t('page.unavailableMessage')}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}

function SharedSpotPage({ spot }: { spot: SharedSpot }) {
  const { t } = useTranslation('finds');
  const navigation = useAppNavigation();
  const tileLayers = useTileLayers();
  const { formatSpotCaption } = useCaptions();
  const isOwn = useCredentials().account.id === spot.ownerId;

  const headerAction = isOwn ? (
    <IconButton
      icon="pencil-outline"
      label={t('spot.openOwn')}
      onPress={() => navigation.replace('SpotDetail', { spotId: spot.id })}
    />
  ) : (
    <ModerationMenu
      account={{ id: spot.ownerId, name: spot.ownerName }}
      content={{ contentType: 'spot', contentId: spot.id }}
    />
  );

  return (
    <Screen title={t('spot.title')} headerAction={headerAction}>
      <Text role="heading" variant="heading">
        {spot.name}
      </Text>
      {spot.note !== '' && <Text selectable>{spot.note}</Text>}
      <Row
        leading={<Avatar name={spot.ownerName} />}
        title={formatSpotCaption(spot)}
        subtitle={t('spot.savedOn', { date: formatDate(spot.createdAt) })}
        trailing={<VisibilityTag visibility={spot.onWall ? 'public' : 'friends'} />}
      />
      <LocationSection
        name={spot.name}
        lat={spot.lat}
        lon={spot.lon}
        isOwn={isOwn}
        tileLayers={tileLayers}
      />
    </Screen>
  );
}
