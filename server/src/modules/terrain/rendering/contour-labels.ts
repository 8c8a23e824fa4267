import { LAYER_COLORS } from '@pinecap/contracts/terrain';
import simplify from 'simplify-js';
import type { MapFeature } from '../features/map-feature.ts';
import {
  type Extent,
  getExtent,
  hasOverlap,
  padExtent,
  type Position,
  TILE_PIXELS,
} from '../geometry/mercator.ts';
import type { ContourLine } from './contour-lines.ts';
import { drawHaloText, setFont, type TileContext } from './tile-canvas.ts';

const FONT_SIZE = 18;
/** A label covers about this many positions of a line. */
const SECTION_POSITION_COUNT = 18;
const MIN_SECTION_LENGTH_PIXELS = 48;
const MAX_SECTION_BEND_PIXELS = 3;
const MARGIN_PIXELS = 13;
const SPACING_PIXELS = 130;
const FEATURE_TOLERANCE_PIXELS = 4;

type Chord = [start: Position, end: Position];

/** Labels each index line at most once, clear of `obstacles` and of the other labels. */
export function drawContourLabels(
  context: TileContext,
  lines: ContourLine[],
  obstacles: Extent[],
): void {
  const occupiedExtents = [...obstacles];
  for (const { elevation, isIndexLine, path } of lines) {
    const chord = isIndexLine && findFreeChord(path, occupiedExtents);
    if (!chord) continue;
    drawLabel(context, String(elevation), chord);
    occupiedExtents.unshift(padExtent(getExtent(chord), SPACING_PIXELS));
  }
}

/** Returns rectangles that cover `feature`. */
export function getFeatureExtents({ kind, paths }: MapFeature): Extent[] {
  if (kind === 'lake' || kind === 'spring')
    return paths.map((path) => padExtent(getExtent(path), MARGIN_PIXELS));
  return paths.flatMap((path) => {
    const corners = simplify(path, FEATURE_TOLERANCE_PIXELS);
    return corners.slice(1).map((corner, index) => getExtent([corners[index]!, corner]));
  });
}

/** Finds a straight, free section that lies wholly inside the tile, so no edge cuts its label. */
function findFreeChord(path: Position[], occupiedExtents: Extent[]): Chord | undefined {
  const sectionCount = path.length - SECTION_POSITION_COUNT + 1;
  for (let offset = 0; offset < sectionCount; offset++) {
    // The search starts in the middle of the line, away from the labels of the next tile.
    const index = (offset + Math.floor(sectionCount / 2)) % sectionCount;
    const section = path.slice(index, index + SECTION_POSITION_COUNT);
    const chord: Chord = [section[0]!, section.at(-1)!];
    if (!isStraight(section, chord)) continue;
    const extent = padExtent(getExtent(chord), MARGIN_PIXELS);
    const isInsideTile = extent.every((edge) => edge >= 0 && edge <= TILE_PIXELS);
    if (isInsideTile && !occupiedExtents.some((other) => hasOverlap(other, extent))) return chord;
  }
  return undefined;
}

function isStraight(section: Position[], [start, end]: Chord): boolean {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const getChordDistance = ({ x, y }: Position) =>
    Math.abs((end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x)) / length;
  return (
    length >= MIN_SECTION_LENGTH_PIXELS &&
    section.every((position) => getChordDistance(position) <= MAX_SECTION_BEND_PIXELS)
  );
}

function drawLabel(context: TileContext, text: string, [start, end]: Chord): void {
  context.save();
  context.translate((start.x + end.x) / 2, (start.y + end.y) / 2);
  // Unlike atan2, atan never turns the text upside down.
  context.rotate(Math.atan((end.y - start.y) / (end.x - start.x)));
  setFont(context, FONT_SIZE, 'upright');
  const gapWidth = context.measureText(text).width + MARGIN_PIXELS;
  context.clearRect(-gapWidth / 2, -FONT_SIZE / 2, gapWidth, FONT_SIZE);
  drawHaloText(context, text, { x: 0, y: 0 }, LAYER_COLORS.contour);
  context.restore();
}
