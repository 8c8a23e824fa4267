import type { Point } from '@pinecap/contracts/common';
import { OsmBuilder } from './osm-builder.ts';
import type { GroundCell } from './valley-ground.ts';
import { convertToPoint, getDistance, type Offset, sampleNoise } from './valley-plane.ts';
import type { Stream } from './valley-streams.ts';

const CENTER: Offset = { east: 0, north: 0 };
const SETTLEMENT_NAMES = [
  'Pinedale',
  'Fernford',
  'Mossbrook',
  'Larchwood',
  'Stonecroft',
  'Old Mill',
];
const SUMMIT_NAMES = [
  'Milk Cap Peak',
  'Raven Top',
  'Mount Resin',
  'Juniper Hill',
  'Owl Crag',
  'Cone Peak',
];
const POINTS_PER_SEGMENT = 4;
const MAX_SUMMIT_TRAIL_METERS = 1500;
const LAKE_POINT_COUNT = 48;

export function createValleyFeatures(
  streams: Stream[],
  summits: GroundCell[],
  traverses: Offset[][],
): OsmBuilder {
  const builder = new OsmBuilder();
  streams.forEach((stream, index) => addStream(builder, stream, index));

  const tributaries = streams.filter(({ order }) => order === 1);
  const junctions = sortByDistance(
    tributaries.map(({ points }) => moveToBank(points[0]!)),
    CENTER,
  );
  SETTLEMENT_NAMES.forEach((name, index) => {
    const place = index === 0 ? 'town' : 'village';
    builder.addNode(convertToPoint(junctions[index]!), { place, name });
  });
  addLake(
    builder,
    sortByDistance(
      tributaries.flatMap(({ points }) => points[27] ?? []),
      CENTER,
    )[0]!,
  );

  const trailStreams = streams.filter(({ order }, index) => order === 2 && index % 2 === 0);
  const trailEnds = trailStreams.map(({ points }) => moveToBank(points.at(-1)!));
  for (const { points } of trailStreams)
    builder.addLine(bendPath(points.map(moveToBank), 24), { highway: 'path' });
  for (const traverse of traverses) builder.addLine(bendPath(traverse, 12), { highway: 'path' });
  sortByDistance(summits, CENTER).forEach((summit, index) =>
    addSummit(builder, summit, SUMMIT_NAMES[index], trailEnds),
  );
  return builder;
}

function addStream(builder: OsmBuilder, { order, points }: Stream, index: number): void {
  const course = bendPath(points, 12);
  const bank = points.map(moveToBank);
  builder.addLine(course, { waterway: order === 0 ? 'river' : 'stream' });
  if (index % 2 === 1) builder.addNode(course.at(-1)!, { natural: 'spring' });
  if (order === 0) builder.addLine(bendPath(bank, 4), { highway: 'primary' });
  if (order === 1) {
    builder.addLine(bendPath(bank.slice(0, 20), 10), { highway: 'tertiary' });
    builder.addLine(bendPath(bank.slice(19), 10), { highway: 'track' });
  }
}

function addSummit(
  builder: OsmBuilder,
  summit: GroundCell,
  name: string | undefined,
  trailEnds: Offset[],
): void {
  const ele = String(Math.round(summit.elevation));
  if (name) builder.addNode(convertToPoint(summit), { natural: 'peak', name, ele });
  for (const trailEnd of sortByDistance(trailEnds, summit).slice(0, 2)) {
    if (getDistance(trailEnd, summit) > MAX_SUMMIT_TRAIL_METERS) continue;
    builder.addLine(bendPath(subdividePath(subdividePath([trailEnd, summit])), 24), {
      highway: 'path',
    });
  }
}

function addLake(builder: OsmBuilder, center: Offset): void {
  const shore = Array.from({ length: LAKE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / LAKE_POINT_COUNT;
    return {
      east: center.east + 170 * Math.cos(angle),
      north: center.north + 85 * Math.sin(angle),
    };
  });
  builder.addArea(bendPath(shore, 12), { natural: 'water', name: 'Mirror Lake' });
}

function sortByDistance<Item extends Offset>(items: Item[], origin: Offset): Item[] {
  return items.toSorted(
    (first, second) => getDistance(first, origin) - getDistance(second, origin),
  );
}

/** Roads and trails follow the streams at one offset, so they meet where the streams do. */
function moveToBank({ east, north }: Offset): Offset {
  return { east: east + 110, north: north - 120 };
}

function subdividePath(path: Offset[]): Offset[] {
  return path.flatMap((start, index) => {
    const end = path[index + 1];
    if (!end) return [start];
    return Array.from({ length: POINTS_PER_SEGMENT }, (_, step) => ({
      east: start.east + ((end.east - start.east) * step) / POINTS_PER_SEGMENT,
      north: start.north + ((end.north - start.north) * step) / POINTS_PER_SEGMENT,
    }));
  });
}

function bendPath(path: Offset[], amplitudeMeters: number): Point[] {
  return subdividePath(path).map((offset) =>
    convertToPoint({
      east:
        offset.east + amplitudeMeters * (sampleNoise(offset, 210) + 2 * sampleNoise(offset, 640)),
      north:
        offset.north + amplitudeMeters * (sampleNoise(offset, 240) + 2 * sampleNoise(offset, 690)),
    }),
  );
}
