import { readFileSync } from 'node:fs';

import { saveSpotSchema } from '@pinecap/contracts/spots';
import { describe, expect, it, vi } from 'vitest';
import { createPickedFile } from '../../../../../dev/fakes/app/documents';
import { buildGpx } from '../../export-spots/model/gpx-writer';
import { parseGpx } from './gpx-parser';
import { getImportProblem } from './import-error';
import { planImport } from './import-plan';
import { readXmlFile } from './xml-file';

const NOW = new Date('2025-11-01T00:00:00Z');
const SPOT = {
  id: 'id',
  name: 'Oak & Ash <2>',
  note: 'Line one\n"Cèpes" &amp; 🍄',
  lat: -42.5643219,
  lon: 0.0000001,
  source: 'map',
  sharedFriends: true,
  onWall: true,
  createdAt: '2025-10-12T08:15:00.000Z',
} as const;

const readFixture = (name: string) => readFileSync(`test/fixtures/gpx/${name}.gpx`);
const wrapInGpx = (content: string) => `<gpx version="1.1">${content}</gpx>`;
const createWaypoint = (name: string, lat: number | string = 42, extraElements = '') =>
  `<wpt lat="${lat}" lon="1"><name>${name}</name>${extraElements}</wpt>`;

async function importFile(
  content: string | Uint8Array,
  spots: Parameters<typeof planImport>[1] = [],
) {
  return planImport(parseGpx(await readXmlFile(createPickedFile('file.gpx', content))), spots, NOW);
}

async function importWaypoint(...waypoint: Parameters<typeof createWaypoint>) {
  return (await importFile(wrapInGpx(createWaypoint(...waypoint)))).drafts[0];
}

describe('an exported spot', () => {
  it('is imported with the same text, position and time, and without its sharing', async () => {
    const { id, sharedFriends, onWall, ...expectedDraft } = SPOT;

    expect((await importFile(buildGpx([SPOT]))).drafts).toEqual([expectedDraft]);
  });

  it('is already present on the phone that exported it', async () => {
    expect(await importFile(buildGpx([SPOT]), [SPOT])).toMatchObject({
      drafts: [],
      duplicateCount: 1,
    });
  });

  it('has no character that XML forbids', () => {
    expect(buildGpx([{ ...SPOT, name: 'a\u0007b\ud800' }])).toContain('<name>ab</name>');
  });
});

describe('waypoints', () => {
  it.each(['garmin', 'osmand', 'organic-maps', 'version-1.0'])(
    'are read from %s.gpx',
    async (name) => {
      expect((await importFile(readFixture(name))).drafts).toMatchObject([
        { name: "Rovellons d'Ordino", note: 'North side', lat: 42.5643, lon: 1.5544 },
      ]);
    },
  );

  it('with one name, 1 km apart, are three spots', async () => {
    const waypoints = [42, 42.009, 42.018].map((lat) => createWaypoint('Morels', lat));

    expect((await importFile(wrapInGpx(waypoints.join('')))).drafts).toHaveLength(3);
  });

  it('are already present although another app rounded their position', async () => {
    const spots = [{ name: 'Morels', lat: 42.0000049, lon: 1 }];

    const plan = await importFile(wrapInGpx(createWaypoint('Morels', 42.000006)), spots);

    expect(plan.duplicateCount).toBe(1);
  });

  it('are skipped with their cause', async () => {
    expect((await importFile(readFixture('invalid-waypoints'))).skippedWaypoints).toEqual([
      { name: 'Upper meadow', cause: 'coordinatesOutOfRange' },
      { name: 'Old mill', cause: 'missingCoordinates' },
    ]);
  });

  it.each([
    ['007', '007'],
    ['', 'Waypoint 1'],
    ['\n  Pine\r\n  ridge ', 'Pine ridge'],
    ['C&#232;pes &#x1F344;', 'Cèpes 🍄'],
    ['Oak & Ash', 'Oak & Ash'],
    ['Oak <![CDATA[&amp; <Ash>]]>', 'Oak &amp; <Ash>'],
  ])('named %j become %j', async (name, expectedName) => {
    expect((await importWaypoint(name))?.name).toBe(expectedName);
  });

  it('may have a decimal comma', async () => {
    expect((await importWaypoint('Spot', '42,5'))?.lat).toBe(42.5);
  });

  it('may have a namespace prefix', async () => {
    const xml = '<g:gpx xmlns:g="x"><g:wpt lat="1" lon="2"><g:name>Spot</g:name></g:wpt></g:gpx>';

    expect((await importFile(xml)).drafts).toMatchObject([{ name: 'Spot', lat: 1, lon: 2 }]);
  });

  it('with long texts are truncated to what the server accepts', async () => {
    const draft = await importWaypoint('🍄'.repeat(70), 42, `<desc>${'x'.repeat(900)}</desc>`);

    expect(saveSpotSchema.parse(draft).name).toBe(`${'🍄'.repeat(29)}…`);
  });

  it.each(['0001-01-01T00:00:00Z', '2099-01-01T00:00:00Z', '12'])(
    'dated %s get the current time',
    async (time) => {
      const draft = await importWaypoint('Spot', 42, `<time>${time}</time>`);

      expect(draft?.createdAt).toBe(NOW.toISOString());
    },
  );
});

describe('a file', () => {
  const xml = wrapInGpx(createWaypoint('Cèpes d’or'));

  it('with a byte order mark is read', () => {
    expect(parseGpx(`\ufeff${xml}`)).toMatchObject([{ name: 'Cèpes d’or' }]);
  });

  it.each([
    ['trackOnly', readFixture('track-only')],
    ['noWaypoints', '<gpx version="1.1"/>'],
    ['empty', '\n'],
    ['kml', '<kml><Placemark/></kml>'],
    ['notGpx', 'name,lat,lon'],
    ['archive', 'PK\x03\x04doc.kml'],
    ['malformed', xml.replace('</gpx>', '')],
    ['malformed', wrapInGpx(`<wpt lat="1" lon="1">${createWaypoint('Nested')}`)],
    ['notUtf8', Buffer.from(xml, 'utf16le')],
    ['notUtf8', Buffer.from(xml, 'latin1')],
    ['tooManyWaypoints', wrapInGpx('<wpt/>'.repeat(10_001))],
  ])('is refused as %s', async (expectedProblem, content) => {
    expect(await importFile(content).catch(getImportProblem)).toBe(expectedProblem);
  });

  it('over 10 MB is refused before it is read', async () => {
    const file = {
      name: 'file.gpx',
      sizeBytes: 10 * 1024 ** 2 + 1,
      readText: vi.fn(),
    };

    expect(await readXmlFile(file).catch(getImportProblem)).toBe('tooLarge');
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('is refused when it would overfill the account', async () => {
    const spots = Array.from({ length: 20_000 }, () => SPOT);

    expect(await importFile(xml, spots).catch(getImportProblem)).toBe('accountFull');
  });
});
