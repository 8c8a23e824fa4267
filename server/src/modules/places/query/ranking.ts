/**
 * score = match score + importance - distance penalty
 *
 * Importance is log10 of the population, so one point is worth ten times the inhabitants. The
 * score of a full name exceeds what importance and distance together can make up.
 */
export const MATCH_SCORES = {
  full: { name: 12, majorAlternateName: 11, alternateName: 3, laterWords: 0.5 },
  prefix: { name: 0, majorAlternateName: -1.5, alternateName: -1.5, laterWords: -1.5 },
  typo: { name: -1, majorAlternateName: -2.5, alternateName: -3, laterWords: -4.5 },
  typoInPrefix: { name: -3.5, majorAlternateName: -5.5, alternateName: -6, laterWords: -7 },
  /** A full name of one or two letters is usually the start of a longer one. */
  short: { name: 3.5, majorAlternateName: 0, alternateName: 0, laterWords: 0 },
};
export type MatchType = keyof typeof MATCH_SCORES;

/** The penalty grows quickly within a day trip of the map centre, and slowly beyond it. */
export const DISTANCE_PENALTY = { scaleKm: 15, nearWeight: 3.5, maxNearKm: 300, farWeight: 1 };

/** The score of a village 100 km away that starts with the query. A lower one is doubtful. */
export const MIN_CONFIDENT_SCORE = 0;
