import { MAX_PAGE_SIZE, type Page, type Point } from '@pinecap/contracts/common';
import type { Place, PlacesQuery } from '@pinecap/contracts/places';
import { z } from 'zod';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { createPage, decodeCursor } from '../../lib/pagination.ts';
import type { RateLimitRule } from '../../lib/rate-limiter.ts';
import * as repository from './places.repository.ts';
import type { MatchFilter, PlaceMatch } from './places.repository.ts';
import { findCountryCodes, getCountryName } from './query/countries.ts';
import { createInterpretations } from './query/interpretations.ts';
import { MATCH_SCORES, MIN_CONFIDENT_SCORE } from './query/ranking.ts';
import { removeDuplicates } from './query/remove-duplicates.ts';
import { createSpellings, createTypoCorrections } from './query/spellings.ts';

const SEARCH_LIMIT: RateLimitRule = { name: 'place search', maxCount: 300, windowSeconds: 60 };
const MAX_RESULT_COUNT = MAX_PAGE_SIZE;
const MAX_INITIALS_LENGTH = 2;
const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTED_LENGTH = 45;

const offsetSchema = z.number().int().min(0).max(MAX_RESULT_COUNT);

export class PlacesService {
  constructor(private readonly dependencies: CoreDependencies) {}

  async searchPlaces(accountId: string, request: PlacesQuery): Promise<Page<Place>> {
    const { query, lat, lon, cursor, limit } = request;
    const offset = decodeCursor(cursor, offsetSchema) ?? 0;
    await this.dependencies.rateLimiter.consume(SEARCH_LIMIT, accountId);
    const center = lat === undefined || lon === undefined ? undefined : roundPoint({ lat, lon });
    const matches = removeDuplicates(await this.findMatches(query, center));
    const places = matches.slice(0, MAX_RESULT_COUNT).slice(offset, offset + limit + 1);
    return createPage(places.map(mapPlace), limit, () => offset + limit);
  }

  /** Returns the matches of the first interpretation of `query` that has conclusive ones. */
  private async findMatches(query: string, center: Point | undefined): Promise<PlaceMatch[]> {
    const interpretations = createInterpretations(query);
    let lowScoreMatches: PlaceMatch[] = [];
    for (const { name, kind, area } of interpretations) {
      const matches = await this.findByName(name, {
        center,
        kind,
        area: area === undefined ? undefined : { text: area, countryCodes: findCountryCodes(area) },
        limit: MAX_RESULT_COUNT,
      });
      if (matches.some((match) => area !== undefined || !isLowScoreTypo(match))) return matches;
      if (lowScoreMatches.length === 0) lowScoreMatches = matches;
    }
    const partialTypoMatches = await repository.findByCorrectedPrefix(
      this.dependencies.database,
      createCorrections(interpretations[0]?.name ?? ''),
      { center, limit: MAX_RESULT_COUNT },
    );
    return sortByScore([...lowScoreMatches, ...partialTypoMatches]);
  }

  private async findByName(name: string, filter: MatchFilter): Promise<PlaceMatch[]> {
    const { database } = this.dependencies;
    if (name.length <= MAX_INITIALS_LENGTH)
      return repository.findByInitials(database, name, filter);

    const [matches, typoMatches] = await Promise.all([
      repository.findByPrefix(database, createSpellings(name), filter),
      repository.findByCorrection(database, createCorrections(name), filter),
    ]);
    const isConfident = matches.some(({ score }) => score >= MIN_CONFIDENT_SCORE);
    return sortByScore([
      ...matches,
      ...typoMatches.filter((match) => !isConfident || !isLowScoreTypo(match)),
    ]);
  }
}

function sortByScore(matches: PlaceMatch[]): PlaceMatch[] {
  return matches.toSorted((left, right) => right.score - left.score);
}

function isLowScoreTypo({ matchType, score }: PlaceMatch): boolean {
  return matchType === 'typo' && score < MIN_CONFIDENT_SCORE + MATCH_SCORES.typo.name;
}

function createCorrections(name: string): string[] {
  if (name.length < MIN_CORRECTED_LENGTH || name.length > MAX_CORRECTED_LENGTH) return [];
  const [usualSpelling = name] = createSpellings(name);
  return createTypoCorrections(usualSpelling);
}

/** PostgreSQL reports an underflow when it squares a coordinate such as 1e-200. */
function roundPoint({ lat, lon }: Point): Point {
  return { lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) };
}

function mapPlace(match: PlaceMatch): Place {
  const { name, kind, lat, lon, region, countryCode, elevationMeters } = match;
  const country = (countryCode && getCountryName(countryCode)) ?? null;
  return { name, kind, lat, lon, region, country, elevationMeters };
}
