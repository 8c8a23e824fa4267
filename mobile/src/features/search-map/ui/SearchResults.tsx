import { useFriendSpots } from '@pinecap/mobile/entities/friend';
import { searchSpots, useSpots } from '@pinecap/mobile/entities/spot';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { Notice, SectionHeader } from '@pinecap/mobile/shared/ui';
import type { SearchInput } from '../model/search-input';
import type { ResultListProps, SearchResult } from '../model/search-result';
import { PlaceSection } from './PlaceSection';
import { ResultRows } from './ResultRows';
import { SpotSection } from './SpotSection';

interface SearchResultsProps extends ResultListProps {
  query: string;
  input: SearchInput;
  onClear: () => void;
}

/** Only a name is sent to the geocoder. Coordinates and links stay on the phone. */
export function SearchResults({ query, input, onClear, ...listProps }: SearchResultsProps) {
  const { t } = useTranslation('search');
  const ownSpots = searchSpots(useSpots(), query);
  const friendSpots = searchSpots(useFriendSpots(), query);
  const hasSpotMatches = ownSpots.length + friendSpots.length > 0;
  return (
    <>
      <CoordinatesSection input={input} {...listProps} />
      <SpotSection title={t('sections.ownSpots')} spots={ownSpots} {...listProps} />
      <SpotSection title={t('sections.friendSpots')} spots={friendSpots} {...listProps} />
      {input.type === 'name' && (
        <PlaceSection
          query={query}
          hasSpotMatches={hasSpotMatches}
          onClear={onClear}
          {...listProps}
        />
      )}
    </>
  );
}

function CoordinatesSection({ input, ...listProps }: ResultListProps & { input: SearchInput }) {
  const { t } = useTranslation('search');
  if (input.type === 'name') return null;
  if (input.type !== 'point' && input.type !== 'east_or_west') {
    return (
      <Notice
        tone={input.type === 'incomplete' ? 'info' : 'warning'}
        title={t(`problems.${input.type}.title`)}
        message={t(`problems.${input.type}.message`)}
      />
    );
  }
  const results: SearchResult[] =
    input.type === 'point'
      ? [input]
      : [
          { type: 'point', point: input.east, reading: 'east' },
          { type: 'point', point: input.west, reading: 'west' },
        ];
  return (
    <>
      <SectionHeader title={t('sections.coordinates')} />
      <ResultRows results={results} {...listProps} />
    </>
  );
}
