import { toPoint as convertFromMgrs } from 'mgrs';
import { toLatLon as convertFromUtm } from 'utm';
import { NUMBER_START } from '../angles';
import { createResult, mergeResults, NOT_COORDINATES, type ParseResult } from '../parse-result';

const LATITUDE_BANDS = 'CDEFGHJKLMNPQRSTUVWX';
const TOLERANCE_DEGREES = 0.5;
/** In these zones band S is open sea, and the southern reading is Patagonia or the Falklands. */
const SOUTHERN_LAND_ZONES = [19, 20, 21];

const ZONE = `${NUMBER_START}(\\d{1,2}) ?([${LATITUDE_BANDS}])`;
const EASTING = '(?:[XE][:=]? ?)?(0?\\d{6})(?:[.,]\\d{1,4})?(?: ?m)?(?: ?E)?';
const NORTHING = '(?:[YN][:=]? ?)?(\\d{6,8})(?!\\d)';
const UTM_PATTERN = new RegExp(`${ZONE}[,:]? ${EASTING}(?: ?[,;/] ?| )${NORTHING}`, 'gi');
const MGRS_PATTERN = new RegExp(
  `${ZONE} ?([A-HJ-NP-Z][A-HJ-NP-V]) ?(\\d{2,5} \\d{2,5}|\\d{4,10})\\b`,
  'gi',
);

/** `30T 458601 4661234` */
export function parseUtm(text: string): ParseResult | undefined {
  return mergeResults([...text.matchAll(UTM_PATTERN)].map(readUtm));
}

/** `31T CH 78912 12345` */
export function parseMgrs(text: string): ParseResult | undefined {
  return mergeResults([...text.matchAll(MGRS_PATTERN)].map(readMgrs));
}

/** The letter is a latitude band, except that people also write N and S for the hemisphere. */
function readUtm(match: RegExpMatchArray): ParseResult {
  const [zone, easting, northing] = [Number(match[1]), Number(match[3]), Number(match[4])];
  const letter = match[2]?.toUpperCase() ?? '';
  const convertInHemisphere = (isNorthern: boolean) =>
    convertFromUtm(easting, northing, zone, undefined, isNorthern);
  try {
    const bandPoint = convertInHemisphere(letter >= 'N');
    const isBand = isInBand(bandPoint.latitude, letter);
    const isSouthern = letter === 'S' && (!isBand || SOUTHERN_LAND_ZONES.includes(zone));
    if (!isBand && !isSouthern && letter !== 'N') return NOT_COORDINATES;
    const { latitude, longitude } = isSouthern ? convertInHemisphere(false) : bandPoint;
    return latitude < -80 ? NOT_COORDINATES : createResult(latitude, longitude);
  } catch (error) {
    if (error instanceof RangeError) return NOT_COORDINATES;
    throw error;
  }
}

/** Bands are 8° high and start at 80° south. The last one, X, extends to 84° north. */
function isInBand(lat: number, band: string): boolean {
  const minLat = -80 + 8 * LATITUDE_BANDS.indexOf(band);
  const maxLat = band === 'X' ? 84 : minLat + 8;
  return lat >= minLat - TOLERANCE_DEGREES && lat <= maxLat + TOLERANCE_DEGREES;
}

function readMgrs([, zone, band = '', square, digits = '']: RegExpMatchArray): ParseResult {
  const [easting = '', northing = easting] = digits.split(' ');
  if (easting.length !== northing.length) return NOT_COORDINATES;
  try {
    const [lon, lat] = convertFromMgrs(`${zone}${band}${square}${digits.replace(' ', '')}`);
    // The library also converts a square that is not in the zone, to a point outside the zone.
    const isConsistent = isInBand(lat, band.toUpperCase()) && isInZone(lat, lon, Number(zone));
    return isConsistent ? createResult(lat, lon) : NOT_COORDINATES;
  } catch {
    // The library throws for an odd number of digits and for an unknown square.
    return NOT_COORDINATES;
  }
}

/** Zones are 6° wide, and up to 12° around Norway and Svalbard. */
function isInZone(lat: number, lon: number, zone: number): boolean {
  const centralMeridian = zone * 6 - 183;
  const isWideZone = lat > 55 && zone >= 31 && zone <= 37;
  return Math.abs(lon - centralMeridian) <= (isWideZone ? 6 : 3) + TOLERANCE_DEGREES;
}
