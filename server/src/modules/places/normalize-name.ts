import anyAscii from 'any-ascii';

const NON_ASCII_PATTERN = /[^ -~]/;
/** An apostrophe before a vowel ends a word (`d'Estats`); any other is part of one (`John's`). */
const INNER_APOSTROPHE_PATTERN = /['`](?![aeiouh])/g;

/** Reduces text in any script to lowercase ASCII words with one space between them. */
export function normalizeName(name: string): string {
  const asciiName = NON_ASCII_PATTERN.test(name) ? transliterateName(name) : name;
  return asciiName
    .toLowerCase()
    .replace(INNER_APOSTROPHE_PATTERN, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Emoji are removed because `anyAscii` would spell them out as English words. */
function transliterateName(name: string): string {
  return anyAscii(name.normalize('NFC').replace(/\p{Extended_Pictographic}/gu, ' '));
}
