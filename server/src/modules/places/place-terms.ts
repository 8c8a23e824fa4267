import { normalizeName } from './normalize-name.ts';
import type { PlaceRecord } from './place-record.ts';

/** The part of a place that a search term was made from, as stored in `place_terms.origin`. */
export const TERM_ORIGIN = {
  name: 0,
  alternateName: 1,
  laterWords: 2,
  majorAlternateName: 3,
} as const;
export type TermOrigin = (typeof TERM_ORIGIN)[keyof typeof TERM_ORIGIN];

export const MAX_TERM_LENGTH = 80;
/** The alternate names of a city are in daily use (`Wien`); a village's are mostly transcriptions. */
const MIN_MAJOR_IMPORTANCE = 5;

const FULL_WORD_BY_ABBREVIATION = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
]);
const ABBREVIATION_PATTERN = /\b(?:st|ste|mt|ft)\b/g;

/** Articles and prepositions, which people omit: `Frankfurt Main`, `Pico Aneto`. */
const STOP_WORDS = new Set(
  (
    'a al am an auf bei d da das de dei del dell della dels dem den der des di do dos du el en ' +
    'im in l la las le les los na nad ob of on pod sous sur the upon y'
  ).split(' '),
);

/** Returns the normalized texts whose prefixes find `record`. */
export function createPlaceTerms(record: PlaceRecord, importance: number): Map<string, TermOrigin> {
  const terms = new Map<string, TermOrigin>();
  function addTerm(text: string, origin: TermOrigin) {
    const term = text.slice(0, MAX_TERM_LENGTH);
    if (term && !terms.has(term)) terms.set(term, origin);
  }

  const name = expandAbbreviations(normalizeName(record.name));
  addTerm(name, TERM_ORIGIN.name);
  const alternateOrigin =
    importance >= MIN_MAJOR_IMPORTANCE ? TERM_ORIGIN.majorAlternateName : TERM_ORIGIN.alternateName;
  for (const alternateName of record.alternateNames ?? []) {
    addTerm(expandAbbreviations(normalizeName(alternateName)), alternateOrigin);
  }

  const words = name.split(' ');
  words.forEach((word, index) => {
    if (index === 0 || STOP_WORDS.has(word)) return;
    addTerm(words.slice(index).join(' '), TERM_ORIGIN.laterWords);
  });
  addTerm(words.filter((word) => !STOP_WORDS.has(word)).join(' '), TERM_ORIGIN.alternateName);
  return terms;
}

export function expandAbbreviations(text: string): string {
  return text.replace(ABBREVIATION_PATTERN, (word) => FULL_WORD_BY_ABBREVIATION.get(word) ?? word);
}
