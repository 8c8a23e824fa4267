import type { Point } from '@pinecap/contracts/common';
import { extractLinks } from './links';
import { normalizeSymbols } from './normalize-symbols';
import { parseLinkPin, parseLinkViewport } from './notations/map-link';
import { mergeResults, NOT_COORDINATES, type ParseResult } from './parse-result';
import { parseText } from './parse-text';

/** Finds the one point in typed or pasted text. Ambiguous input is `not_coordinates`. */
export function parseCoordinates(input: string): ParseResult {
  const { links, remainingText } = extractLinks(normalizeSymbols(input));
  return (
    mergeResults(links.map(parseLinkPin)) ??
    parseText(remainingText) ??
    mergeResults(links.map(parseLinkViewport)) ??
    NOT_COORDINATES
  );
}

/**
 * `parseCoordinates` reads the letter O as west (oeste, ouest). Returns the point with O read as
 * east (Ost, oost), or undefined when that makes no difference.
 */
export function parseEasternAlternative(input: string): Point | undefined {
  const western = parseCoordinates(input);
  const eastern = parseCoordinates(input.replace(/(?<![a-z])o(?![a-z])/gi, 'E'));
  if (western.status !== 'valid' || eastern.status !== 'valid') return undefined;
  return eastern.point.lon === western.point.lon ? undefined : eastern.point;
}
