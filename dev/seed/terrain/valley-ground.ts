import { contours } from 'd3-contour';
import { getDistance, type Offset, sampleNoise } from './valley-plane.ts';
import type { StreamPoint } from './valley-streams.ts';

const SIDE_GRADIENT = 0.58;
/** No ground is further from a stream, so other streams need no distance test. */
const MAX_STREAM_DISTANCE_METERS = 2200;
const CONIFER_LINE_METERS = 1380;
const TRAVERSE_HEIGHT_METERS = 1640;
const TREE_LINE_METERS = 2200;

export interface GroundCell extends Offset {
  elevation: number;
}

/** Returns the ground at `offsets`, which are rows of `rowLength` from west to east. */
export function createGround(offsets: Offset[], rowLength: number, streamPoints: StreamPoint[]) {
  const cells: GroundCell[] = [];
  for (let start = 0; start < offsets.length; start += rowLength) {
    const nearPoints = streamPoints.filter(
      ({ north }) => Math.abs(north - offsets[start]!.north) < MAX_STREAM_DISTANCE_METERS,
    );
    for (const offset of offsets.slice(start, start + rowLength))
      cells.push(createGroundCell(offset, nearPoints));
  }
  return cells;
}

/** Valley sides rise from each stream, and ridges form where they meet. */
function createGroundCell(offset: Offset, streamPoints: StreamPoint[]): GroundCell {
  let elevation = Infinity;
  let heightAboveStream = 0;
  for (const point of streamPoints) {
    const distance = Math.max(0, getDistance(offset, point) - point.floorWidthMeters);
    const height = SIDE_GRADIENT * distance;
    if (point.elevation + height >= elevation) continue;
    elevation = point.elevation + height;
    heightAboveStream = height;
  }
  const roughness =
    70 * sampleNoise(offset, 2100) + 34 * sampleNoise(offset, 800) + 8 * sampleNoise(offset, 330);
  elevation += roughness * Math.min(1, heightAboveStream / 220);
  return { east: offset.east, north: offset.north, elevation };
}

/** Returns the class of Copernicus Dominant Leaf Type: 0 is no trees and 2 is conifer. */
export function getLeafType(cell: GroundCell): number {
  const elevation = cell.elevation + 70 * sampleNoise(cell, 600) + 30 * sampleNoise(cell, 190);
  const isClearing = sampleNoise(cell, 1100) + 0.5 * sampleNoise(cell, 260) > 0.75;
  return elevation > CONIFER_LINE_METERS && elevation < TREE_LINE_METERS && !isClearing ? 2 : 0;
}

/** Returns the cells that have no higher ground within `radiusCells`. */
export function findSummits(cells: GroundCell[], rowLength: number, radiusCells: number) {
  function isSummit({ elevation }: GroundCell, index: number): boolean {
    const column = index % rowLength;
    if (column < radiusCells || column >= rowLength - radiusCells) return false;
    for (let row = -radiusCells; row <= radiusCells; row++) {
      for (let step = -radiusCells; step <= radiusCells; step++) {
        if ((cells[index + row * rowLength + step]?.elevation ?? Infinity) > elevation)
          return false;
      }
    }
    return true;
  }
  return cells.filter(isSummit);
}

/** Returns paths that cross the valley sides at a slowly changing height. */
export function traceTraverses(cells: GroundCell[], rowLength: number): Offset[][] {
  const [origin, diagonalNeighbor] = [cells[0]!, cells[rowLength + 1]!];
  const heights = cells.map((cell) => cell.elevation + 140 * sampleNoise(cell, 2400));
  const { coordinates } = contours()
    .size([rowLength, cells.length / rowLength])
    .contour(
      heights.map((height) => -height),
      -TRAVERSE_HEIGHT_METERS,
    );
  return coordinates.flat().map((ring) =>
    ring.map(([column = 0, row = 0]) => ({
      east: origin.east + column * (diagonalNeighbor.east - origin.east),
      north: origin.north + row * (diagonalNeighbor.north - origin.north),
    })),
  );
}
