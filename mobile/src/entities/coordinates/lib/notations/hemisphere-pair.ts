import {
  DEGREES,
  getMatchContext,
  MARKED_ANGLE,
  NUMBER_END,
  NUMBER_START,
  PAIR_SEPARATOR,
  UNMARKED_MINUTES_ANGLE,
  UNMARKED_SECONDS_ANGLE,
  WORD_START,
} from '../angles';
import { applyHemisphere, combineAxes, HEMISPHERE } from '../hemispheres';
import { mergeResults, NOT_COORDINATES, type ParseResult, runParsers } from '../parse-result';

const SEPARATOR = `(?: - |${PAIR_SEPARATOR})?`;

/** Without marks, only the same form on both sides shows where an angle starts and ends. */
const ANGLE_FORMS = [UNMARKED_SECONDS_ANGLE, UNMARKED_MINUTES_ANGLE, `${MARKED_ANGLE}|${DEGREES}`];

const SUFFIX_PARSERS = ANGLE_FORMS.map((angle) => {
  const half = `(${angle}) ?(${HEMISPHERE})`;
  return createPairParser(`${NUMBER_START}${half}${SEPARATOR}${half}`, (match) =>
    combineAxes(applyHemisphere(match[1], match[2]), applyHemisphere(match[3], match[4])),
  );
});

const PREFIX_PARSERS = ANGLE_FORMS.map((angle) => {
  const half = `(${HEMISPHERE}):? ?(${angle})`;
  return createPairParser(`${WORD_START}${half}${SEPARATOR}${half}${NUMBER_END}`, (match) =>
    combineAxes(applyHemisphere(match[2], match[1]), applyHemisphere(match[4], match[3])),
  );
});

/** `42°07'31"N 3°28'17"W` */
export function parseHemisphereSuffixes(text: string): ParseResult | undefined {
  return runParsers(SUFFIX_PARSERS, text);
}

/** `N45 52.719 W074 18.306` */
export function parseHemispherePrefixes(text: string): ParseResult | undefined {
  return runParsers(PREFIX_PARSERS, text);
}

function createPairParser(source: string, readMatch: (match: RegExpMatchArray) => ParseResult) {
  const pattern = new RegExp(source, 'gi');
  return (text: string) =>
    mergeResults(
      [...text.matchAll(pattern)]
        .filter((match) => !isRoadNumbers(match))
        .map((match) => (isPartialAngle(match) ? NOT_COORDINATES : readMatch(match))),
    );
}

/** In `take the N20 E9`, the match has no fraction, minutes or degree sign. */
function isRoadNumbers(match: RegExpMatchArray): boolean {
  return match[0] !== match.input && !/\d[.,: -]\d|°/.test(match[0]);
}

/** In `37 18 52 N 8 33 W`, the match `18 52 N 8 33 W` omits the degrees. */
function isPartialAngle(match: RegExpMatchArray): boolean {
  const { before, after } = getMatchContext(match);
  const hasFractions = /\d[.,]\d{1,20}\D.{0,30}\d[.,]\d|°/.test(match[0]);
  const isAfterNumber = hasFractions ? /^[\d ]*\d\W? ?$/.test(before) : /\d $/.test(before);
  const isBeforeNumber = /\d$/.test(match[0]) && /^ [\d.,]+['"]?$/.test(after);
  return isAfterNumber || isBeforeNumber;
}
