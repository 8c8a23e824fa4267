import type { PlaceKind } from '@pinecap/contracts/places';
import type { PlaceMatch } from '../places.repository.ts';

const MAX_DUPLICATE_DEGREES = 0.02;
const SETTLEMENT_KINDS = new Set<PlaceKind>(['city', 'town', 'village', 'hamlet', 'district']);

/** Keeps the first match of a place that several sources list. */
export function removeDuplicates(matches: PlaceMatch[]): PlaceMatch[] {
  const uniqueMatches: PlaceMatch[] = [];
  for (const match of matches) {
    const original = uniqueMatches.find((other) => isSamePlace(match, other));
    if (original) {
      original.region ??= match.region;
      original.countryCode ??= match.countryCode;
    } else {
      uniqueMatches.push({ ...match });
    }
  }
  return uniqueMatches;
}

function isSamePlace(left: PlaceMatch, right: PlaceMatch): boolean {
  const areSettlements = SETTLEMENT_KINDS.has(left.kind) && SETTLEMENT_KINDS.has(right.kind);
  return (
    Math.abs(left.lat - right.lat) < MAX_DUPLICATE_DEGREES &&
    Math.abs(left.lon - right.lon) < MAX_DUPLICATE_DEGREES &&
    (left.kind === right.kind || areSettlements) &&
    (left.name === right.name ||
      (left.matchedName !== null && left.matchedName === right.matchedName))
  );
}
