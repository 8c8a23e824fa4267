import type { OwnSpot } from '@pinecap/mobile/entities/spot';
import XMLBuilder from 'fast-xml-builder';

/** About one centimetre. `toFixed` never writes an exponent or a decimal comma. */
const COORDINATE_FRACTION_DIGITS = 7;
/** What XML forbids, and U+FFFD, which the import takes for an encoding error. */
const OMITTED_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFC\u{10000}-\u{10FFFF}]/gu;

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true });

/** Returns a GPX 1.1 document with one waypoint per spot. */
export function buildGpx(spots: OwnSpot[]): string {
  return builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Pinecap',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      // The GPX schema prescribes the order of these elements.
      wpt: spots.map((spot) => ({
        '@lat': spot.lat.toFixed(COORDINATE_FRACTION_DIGITS),
        '@lon': spot.lon.toFixed(COORDINATE_FRACTION_DIGITS),
        time: spot.createdAt,
        name: spot.name.replace(OMITTED_CHARACTERS, ''),
        desc: spot.note.replace(OMITTED_CHARACTERS, '') || undefined,
      })),
    },
  });
}
