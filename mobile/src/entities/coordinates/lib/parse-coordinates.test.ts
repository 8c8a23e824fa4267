import { describe, expect, test } from 'vitest';
import { getLinkType } from './links';
import { parseCoordinates, parseEasternAlternative } from './parse-coordinates';

type Case = [input: string, lat: number, lon: number];

const CASES_BY_NOTATION: Record<string, Case[]> = {
  decimals: [
    ['42.1, -3.5', 42.1, -3.5],
    ['42.1 -3.5', 42.1, -3.5],
    ['42,-3', 42, -3],
    ['42.1, -3.', 42.1, -3],
    ['42.1, - 3.5', 42.1, -3.5],
    ['[42.1; -3.5]', 42.1, -3.5],
    ['42.1°, -3.5°', 42.1, -3.5],
    ['90, 180', 90, 180],
    ['42,25 -3,75', 42.25, -3.75],
    ['42,25,3,75', 42.25, 3.75],
    ['\u200e−42.1,\u00a0–3.5\n', -42.1, -3.5],
    ['４２．１，３．５', 42.1, 3.5],
  ],
  'hemisphere letters': [
    ['42.1N 3.5W', 42.1, -3.5],
    ['3.5° W, 42.1° N', 42.1, -3.5],
    ['s 42,1 e 3,5', -42.1, 3.5],
    ['42.1 N, 3.5 O', 42.1, -3.5],
    ['42.1 Nord 3.5 Ost', 42.1, 3.5],
    ['42.1 N, -3.5 W', 42.1, -3.5],
    ['42°N 3°W', 42, -3],
    ['42 N, 3 W', 42, -3],
  ],
  'minutes and seconds': [
    ['42°30\'36"N 3°15\'18"W', 42.51, -3.255],
    ['42° 30′ 36,0″ S - 3° 15′ 18,0″ E', -42.51, 3.255],
    ['42º30´36´´N3º15´18´´O', 42.51, -3.255],
    ['42 deg 30\' 36.00" N, 3 deg 15\' 18.00" W', 42.51, -3.255],
    ['42 30 36 N 3 15 18 W', 42.51, -3.255],
    ['42d30m36sN 3d15m18sW', 42.51, -3.255],
    ['42:30:36N 3:15:18W', 42.51, -3.255],
    ['N 42° 30.600 W 003° 15.300', 42.51, -3.255],
    ['N42 30.600 W003 15.300', 42.51, -3.255],
    ['42°30′N 3°15′18″W', 42.5, -3.255],
    ['-0°30\'36", -3°15\'18"', -0.51, -3.255],
    ["42°30' 3°15'", 42.5, 3.25],
  ],
  links: [
    ['geo:42.1,-3.5,900;u=10', 42.1, -3.5],
    ['geo:0,0?q=42.1,-3.5(Pine%20ridge)', 42.1, -3.5],
    ['google.com/maps/@42.1,-3.5,14z', 42.1, -3.5],
    ['https://maps.google.com/?q=42.1, -3.5', 42.1, -3.5],
    ['https://maps.google.com/maps?q=loc:42.1+-3.5&ll=40,-2', 42.1, -3.5],
    ['https://www.google.com/maps/search/?api=1&query=42.1%2C-3.5', 42.1, -3.5],
    ['https://www.google.com/maps/search/42.1,+-3.5?entry=tts', 42.1, -3.5],
    ['https://www.google.com/maps/place/A/@40,-2,9z/data=!3d41!4d-1!8m2!3d42.1!4d-3.5', 42.1, -3.5],
    ["https://google.com/maps/place/42%C2%B030'36%22N+3%C2%B015'18%22W/@40,-2,9z", 42.51, -3.255],
    ['https://www.google.com/maps/dir/41.5,-2.5/42.1,-3.5/@40,-2,9z/data=!3m1', 42.1, -3.5],
    ['https://maps.google.com/?q=42,3', 42, 3],
    ['https://maps.apple.com/?ll=42.1,-3.5&q=Dropped%20Pin', 42.1, -3.5],
    ['https://maps.apple.com/?saddr=40.5,-2.5&daddr=42.1,-3.5', 42.1, -3.5],
    ['https://www.openstreetmap.org/?mlat=42.1&mlon=-3.5#map=9/40/-2', 42.1, -3.5],
    ['https://www.openstreetmap.org/#map=15/42.1/-3.5&layers=C', 42.1, -3.5],
    ['https://www.openstreetmap.org/directions?route=41.5,-2.5;42.1,-3.5#map=9/40/-2', 42.1, -3.5],
    ['https://www.bing.com/maps?cp=42.1~-3.5&lvl=14', 42.1, -3.5],
    ['https://example.org/map?lng=-3.5&lat=42.1', 42.1, -3.5],
  ],
  messages: [
    ['Meet at 10:30, 42.1234, -3.5678. Bring 2 baskets', 42.1234, -3.5678],
    ['Ridge 2 42.1234, -3.5678', 42.1234, -3.5678],
    ['Pine ridge\n42.1, -3.5', 42.1, -3.5],
    ['GPS: 42.1, 3.5', 42.1, 3.5],
    ['Lon/Lat: -3.5678, 42.1234', 42.1234, -3.5678],
    ['42.1N 3.5W 1240', 42.1, -3.5],
    ['Ridge 2 42.1234N 3.5678W', 42.1234, -3.5678],
    ["it's 42.1234, 3.5678", 42.1234, 3.5678],
    ['42.1234, -3.5678, 1240', 42.1234, -3.5678],
    ['42.1234 -3.5678 1240.500', 42.1234, -3.5678],
    ['Here (https://maps.google.com/?q=42.1,-3.5).', 42.1, -3.5],
    ['42.1234, -3.5678 https://maps.app.goo.gl/x7Yz', 42.1234, -3.5678],
    ['Longitud: 3,5 O Latitud: 42,1 N', 42.1, -3.5],
    ['{"lng":-3.5,"lat":42.1}', 42.1, -3.5],
    ['<wpt lat="42.1" lon="-3.5">', 42.1, -3.5],
    ['POINT(-3.5678 42.1234)', 42.1234, -3.5678],
    ['MEETING POINT (42.1234, -3.5678)', 42.1234, -3.5678],
    ['{"type":"Point","coordinates":[-3.5678,42.1234]}', 42.1234, -3.5678],
  ],
  // A false easting of 500 km lies on the central meridian; 45° of it are 4,982,950 m long.
  'UTM and MGRS': [
    ['31T 500000 4982950', 45, 3],
    ['31 T 500000.00 m E, 4982950.40 m N', 45, 3],
    ['UTM 30N X: 500000 Y: 4982950', 45, -3],
    ['59G 0500000 5017050', -45, 171],
    ['59S 500000 5017050', -45, 171],
    ['30S 500000 4094872', 37, -3],
    ['31T EK 00000 82950', 45, 3],
    ['31tek0000082950', 45, 3],
  ],
};

