import type { Friend } from '@pinecap/contracts/friends';
import { useFriendSpotsQuery } from '@pinecap/mobile/entities/friend';
import { SharedSpotRow, useCaptions } from '@pinecap/mobile/features/browse-community';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { Notice, QueryState, TextButton } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 30;

export function FriendSpots({ friend }: { friend: Friend }) {
  const { t } = useTranslation('friends');
  const { formatSpotCaption } = useCaptions();
  const query = useFriendSpotsQuery();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const spots = query.data?.filter((spot) => spot.ownerId === friend.id);
  if (!spots) return <QueryState query={query} skeletonRowCount={1} />;
  if (spots.length === 0)
    return <Notice icon="map-marker-outline" message={t('page.noSpots', { name: friend.name })} />;
  return (
    <>
      {spots.slice(0, rowCount).map((spot) => (
        <SharedSpotRow key={spot.id} spot={spot} caption={formatSpotCaption(spot)} />
      ))}
      {spots.length > rowCount && (
        <TextButton
          label={t('page.moreSpots')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </>
  );
}
