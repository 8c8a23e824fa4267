/** Replaces typographic symbols and unit words with `-`, `°`, `'`, `"` and single spaces. */
export function normalizeSymbols(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚⁰]/g, '°')
    .replace(/[′’‘´`ʹʼ]/g, "'")
    .replace(/[″”“ʺ]|''/g, '"')
    .replace(/[\uff01-\uff5e]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?(?:degrees|deg|grados)\b/gi, '$1°')
    .replace(/(\d)d ?(\d{1,2})m ?([\d.]{1,10})s/g, '$1°$2\'$3"')
    .replace(/(\d, ?-) (?=\d)/g, '$1')
    .trim();
}
