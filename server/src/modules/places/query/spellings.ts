import { expandAbbreviations } from '../place-terms.ts';

const MAX_SPELLING_COUNT = 8;
const TYPO_ALPHABET = 'abcdefghijklmnopqrstuvwxyz ';

/** Terms spell `St` and `Mt` out in English, but other languages abbreviate the same way. */
const EQUIVALENT_WORDS = new Map([
  ['st', ['saint', 'sankt', 'sant', 'sint']],
  ['saint', ['saint', 'sankt']],
  ['sankt', ['sankt', 'saint']],
  ['sta', ['santa']],
  ['mt', ['mount', 'mont', 'monte']],
  ['mount', ['mount', 'mont', 'monte']],
]);

/** Returns the spellings of the normalized `text` that terms can have. */
export function createSpellings(text: string): string[] {
  const words = text.split(' ');
  // On its own, `st` is the start of Stuttgart rather than an abbreviation.
  if (words.length === 1) return [text];
  let spellings = [''];
  for (const word of words) {
    const forms = EQUIVALENT_WORDS.get(word) ?? [expandAbbreviations(word)];
    spellings = spellings
      .flatMap((start) => forms.map((form) => `${start} ${form}`.trimStart()))
      .slice(0, MAX_SPELLING_COUNT);
  }
  return [...new Set([...spellings, text])];
}

/** Returns every text that is one insertion, deletion, substitution or transposition away. */
export function createTypoCorrections(text: string): string[] {
  const corrections = new Set<string>();
  for (let index = 0; index <= text.length; index++) {
    const head = text.slice(0, index);
    const current = text.charAt(index);
    const tail = text.slice(index + 1);
    corrections.add(head + tail);
    corrections.add(head + tail.charAt(0) + current + tail.slice(1));
    for (const letter of TYPO_ALPHABET) {
      corrections.add(head + letter + tail);
      corrections.add(head + letter + current + tail);
    }
  }
  corrections.delete(text);
  return [...corrections];
}
