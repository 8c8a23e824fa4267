import type { PlaceKind } from '@pinecap/contracts/places';
import { normalizeName } from '../normalize-name.ts';
import { MAX_TERM_LENGTH } from '../place-terms.ts';

/** One way to read a query. All texts are normalized. */
export interface Interpretation {
  name: string;
  /** A country, region or province that the place must be in. */
  area?: string;
  kind?: PlaceKind;
}

const MAX_AREA_COUNT = 2;
const MAX_AREA_WORD_COUNT = 2;

const GENERIC_WORDS_BY_KIND: [PlaceKind, RegExp][] = [
  ['mountain', /\b(?:mt|mount|mountain|peak|mont|monte|pic|pico|cerro)\b(?: d[aeiou]?l?\b)?/],
  ['lake', /\b(?:lake|lac|lago|laguna)\b(?: d[aeiou]?l?\b)?/],
];

/** Returns the interpretations of `query`, the most literal first. */
export function createInterpretations(query: string): Interpretation[] {
  const [fullName, ...areas] = query
    .split(/[,，;]/)
    .map(normalizeName)
    .filter(Boolean);
  if (fullName === undefined) return [];
  const name = removePostalCode(fullName).slice(0, MAX_TERM_LENGTH);
  // An area that matches nothing is dropped, because regions are stored in one language only.
  return [
    ...areas.slice(0, MAX_AREA_COUNT).map((area) => ({ name, area: removePostalCode(area) })),
    { name },
    ...splitGenericWord(name),
    ...splitTrailingArea(name),
  ];
}

/** Reads `42001 Soria` as `Soria`. */
function removePostalCode(text: string): string {
  return text.replace(/^\d{4,6} | \d{5,6}$/g, '');
}

/** Reads `Mount Triglav` as a mountain named `Triglav`. */
function splitGenericWord(text: string): Interpretation[] {
  return GENERIC_WORDS_BY_KIND.flatMap(([kind, pattern]) => {
    const name = normalizeName(text.replace(pattern, ''));
    return name && name !== text ? [{ name, kind }] : [];
  });
}

/** Reads `Soria Spain` as `Soria, Spain`. */
function splitTrailingArea(text: string): Interpretation[] {
  const words = text.split(' ');
  const splitCount = Math.min(MAX_AREA_WORD_COUNT, words.length - 1);
  return Array.from({ length: splitCount }, (_, index) => {
    const areaStartIndex = words.length - splitCount + index;
    return {
      name: words.slice(0, areaStartIndex).join(' '),
      area: words.slice(areaStartIndex).join(' '),
    };
  });
}
