import type { Species } from '@pinecap/contracts/species';
import { normalizeSearchText } from '@pinecap/mobile/shared/lib';

const MIN_TYPO_WORD_LENGTH = 5;
const GENERIC_SUFFIX_PATTERN = /\s(mushrooms?|fungus|fungi)\s*$/i;

interface SearchTerms {
  words: string[];
  /** The words joined, so that "milk cap", "milk-cap" and "milkcap" are equal. */
  joinedWords: string;
}

export type SearchIndex = { species: Species; names: (SearchTerms & { text: string })[] }[];

export interface SpeciesMatch {
  species: Species;
  /** The synonym or other common name that matched, when neither main name matched as well. */
  matchedName?: string;
}

type Matcher = (name: SearchTerms, query: SearchTerms) => boolean;

/** Ordered from the best kind of match to the worst. */
const EXACT_MATCHERS: Matcher[] = [
  (name, query) => name.joinedWords === query.joinedWords,
  (name, query) => name.joinedWords.startsWith(query.joinedWords),
  (name, query) => query.words.every((typed) => name.words.some((word) => word.startsWith(typed))),
  (name, query) => name.joinedWords.includes(query.joinedWords),
];

const TYPO_MATCHERS: Matcher[] = [
  (name, query) => isSimilarWord(name.joinedWords, query.joinedWords),
  (name, query) =>
    query.words.every((typed) => name.words.some((word) => isSimilarWord(word, typed))),
];

/** Builds an index that is sorted by common name. */
export function createSearchIndex(speciesList: Species[]): SearchIndex {
  return [...speciesList]
    .sort((left, right) => (left.common.toLowerCase() < right.common.toLowerCase() ? -1 : 1))
    .map((species) => {
      const { common, scientific, otherCommonNames, synonyms } = species;
      const texts = [common, scientific, ...otherCommonNames, ...synonyms];
      return { species, names: texts.map((text) => ({ text, ...createSearchTerms(text) })) };
    });
}

/** Returns the best matches first, and every species for a blank `text`. */
export function searchSpecies(index: SearchIndex, text: string): SpeciesMatch[] {
  const query = createSearchTerms(text);
  if (query.joinedWords === '') return index.map(({ species }) => ({ species }));
  for (const matchers of [EXACT_MATCHERS, TYPO_MATCHERS]) {
    const matches = findMatches(index, query, matchers);
    if (matches.length > 0) return matches;
  }
  const specificText = text.replace(GENERIC_SUFFIX_PATTERN, '');
  return specificText === text ? [] : searchSpecies(index, specificText);
}

function findMatches(index: SearchIndex, query: SearchTerms, matchers: Matcher[]): SpeciesMatch[] {
  const bestMatches = new Map<Species, SpeciesMatch>();
  for (const isMatch of matchers) {
    const matches = index.flatMap(({ species, names }) => {
      const text = names.find((name) => isMatch(name, query))?.text;
      if (text === undefined || bestMatches.has(species)) return [];
      const isMainName = text === species.common || text === species.scientific;
      return { species, matchedName: isMainName ? undefined : text };
    });
    for (const match of matches.sort(compareMatches)) bestMatches.set(match.species, match);
  }
  return [...bestMatches.values()];
}

/** Main names come first, then well-known species, which are those with the most lookalikes. */
function compareMatches(left: SpeciesMatch, right: SpeciesMatch): number {
  const nameOrder = Number(Boolean(left.matchedName)) - Number(Boolean(right.matchedName));
  return nameOrder || right.species.lookalikes.length - left.species.lookalikes.length;
}

function createSearchTerms(text: string): SearchTerms {
  const words = normalizeSearchText(text)
    .replace(/'/g, '')
    .replace(/gray/g, 'grey')
    .split(/[\s.,()"_-]+/)
    .filter(Boolean);
  return { words, joinedWords: words.join('') };
}

/** True when `word` starts with `typed` after one wrong, missing, extra or swapped letter. */
function isSimilarWord(word: string, typed: string): boolean {
  if (word.startsWith(typed)) return true;
  if (typed.length < MIN_TYPO_WORD_LENGTH) return false;
  let index = 0;
  while (word[index] === typed[index]) index += 1;
  const wordSuffix = word.slice(index);
  const typedSuffix = typed.slice(index);
  const swappedSuffix = typedSuffix.charAt(1) + typedSuffix.charAt(0) + typedSuffix.slice(2);
  return (
    wordSuffix.startsWith(typedSuffix.slice(1), 1) ||
    wordSuffix.startsWith(typedSuffix, 1) ||
    wordSuffix.startsWith(typedSuffix.slice(1)) ||
    wordSuffix.startsWith(swappedSuffix)
  );
}
