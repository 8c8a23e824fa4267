import type { Point } from '@pinecap/contracts/common';
import type { Find } from '@pinecap/contracts/finds';
import type { SharedSpot } from '@pinecap/contracts/friends';
import { getDistanceMeters, useCurrentPosition } from '@pinecap/mobile/entities/position';
import { formatRelativeTime, useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { useCredentials } from '@pinecap/mobile/shared/session';

/** Returns formatters for "Marc · 2 h ago · 3.4 km". The distance needs the user's position. */
export function useCaptions() {
  const { t } = useTranslation('finds');
  const { formatDistance } = useUnits();
  const accountId = useCredentials().account.id;
  const position = useCurrentPosition().point;

  const getOwnerLabel = (id: string, name: string) => (id === accountId ? t('you') : name);

  function joinWithDistance(parts: string[], point: Point): string {
    const distance = position && formatDistance(getDistanceMeters(position, point));
    return (distance ? [...parts, distance] : parts).join(' · ');
  }

  return {
    formatFindCaption: (find: Find) =>
      joinWithDistance(
        [getOwnerLabel(find.userId, find.userName), formatRelativeTime(find.createdAt)],
        find,
      ),
    formatSpotCaption: (spot: SharedSpot) =>
      joinWithDistance([getOwnerLabel(spot.ownerId, spot.ownerName)], spot),
  };
}
