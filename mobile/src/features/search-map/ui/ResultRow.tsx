import type { Place, PlaceKind } from '@pinecap/contracts/places';
import { formatCoordinates, getDistanceMeters } from '@pinecap/mobile/entities/position';
import { useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { type IconName, Row, Text } from '@pinecap/mobile/shared/ui';
import { createMapTarget, type ResultListProps, type SearchResult } from '../model/search-result';

const ICON_BY_KIND: Record<PlaceKind, IconName> = {
  city: 'city-variant-outline',
  town: 'home-city-outline',
  village: 'home-group',
  hamlet: 'home-outline',
  district: 'home-city-outline',
  mountain: 'image-filter-hdr',
  pass: 'sign-direction',
  valley: 'slope-downhill',
  forest: 'forest',
  park: 'tree-outline',
  lake: 'waves',
  spring: 'water',
};

export function ResultRow({
  result,
  mapCenter,
  onSelect,
}: ResultListProps & { result: SearchResult }) {
  const { t } = useTranslation('search');
  const { formatDistance, formatElevation } = useUnits();
  const distance = formatDistance(getDistanceMeters(mapCenter, createMapTarget(result).point));
  const selectResult = () => onSelect(result);

  switch (result.type) {
    case 'point':
      return (
        <Row
          icon="crosshairs-gps"
          title={formatCoordinates(result.point)}
          subtitle={joinDetails([t(`point.${result.reading ?? 'goTo'}`), distance])}
          onPress={selectResult}
        />
      );
    case 'spot': {
      const { name, note, ownerName } = result.spot;
      const owner = ownerName && t('sharedBy', { name: ownerName });
      return (
        <Row
          icon={owner ? 'account' : 'mushroom'}
          title={name}
          subtitle={joinDetails([distance, owner, note])}
          subtitleLineCount={2}
          onPress={selectResult}
        />
      );
    }
    case 'place': {
      const { name, kind, elevationMeters } = result.place;
      const elevation = elevationMeters === null ? undefined : formatElevation(elevationMeters);
      const details = [t(`kinds.${kind}`), elevation, t('distanceAway', { distance })];
      const area = formatArea(result.place);
      return (
        <Row
          icon={ICON_BY_KIND[kind]}
          title={name}
          subtitle={joinDetails(details.map(preventLineBreaks))}
          onPress={selectResult}
        >
          {area !== '' && (
            <Text variant="caption" color="textSecondary">
              {area}
            </Text>
          )}
        </Row>
      );
    }
  }
}

function formatArea({ region, country }: Place): string {
  return [...new Set([region, country])].filter(Boolean).join(', ');
}

function preventLineBreaks(text: string | undefined): string | undefined {
  return text?.replace(/ /g, '\u00a0');
}

function joinDetails(details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
