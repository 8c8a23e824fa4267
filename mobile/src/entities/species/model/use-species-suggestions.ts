import type { SpeciesEntry } from '@pinecap/contracts/species';
import { useMemo } from 'react';
import { useCatalog } from '../api/species.queries';
import { searchSpecies } from './search-species';

const MIN_TEXT_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 5;

/** Returns the species that best complete `text`, and none while the catalog is unavailable. */
export function useSpeciesSuggestions(text: string): SpeciesEntry[] {
  const { catalog } = useCatalog();
  return useMemo(() => {
    if (!catalog || text.trim().length < MIN_TEXT_LENGTH) return [];
    return searchSpecies(catalog.searchIndex, text)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ species }) => species);
  }, [catalog, text]);
}
