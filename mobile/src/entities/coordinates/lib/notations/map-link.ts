import type { Link } from '../links';
import { type ParseResult, runParsers } from '../parse-result';
import { parseText } from '../parse-text';
import { parseDecimalPair } from './signed-pair';

/** Services known to put latitude first. Others, such as Yandex, reverse the same parameters. */
const LATITUDE_FIRST_PATTERN = /google|apple\.|openstreetmap|osm\.org|osmand|waze|bing\.|^maps:/i;
const PIN_PARAMETERS = ['destination', 'daddr', 'coordinate', 'pin', 'marker', 'q', 'query'];
const VIEWPORT_PARAMETERS = ['ll', 'center', 'viewpoint', 'cp'];

/** Returns the marked point or the destination of `link`. */
export function parseLinkPin(link: Link): ParseResult | undefined {
  const parsers = LATITUDE_FIRST_PATTERN.test(link.address)
    ? [parseMarker, parseGoogleRoute, parseGooglePlace, parsePinParameter, parseAxisParameters]
    : [parseGeoUri, parseMarker, parseAxisParameters];
  return runParsers(parsers, link);
}

/** Returns the centre of the map that `link` shows. The centre of a route is of no use. */
export function parseLinkViewport(link: Link): ParseResult | undefined {
  if (!LATITUDE_FIRST_PATTERN.test(link.address) || isRoute(link)) return undefined;
  const match =
    /\/@(-?[\d.]{1,25}),(-?[\d.]{1,25})/.exec(link.address) ??
    /^(?:map=)?[\d.]{1,6}\/(-?[\d.]{1,25})\/(-?[\d.]{1,25})/.exec(link.fragment);
  return parseAxes(match?.[1], match?.[2]) ?? parseFirstParameter(link, VIEWPORT_PARAMETERS);
}

/** `geo:42.1,-3.5,1240;u=35` (RFC 5870), or Android's `geo:0,0?q=42.1,-3.5(Name)`. */
function parseGeoUri(link: Link): ParseResult | undefined {
  const match = /\bgeo: ?(-?[\d.]{1,25}), ?(-?[\d.]{1,25})/i.exec(link.address);
  if (!match || /;crs=(?!wgs84)/i.test(link.address)) return undefined;
  const [, lat, lon] = match;
  const isPlaceholder = link.parameters.has('q') && Number(lat) === 0 && Number(lon) === 0;
  return parsePinParameter(link) ?? (isPlaceholder ? undefined : parseAxes(lat, lon));
}

/** OpenStreetMap's `?mlat=42.1&mlon=-3.5` */
function parseMarker({ parameters }: Link): ParseResult | undefined {
  return parseAxes(parameters.get('mlat'), parameters.get('mlon'));
}

/** `?lat=42.1&lon=-3.5` */
function parseAxisParameters({ parameters }: Link): ParseResult | undefined {
  return parseAxes(
    parameters.get('lat') ?? parameters.get('latitude'),
    parameters.get('lon') ?? parameters.get('lng') ?? parameters.get('longitude'),
  );
}

/** `/data=…!3d42.1!4d-3.5` or `/place/42.1,-3.5`. The last place in `data` is the selected one. */
function parseGooglePlace({ address }: Link): ParseResult | undefined {
  const pin = [...address.matchAll(/!3d(-?[\d.]{1,25})!4d(-?[\d.]{1,25})/g)].pop();
  const placeName = /\/(?:place|search)\/([^/]+)/.exec(address)?.[1];
  return parseAxes(pin?.[1], pin?.[2]) ?? parseLocation(placeName);
}

/** `/dir/Soria/42.1,-3.5/@…` */
function parseGoogleRoute({ address }: Link): ParseResult | undefined {
  const segments = address.split('/dir/')[1]?.split('/') ?? [];
  const stops = segments.filter((segment) => segment && !/^(?:@|\w{1,10}=)/.test(segment));
  return parseLocation(stops.pop());
}

/** `?q=42.1,-3.5`, or the end of OpenStreetMap's `?route=41.8,-2.5;42.1,-3.5` */
function parsePinParameter(link: Link): ParseResult | undefined {
  const routeEnd = link.parameters.get('route')?.split(';').pop();
  return parseFirstParameter(link, PIN_PARAMETERS) ?? parseLocation(routeEnd);
}

function parseFirstParameter({ parameters }: Link, names: string[]): ParseResult | undefined {
  return names.map((name) => parseLocation(parameters.get(name))).find(Boolean);
}

/** Parses a location that can have a label: `loc:42.1,-3.5`, `Name@42.1,-3.5`, `42.1,-3.5(Name)`. */
function parseLocation(location: string | undefined): ParseResult | undefined {
  if (location === undefined || location.startsWith('@')) return undefined;
  const [unlabelled = ''] = (location.split(/@|loc:| to:/).pop() ?? '').split(/(?!^)\(/);
  const axes = unlabelled.trim().split(/[,~] ?/);
  return (axes.length === 2 && parseAxes(axes[0], axes[1])) || parseText(unlabelled.trim());
}

function parseAxes(lat: string | undefined, lon: string | undefined): ParseResult | undefined {
  return lat && lon ? parseDecimalPair(`${lat}; ${lon}`) : undefined;
}

function isRoute({ address, parameters }: Link): boolean {
  return /\/dir(?:ections)?\b/.test(address) || parameters.has('daddr');
}
