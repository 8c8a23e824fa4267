import type { Point } from '@pinecap/contracts/common';
import type { PlaceKind } from '@pinecap/contracts/places';

/** A place as a source supplies it. */
export interface PlaceRecord extends Point {
  name: string;
  kind: PlaceKind;
  alternateNames?: string[];
  population?: number;
  elevationMeters?: number;
  /** ISO 3166-1 alpha-2. */
  countryCode?: string;
  region?: string;
  /** Other areas that can qualify a query, such as a province or a state's abbreviation. */
  areaNames?: string[];
  /** A record replaces the stored place with the same `geonamesId`, whatever its source. */
  geonamesId?: number;
  /** Ranks a natural feature like a large town. */
  isWellKnown?: boolean;
}

/** The importance of a place whose population is unknown or does not apply. */
const MIN_IMPORTANCE_BY_KIND: Record<PlaceKind, number> = {
  city: 5,
  town: 3.5,
  village: 2.5,
  hamlet: 1.5,
  district: 2,
  mountain: 1.5,
  pass: 1.5,
  valley: 1.5,
  forest: 2,
  park: 2,
  lake: 2,
  spring: 1,
};
const WELL_KNOWN_IMPORTANCE = 4.5;
const IMPORTANCE_PER_ELEVATION_METER = 1 / 5000;

/** Returns log10 of the population, or its equivalent for a natural feature. */
export function calculateImportance(record: PlaceRecord): number {
  const { kind, population = 0, elevationMeters = 0, alternateNames = [] } = record;
  const minImportance = MIN_IMPORTANCE_BY_KIND[kind];
  if (population > 0) return Math.max(minImportance, Math.log10(population));
  const elevationBonus = Math.max(0, elevationMeters) * IMPORTANCE_PER_ELEVATION_METER;
  if (record.isWellKnown) return WELL_KNOWN_IMPORTANCE + elevationBonus;
  // A feature that has names in many languages is one that many people look for.
  return minImportance + elevationBonus + Math.log10(Math.max(1, alternateNames.length));
}
