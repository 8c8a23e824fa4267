import {
  DEGREES,
  MARKED_ANGLE,
  NUMBER_END,
  parseAngle,
  UNMARKED_MINUTES_ANGLE,
  UNMARKED_SECONDS_ANGLE,
  WORD_START,
} from '../angles';
import { applyHemisphere, type AxisValue, combineAxes, HEMISPHERE } from '../hemispheres';
import { mergeResults, type ParseResult } from '../parse-result';

const ANGLE = [MARKED_ANGLE, UNMARKED_SECONDS_ANGLE, UNMARKED_MINUTES_ANGLE, DEGREES].join('|');
const ASSIGNMENT = '[."]? ?[:=]? ?"?';
const VALUE = `(${HEMISPHERE})? ?(${ANGLE})${NUMBER_END} ?(${HEMISPHERE})?`;

const LATITUDE_PATTERN = createLabelPattern('lat|latitud|latitude|latitudine|breite|breitengrad');
const LONGITUDE_PATTERN = createLabelPattern(
  'lon|lng|long|longitud|longitude|longitudine|länge|längengrad',
);

/** `Longitude: 7.3829, Latitude: 44.1756` or `{"lat": 44.1756, "lng": 7.3829}` */
export function parseLabelledPair(text: string): ParseResult | undefined {
  const longitudeMatches = [...text.matchAll(LONGITUDE_PATTERN)];
  return mergeResults(
    [...text.matchAll(LATITUDE_PATTERN)].map((latitudeMatch, index) => {
      const longitudeMatch = longitudeMatches[index];
      if (!longitudeMatch) return undefined;
      return combineAxes(readValue(latitudeMatch, 'lat'), readValue(longitudeMatch, 'lon'));
    }),
  );
}

function createLabelPattern(labels: string): RegExp {
  return new RegExp(`${WORD_START}(?:${labels})${ASSIGNMENT}${VALUE}`, 'gi');
}

function readValue(match: RegExpMatchArray, axis: AxisValue['axis']): AxisValue | undefined {
  const [, prefix, angle = '', suffix] = match;
  const hemisphereName = prefix ?? suffix;
  if (!hemisphereName) return { axis, degrees: parseAngle(angle) };
  const value = applyHemisphere(angle, hemisphereName);
  return value?.axis === axis ? value : undefined;
}
