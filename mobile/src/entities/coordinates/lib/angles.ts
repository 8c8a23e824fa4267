// Pattern fragments. Every quantifier is bounded, so matching takes linear time.

const LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏЀ-ӿ';
const INTEGER = '\\d{1,3}';
const DECIMAL = `${INTEGER}(?:[.,]\\d{1,20})?`;
const SECONDS = `${DECIMAL}(?: ?")?`;
const MINUTES = `(?:${INTEGER} ?' ?${SECONDS}|${DECIMAL}(?: ?')?)`;

export const WORD_START = `(?<![${LETTERS}])`;
export const WORD_END = `(?![${LETTERS}])`;
/** Keeps a match from starting or ending inside a longer number, word or angle. */
export const NUMBER_START = `(?<![${LETTERS}\\d.+-]|\\d[,:]|\\d ?[°'] ?)`;
export const NUMBER_END = `(?![\\d°']|[.,:]\\d)`;
export const PAIR_SEPARATOR = '(?: ?[,;/|] ?| )';

/** `42.125°` */
export const DEGREES = `[+-]?${DECIMAL}(?: ?°)?`;
/** `42°07'31.4"` or `42°07.523'` */
export const MARKED_ANGLE = `[+-]?${INTEGER} ?° ?${MINUTES}`;
/** `42 07.523` */
export const UNMARKED_MINUTES_ANGLE = `[+-]?${INTEGER}[ :-]${DECIMAL}'?`;
/** `42 07 31.4` or `42:07:31.4` */
export const UNMARKED_SECONDS_ANGLE = `[+-]?${INTEGER}[ :-]${INTEGER}(?:[ :-]|' ?)${SECONDS}`;

/** Converts a matched angle to degrees. Returns NaN when its minutes or seconds reach 60. */
export function parseAngle(angle: string): number {
  const parts = angle.replace(/,/g, '.').match(/[\d.]+/g) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return angle.startsWith('-') ? -magnitude : magnitude;
}

const CONTEXT_LENGTH = 30;

/** Returns the text just before and just after `match`. */
export function getMatchContext({ 0: matchedText, index = 0, input = '' }: RegExpMatchArray) {
  const endIndex = index + matchedText.length;
  return {
    before: input.slice(Math.max(0, index - CONTEXT_LENGTH), index),
    after: input.slice(endIndex, endIndex + CONTEXT_LENGTH),
  };
}
