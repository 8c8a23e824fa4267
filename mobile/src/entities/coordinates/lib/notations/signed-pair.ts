import {
  getMatchContext,
  MARKED_ANGLE,
  NUMBER_END,
  NUMBER_START,
  PAIR_SEPARATOR,
  parseAngle,
  WORD_END,
} from '../angles';
import { createResult, mergeResults, type ParseResult } from '../parse-result';

const POINT_DECIMAL = '([+-]?\\d{1,4}(?:\\.\\d{0,20})?)°?';
const COMMA_DECIMAL = '([+-]?\\d{1,3}(?:,\\d{1,20})?)°?';
const PRECISE_DECIMAL = '([+-]?\\d{1,3}(?:\\.\\d{3,20}|,\\d{4,20}))°?';

const POINT_PAIR_PATTERN = new RegExp(`^${POINT_DECIMAL}${PAIR_SEPARATOR}${POINT_DECIMAL}$`);
const COMMA_PAIR_PATTERN = new RegExp(`^${COMMA_DECIMAL}${PAIR_SEPARATOR}${COMMA_DECIMAL}$`);
const EMBEDDED_PAIR_PATTERN = new RegExp(
  `${NUMBER_START}${PRECISE_DECIMAL}${PAIR_SEPARATOR}${PRECISE_DECIMAL}(?![\\d°']|\\.\\d)${WORD_END}`,
  'g',
);
const SHORT_DECIMAL = '(-?\\d{1,3}\\.\\d{1,20})';
const SHORT_PAIR_PATTERN = new RegExp(
  `${NUMBER_START}${SHORT_DECIMAL}, ?${SHORT_DECIMAL}${NUMBER_END}${WORD_END}`,
  'g',
);
const MARKED_PAIR_PATTERN = new RegExp(
  `${NUMBER_START}(${MARKED_ANGLE})${PAIR_SEPARATOR}(${MARKED_ANGLE})${NUMBER_END}`,
  'g',
);

/** `42,1` is one number, `12/10` is a date, and `42,1,3` can be split in two ways. */
const AMBIGUOUS_PATTERN = /^[+-]?\d+(?:[,/ ]\d+|,\d+,\d+)$/;
const CAPTION_PATTERN = /\b(?:coord\w*|gps|lat|lon|lng|long)\W{1,3}$/i;
const LONGITUDE_FIRST_PATTERN = /\b(?:lon\w*|lng)\W{1,3}lat\w*\W{1,4}$/i;
const UNIT_PATTERN = /^ ?(?:[€$£%]|°[CF]|(?:k?m|k?g|ft|met(?:er|re|ro)s?|euros?)\b)/i;

/** `42.1, -3.5` or `42,1 -3,5` with nothing around it but brackets and punctuation. */
export function parseDecimalPair(text: string): ParseResult | undefined {
  const pair = text.replace(/^[([{<"'@ ]{1,3}|[)\]}>"'.,; ]{1,3}$/g, '');
  if (AMBIGUOUS_PATTERN.test(pair)) return undefined;
  const match = POINT_PAIR_PATTERN.exec(pair) ?? COMMA_PAIR_PATTERN.exec(pair);
  return match ? readPair(match) : undefined;
}

/** `See you at 42.15907, -3.21846`. Prices and weights have fewer decimals. */
export function parseEmbeddedDecimalPair(text: string): ParseResult | undefined {
  return readUnambiguousPairs([...text.matchAll(EMBEDDED_PAIR_PATTERN)]);
}

/** `Pine ridge 42.1, -3.5` or `GPS: 42.1, 3.5`: a sign or a caption makes up for few decimals. */
export function parseShortDecimalPair(text: string): ParseResult | undefined {
  const matches = [...text.matchAll(SHORT_PAIR_PATTERN)].filter(
    (match) => match[0].includes('-') || CAPTION_PATTERN.test(getMatchContext(match).before),
  );
  return readUnambiguousPairs(matches);
}

/** `42°07'31", -3°28'17"` */
export function parseSignedMarkedPair(text: string): ParseResult | undefined {
  return readUnambiguousPairs([...text.matchAll(MARKED_PAIR_PATTERN)]);
}

/** `POINT(-3.5 42.1)` and `"coordinates": [-3.5, 42.1]`: WKT and GeoJSON put longitude first. */
export function parseGeometryPoint(text: string): ParseResult | undefined {
  const pair =
    /(?:\bPOINT|^Point) ?\(([\d. -]{3,100})\)/.exec(text)?.[1] ??
    /"coordinates" ?: ?\[([^\]]{3,100})/.exec(text)?.[1];
  const [lon, lat] = pair?.match(/-?\d+(?:\.\d+)?/g) ?? [];
  return lat && lon ? createResult(Number(lat), Number(lon)) : undefined;
}

function readUnambiguousPairs(matches: RegExpMatchArray[]): ParseResult | undefined {
  return mergeResults(
    matches.filter((match) => !hasOneHemisphere(match) && !isQuantityPair(match)).map(readPair),
  );
}

/** Latitude comes first, except after a caption such as `Lon/Lat:`. */
function readPair(match: RegExpMatchArray): ParseResult {
  const [first = NaN, second = NaN] = match.slice(1).map(parseAngle);
  const isLongitudeFirst = LONGITUDE_FIRST_PATTERN.test(getMatchContext(match).before);
  return isLongitudeFirst ? createResult(second, first) : createResult(first, second);
}

/** Ignoring the letter in `42.1375, 3.5208 W` would give a point in the wrong hemisphere. */
function hasOneHemisphere(match: RegExpMatchArray): boolean {
  const { before, after } = getMatchContext(match);
  return (
    /(?:^[sewo]|\b[SEWO]|\b[Ss]outh):? $/.test(before) ||
    /^ ?(?:[nswo]$|[NSWO]\b|(?:[Ww]est|[Oo]este|[Oo]uest)\b)/.test(after)
  );
}

/** `between 1.200, 1.500 m` uses points to separate thousands. */
function isQuantityPair(match: RegExpMatchArray): boolean {
  const areRoundThousands = match.slice(1).every((number) => /^\d+\.\d\d0$/.test(number));
  return areRoundThousands || UNIT_PATTERN.test(getMatchContext(match).after);
}