describe.each(Object.entries(CASES_BY_NOTATION))('%s', (_notation, cases) => {
  test.each(cases)('reads %j', (input, lat, lon) => {
    expect(parseCoordinates(input)).toEqual({
      status: 'valid',
      point: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
    });
  });
});

test.each([
  '90.01, 0',
  '42.1, 180.5',
  '42°60\'00"N 3°15\'18"W',
  '42°30\'60"N 3°15\'18"W',
  'N 95.5 E 3.5',
  'https://maps.google.com/?q=142.1,-3.5&ll=40,-2',
])('reports %j as out of range', (input) => {
  expect(parseCoordinates(input)).toEqual({ status: 'out_of_range' });
});

test.each([
  ['one number with a decimal comma', '42,1'],
  ['three integers', '42,1,3'],
  ['an unfinished pair', '42.1, -'],
  ['a dash that may be a sign', '42.1234 - 3.5678'],
  ['a date', '12/10'],
  ['a dotted date', '17.10.2026, 18.10.2026'],
  ['an IP address', '192.168.100.200 10.100.200.100'],
  ['prices', 'they cost 12.50, 14.75'],
  ['temperatures', 'lows of 2.5, -3.5 °C'],
  ['thousands', 'entre 1.250, 1.475 m'],
  ['road numbers', 'take the N20 E9'],
  ['two latitudes', '42.1234 N, 3.5678 N'],
  ['a sign against its hemisphere', '-42.1234 N, 3.5678 E'],
  ['a label against its hemisphere', 'Lat 42.1 E Lon 3.5 N'],
  ['one hemisphere letter', '42.1234, 3.5678 W'],
  ['unmarked angles of different forms', '37 18 52 N 8 33 W'],
  ['a fraction before minutes', "42.5°30'N 3.5°15'W"],
  ['two points', 'from 42.1234, -3.5678 to 43.1234, -2.5678'],
  ['a geo URI with an address', 'geo:0,0?q=Soria'],
  ['a geo URI in another reference system', 'geo:42.1,-3.5;crs=Moon-2011'],
  ['a route to a name', 'https://www.google.com/maps/dir/41.5,-2.5/Soria/@40,-2,9z'],
  ['a link with longitude first', 'https://yandex.com/maps/?ll=37.6176%2C55.7558'],
  ['a shortened link', 'https://maps.app.goo.gl/x7Yz'],
  ['a UTM northing outside its band', '31T 500000 1982950'],
  ['a UTM zone that does not exist', '61T 500000 4982950'],
  ['an MGRS square outside its zone', '31T SK 00000 82950'],
  ['an unfinished MGRS reference', '31T EK 00000 829'],
])('does not read %s', (_description, input) => {
  expect(parseCoordinates(input)).toEqual({ status: 'not_coordinates' });
});

test('the letter O has an eastern alternative', () => {
  expect(parseEasternAlternative('47.5° N, 11.5° O')).toEqual({ lat: 47.5, lon: 11.5 });
});

test('the letter W has no eastern alternative', () => {
  expect(parseEasternAlternative('47.5° N, 11.5° W')).toBeUndefined();
});

test.each([
  ['Look: https://maps.app.goo.gl/x7Yz', 'shortened'],
  ['https://maps.apple/p/x7Yz', 'shortened'],
  ['https://www.openstreetmap.org/node/1', 'full'],
  ['St. Gallen', undefined],
])('the link type of %j is %s', (input, expectedType) => {
  expect(getLinkType(input)).toBe(expectedType);
});
