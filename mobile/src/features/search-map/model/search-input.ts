import type { Point } from '@pinecap/contracts/common';
import {
  getLinkType,
  parseCoordinates,
  parseEasternAlternative,
} from '@pinecap/mobile/entities/coordinates';

export type SearchInput =
  | { type: 'name' }
  | { type: 'point'; point: Point }
  | { type: 'east_or_west'; east: Point; west: Point }
  | { type: 'out_of_range' | 'shortened_link' | 'link_without_point' | 'incomplete' };

/** Where German or Dutch is spoken, the letter O stands for east. */
const EASTERN_O_REGION_CODES = ['AT', 'BE', 'CH', 'DE', 'LI', 'LU', 'NL'];
const INCOMPLETE_PAIR_PATTERN = /^[+-]?\d{1,3}(?:[.,]\d{0,20})?[,;]? ?-?$/;
const MIN_PASTE_LENGTH = 4;

export function classifySearchInput(text: string, regionCode: string | null): SearchInput {
  const result = parseCoordinates(text);
  if (result.status === 'out_of_range') return { type: 'out_of_range' };
  if (result.status === 'valid') {
    const east = EASTERN_O_REGION_CODES.includes(regionCode ?? '') && parseEasternAlternative(text);
    if (east) return { type: 'east_or_west', east, west: result.point };
    return { type: 'point', point: result.point };
  }
  const linkType = getLinkType(text);
  if (linkType) return { type: linkType === 'shortened' ? 'shortened_link' : 'link_without_point' };
  return { type: INCOMPLETE_PAIR_PATTERN.test(text.trim()) ? 'incomplete' : 'name' };
}

/** `TextInput` has no paste event. A paste inserts several characters in one change. */
export function isPaste(previousText: string, nextText: string): boolean {
  const maxKeptLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < maxKeptLength && previousText[prefixLength] === nextText[prefixLength]) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxKeptLength &&
    previousText.at(-suffixLength - 1) === nextText.at(-suffixLength - 1)
  ) {
    suffixLength++;
  }
  return nextText.length - prefixLength - suffixLength >= MIN_PASTE_LENGTH;
}
