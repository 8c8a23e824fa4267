import { EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';
import { ImportError } from './import-error';

const MAX_WAYPOINT_COUNT = 10_000;
const GPX_START_TAG = /<(\w+:)?gpx[\s/>]/;
const WAYPOINT_PATH = /^(\w+:)?gpx\.(\w+:)?wpt$/;
const GPX_END_TAG = /<\/(\w+:)?gpx\s*>/;

/** The unvalidated text of a `wpt` element. A missing value is an empty string. */
export interface Waypoint {
  lat: string;
  lon: string;
  name: string;
  description: string;
  comment: string;
  time: string;
}

type XmlElement = Record<string, unknown>;

/** Returns the waypoints of a GPX 1.0 or 1.1 document. Throws `ImportError` when it has none. */
export function parseGpx(xml: string): Waypoint[] {
  if (xml.trim() === '') throw new ImportError('empty', 'document is empty');
  if (!GPX_START_TAG.test(xml))
    throw new ImportError(xml.includes('<kml') ? 'kml' : 'notGpx', 'document has no gpx element');

  const roots = getChildren(parseXml(xml), 'gpx');
  const getRootChildren = (name: string) => roots.flatMap((root) => getChildren(root, name));
  const waypoints = getRootChildren('wpt').map(mapWaypoint);
  if (waypoints.length === 0) {
    const hasTrack = ['trk', 'rte'].flatMap(getRootChildren).length > 0;
    throw new ImportError(hasTrack ? 'trackOnly' : 'noWaypoints', 'document has no wpt element');
  }
  // The parser accepts a truncated document.
  if (!GPX_END_TAG.test(xml)) throw new ImportError('malformed', 'gpx element is not closed');
  return waypoints;
}

function parseXml(xml: string): XmlElement {
  let waypointCount = 0;
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    removeNSPrefix: true,
    parseTagValue: false,
    trimValues: false,
    alwaysCreateTextNode: true,
    entityDecoder: new EntityDecoder({ limit: { maxExpandedLength: 100_000 } }),
    // Tracks are most of a large file, and their content is not needed.
    stopNodes: ['gpx.trk', 'gpx.rte'],
    updateTag(tagName, path) {
      if (tagName !== 'wpt') return true;
      if (!WAYPOINT_PATH.test(String(path)))
        throw new ImportError('malformed', 'wpt must be a child of gpx');
      if (++waypointCount <= MAX_WAYPOINT_COUNT) return true;
      throw new ImportError('tooManyWaypoints', `wpt count must be at most ${MAX_WAYPOINT_COUNT}`);
    },
  });
  try {
    return parser.parse(xml) as XmlElement;
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('malformed', String(error));
  }
}

function getChildren(element: XmlElement, name: string): XmlElement[] {
  return [element[name] ?? []].flat() as XmlElement[];
}

function getText(value: unknown): string {
  return typeof value === 'string' ? value.replaceAll('\0', '').trim() : '';
}

function mapWaypoint(element: XmlElement): Waypoint {
  const getChildText = (name: string) => getText(getChildren(element, name)[0]?.['#text']);
  return {
    lat: getText(element['@lat']),
    lon: getText(element['@lon']),
    name: getChildText('name'),
    description: getChildText('desc'),
    comment: getChildText('cmt'),
    time: getChildText('time'),
  };
}
