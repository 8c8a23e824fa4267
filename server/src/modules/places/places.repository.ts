import type { Point } from '@pinecap/contracts/common';
import type { PlaceKind } from '@pinecap/contracts/places';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { TERM_ORIGIN } from './place-terms.ts';
import { DISTANCE_PENALTY, MATCH_SCORES, type MatchType } from './query/ranking.ts';
import { getSearchCells } from './search-grid.ts';

export interface PlaceMatch extends Point {
  name: string;
  kind: PlaceKind;
  elevationMeters: number | null;
  countryCode: string | null;
  region: string | null;
  /** The normalized name that matched, or null when only its later words did. */
  matchedName: string | null;
  matchType: MatchType;
  score: number;
}

export interface MatchFilter {
  center?: Point;
  kind?: PlaceKind;
  area?: { text: string; countryCodes: string[] };
  limit: number;
}

/** These limits bound the work of a query, whatever the size of the gazetteer. */
const MAX_EQUAL_TERM_COUNT = 2000;
const MAX_WORLDWIDE_TERM_COUNT = 200;
const MAX_TERM_COUNT_PER_CELL = 2000;
const MAX_TERM_COUNT_PER_CORRECTION = 20;
/** Sorts after every character that a term can contain. */
const TERM_UPPER_BOUND = sql.lit('~');

/** Finds the places with a term that equals or starts with one of `spellings`. */
export function findByPrefix(database: Database, spellings: string[], filter: MatchFilter) {
  const worldwideTerms = selectPrefixedTerms(spellings, 'prefix', MAX_WORLDWIDE_TERM_COUNT);
  const terms = sql`
    (${selectEqualTerms(spellings, 'full')})
    union all (${worldwideTerms})
    union all (${selectNearbyTerms(spellings, filter.center)})
  `;
  return rankPlaces(database, terms, filter);
}

/** Finds the places whose own name starts with `text`, which is too short to match anything else. */
export function findByInitials(database: Database, text: string, filter: MatchFilter) {
  const terms = sql`
    select * from (
      (${selectEqualTerms([text], 'short')})
      union all (${selectNearbyTerms([text], filter.center)})
      union all (${selectPrefixedTerms([text], 'prefix', MAX_WORLDWIDE_TERM_COUNT)})
    ) terms
    where origin = ${TERM_ORIGIN.name}
  `;
  return rankPlaces(database, terms, filter);
}

export function findByCorrection(database: Database, corrections: string[], filter: MatchFilter) {
  return rankPlaces(database, selectEqualTerms(corrections, 'typo'), filter);
}

export function findByCorrectedPrefix(
  database: Database,
  corrections: string[],
  filter: MatchFilter,
) {
  const terms = selectPrefixedTerms(corrections, 'typoInPrefix', MAX_TERM_COUNT_PER_CORRECTION);
  return rankPlaces(database, terms, filter);
}

function selectEqualTerms(texts: string[], matchType: MatchType) {
  return sql`
    select ${selectTermColumns(matchType)}
    from ${unnestArray(texts, 'text')} as searched_text, lateral (
      select * from place_terms where term = searched_text limit ${MAX_EQUAL_TERM_COUNT}
    ) terms
  `;
}

function selectPrefixedTerms(prefixes: string[], matchType: MatchType, limitPerPrefix: number) {
  return sql`
    select ${selectTermColumns(matchType)}
    from ${unnestArray(prefixes, 'text')} as prefix, lateral (
      select * from place_terms
      where term > prefix and term < prefix || ${TERM_UPPER_BOUND}
      order by term limit ${limitPerPrefix}
    ) terms
  `;
}

function selectNearbyTerms(prefixes: string[], center: Point | undefined) {
  return sql`
    select ${selectTermColumns('prefix')}
    from ${unnestArray(prefixes, 'text')} as prefix,
      ${unnestArray(getSearchCells(center), 'integer')} as searched_cell,
      lateral (
        select * from place_terms
        where cell = searched_cell and term > prefix and term < prefix || ${TERM_UPPER_BOUND}
        order by term limit ${MAX_TERM_COUNT_PER_CELL}
      ) terms
  `;
}

/** The subquery hides the length of the array, which would make the planner enable JIT. */
function unnestArray(values: unknown[], elementType: 'text' | 'integer') {
  return sql`unnest((select ${values}::${sql.raw(elementType)}[]))`;
}

function selectTermColumns(matchType: MatchType) {
  const { name, majorAlternateName, alternateName, laterWords } = MATCH_SCORES[matchType];
  return sql`
    place_id, origin, term, ${sql.lit(matchType)} as match_type,
    case origin
      when ${sql.lit(TERM_ORIGIN.name)} then ${sql.lit(name)}
      when ${sql.lit(TERM_ORIGIN.majorAlternateName)} then ${sql.lit(majorAlternateName)}
      when ${sql.lit(TERM_ORIGIN.alternateName)} then ${sql.lit(alternateName)}
      else ${sql.lit(laterWords)}::real
    end as match_score
  `;
}

async function rankPlaces(
  database: Database,
  terms: RawBuilder<unknown>,
  { center, kind, area, limit }: MatchFilter,
): Promise<PlaceMatch[]> {
  const { scaleKm, nearWeight, maxNearKm, farWeight } = DISTANCE_PENALTY;
  const distanceKm = center ? selectDistanceKm(center) : sql`0::float`;
  const isInArea = area
    ? sql`country_code = any(${area.countryCodes}) or strpos(' ' || area_words, ${` ${area.text}`}) > 0`
    : sql`true`;
  const { rows } = await sql<PlaceMatch>`
    select name, kind, lat, lon, elevation_meters, country_code, region, match_type,
      case when origin <> ${TERM_ORIGIN.laterWords} then term end as matched_name,
      match_score + importance
        - ${nearWeight} * log(1 + least(distance_km, ${maxNearKm}) / ${scaleKm})
        - ${farWeight} * log(greatest(1, distance_km / ${maxNearKm})) as score
    from (
      select distinct on (place_id) * from (${terms}) terms
      order by place_id, match_score desc, term
    ) best_terms, lateral (
      select *, ${distanceKm} as distance_km from places where id = place_id limit 1
    ) places
    where (${isInArea}) and ${kind ? sql`kind = ${kind}` : sql`true`}
    order by score desc, id
    limit ${limit}
  `.execute(database);
  return rows;
}

/** The haversine formula. 12742 km is the diameter of the Earth. */
function selectDistanceKm({ lat, lon }: Point) {
  return sql`
    12742 * asin(least(1, sqrt(
      sind((lat - ${lat}) / 2) ^ 2 + cosd(lat) * cosd(${lat}) * sind((lon - ${lon}) / 2) ^ 2
    )))
  `;
}
