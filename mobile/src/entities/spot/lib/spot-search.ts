import type { SpotText } from '@pinecap/contracts/spots';
import { normalizeSearchText } from '@pinecap/mobile/shared/lib';

const INDEX_BATCH_SIZE = 250;

const searchKeysBySpot = new WeakMap<SpotText, { name: string; nameAndNote: string }>();

function getSearchKeys(spot: SpotText) {
  let keys = searchKeysBySpot.get(spot);
  if (!keys) {
    const name = normalizeSearchText(spot.name);
    keys = { name, nameAndNote: normalizeSearchText(`${name} ${spot.note}`) };
    searchKeysBySpot.set(spot, keys);
  }
  return keys;
}

/**
 * Returns the spots that contain every word of `query`, ignoring case and accents. Matches in the
 * name come before matches that need the note, and each group keeps the order of `spots`.
 */
export function searchSpots<Item extends SpotText>(spots: Item[], query: string): Item[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  if (words.length === 0) return spots;
  const containsAllWords = (text: string) => words.every((word) => text.includes(word));
  const nameMatches: Item[] = [];
  const noteMatches: Item[] = [];
  for (const spot of spots) {
    const keys = getSearchKeys(spot);
    if (containsAllWords(keys.name)) nameMatches.push(spot);
    else if (containsAllWords(keys.nameAndNote)) noteMatches.push(spot);
  }
  return nameMatches.concat(noteMatches);
}

/** Normalizes `spots` in batches between frames, ahead of the first search. Returns `cancel`. */
export function prepareSearchKeys(spots: SpotText[]): () => void {
  let timer = setTimeout(() => processBatch(0));
  function processBatch(startIndex: number) {
    const endIndex = startIndex + INDEX_BATCH_SIZE;
    spots.slice(startIndex, endIndex).forEach(getSearchKeys);
    if (endIndex < spots.length) timer = setTimeout(() => processBatch(endIndex));
  }
  return () => clearTimeout(timer);
}
