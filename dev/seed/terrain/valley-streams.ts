import { getDistance, type Offset, sampleNoise, VALLEY_RADIUS_METERS } from './valley-plane.ts';

const STEP_METERS = 140;
const MIN_STREAM_DISTANCE_METERS = 700;
/** A new stream needs this many steps to get clear of the one that it branches from. */
const BRANCH_STEP_COUNT = 7;

/** The river, its tributaries, and theirs. */
const ORDERS = [
  { maxStepCount: 170, gradient: 0.03, floorWidthMeters: 170, branchInterval: 12 },
  { maxStepCount: 90, gradient: 0.09, floorWidthMeters: 50, branchInterval: 6 },
  { maxStepCount: 22, gradient: 0.27, floorWidthMeters: 20, branchInterval: Infinity },
];

export interface StreamPoint extends Offset {
  elevation: number;
  floorWidthMeters: number;
}

export interface Stream {
  order: number;
  /** Upstream, in radians clockwise from north. */
  heading: number;
  /** From the mouth to the source. */
  points: StreamPoint[];
}

/** Grows a drainage network upstream. The first stream is the river. */
export function generateStreams(): Stream[] {
  const mouth = { east: -3500, north: -9900, elevation: 930, floorWidthMeters: 170 };
  const candidates: Stream[] = [{ order: 0, heading: 0.32, points: [mouth] }];
  const streams: Stream[] = [];
  for (const stream of candidates) {
    extendStream(
      stream,
      streams.flatMap(({ points }) => points),
    );
    if (stream.points.length <= BRANCH_STEP_COUNT) continue;
    streams.push(stream);
    candidates.push(...createBranches(stream));
  }
  return streams;
}

function extendStream({ order, heading, points }: Stream, otherPoints: StreamPoint[]): void {
  const { maxStepCount, gradient, floorWidthMeters } = ORDERS[order]!;
  while (points.length <= maxStepCount) {
    const last = points.at(-1)!;
    const direction = heading + 0.6 * sampleNoise(last, 2600) + 0.55 * sampleNoise(last, 560);
    const next = {
      east: last.east + STEP_METERS * Math.sin(direction),
      north: last.north + STEP_METERS * Math.cos(direction),
      elevation: last.elevation + STEP_METERS * gradient,
      floorWidthMeters,
    };
    if (Math.max(Math.abs(next.east), Math.abs(next.north)) > VALLEY_RADIUS_METERS) return;
    const isTooClose = (other: Offset) => getDistance(next, other) < MIN_STREAM_DISTANCE_METERS;
    if (points.length >= BRANCH_STEP_COUNT && otherPoints.some(isTooClose)) return;
    points.push(next);
  }
}

function createBranches({ order, heading, points }: Stream): Stream[] {
  const { branchInterval } = ORDERS[order]!;
  return points
    .filter((_, index) => index > 0 && index % branchInterval === 0)
    .map((junction, index) => ({
      order: order + 1,
      heading: heading + (index % 2 === 0 ? 1 : -1) * (1.15 + 0.3 * sampleNoise(junction, 900)),
      points: [junction],
    }));
}
