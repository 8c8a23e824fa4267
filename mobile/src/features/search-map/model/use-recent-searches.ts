import { useFriendSpots } from '@pinecap/mobile/entities/friend';
import { useSpots } from '@pinecap/mobile/entities/spot';
import { type Preference, usePreference } from '@pinecap/mobile/shared/storage';
import { getResultKey, type SearchResult } from './search-result';

/** Only the id of a spot is stored, so one that is deleted or no longer shared leaves no copy. */
type RecentSearch = Exclude<SearchResult, { type: 'spot' }> | { type: 'spot'; spotId: string };

const MAX_RECENT_COUNT = 8;

const recentSearchesPreference: Preference<RecentSearch[]> = {
  scope: 'account',
  key: 'recentSearches',
  defaultValue: [],
};

/** Returns the results that the user chose, the latest first. */
export function useRecentSearches() {
  const [recentSearches, setRecentSearches] = usePreference(recentSearchesPreference);
  const ownSpots = useSpots();
  const friendSpots = useFriendSpots();

  const results = recentSearches.flatMap((recent): SearchResult[] => {
    if (recent.type !== 'spot') return [recent];
    const hasSpotId = ({ id }: { id: string }) => id === recent.spotId;
    const spot = ownSpots.find(hasSpotId) ?? friendSpots.find(hasSpotId);
    return spot ? [{ type: 'spot', spot }] : [];
  });

  function addResult(result: SearchResult): Promise<void> {
    const others = results.filter((other) => getResultKey(other) !== getResultKey(result));
    return setRecentSearches([result, ...others].slice(0, MAX_RECENT_COUNT).map(mapRecentSearch));
  }

  return { results, addResult, clearResults: () => setRecentSearches([]) };
}

function mapRecentSearch(result: SearchResult): RecentSearch {
  if (result.type === 'spot') return { type: 'spot', spotId: result.spot.id };
  return result.type === 'point' ? { type: 'point', point: result.point } : result;
}
