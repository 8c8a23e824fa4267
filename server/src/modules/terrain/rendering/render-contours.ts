import { LAYER_COLORS } from '@pinecap/contracts/terrain';
import simplify from 'simplify-js';
import { TILE_PIXELS } from '../geometry/mercator.ts';
import type { TileRequest } from '../tiles/tile-request.ts';
import { drawContourLabels, getFeatureExtents } from './contour-labels.ts';
import { type ContourLine, traceContours } from './contour-lines.ts';
import { placeLabels } from './label-layout.ts';
import { drawTile, type TileContext, tracePath } from './tile-canvas.ts';
import type { TileData } from './tile-data.ts';

const PIXELS_PER_SAMPLE = 4;
const MARGIN_SAMPLES = 4;
const SIMPLIFY_TOLERANCE_PIXELS = 0.12;
/** These layers are drawn over the contours, and would hide a label. */
const COVERING_LAYERS = ['roads', 'trails', 'water'] as const;

/** The faint dark stroke keeps the light one visible on bright rock and snow. */
const INDEX_STROKES = [
  { color: LAYER_COLORS.casing, width: 4.2, opacity: 0.3 },
  { color: LAYER_COLORS.contour, width: 2, opacity: 0.85 },
];
const MINOR_STROKES = [
  { color: LAYER_COLORS.casing, width: 2.8, opacity: 0.2 },
  { color: LAYER_COLORS.contour, width: 1, opacity: 0.6 },
];

export async function renderContours(data: TileData, tile: TileRequest) {
  const samplesPerTile = TILE_PIXELS / PIXELS_PER_SAMPLE;
  const field = await data.readField('elevation', tile, samplesPerTile, MARGIN_SAMPLES);
  const labels = await data.readLabels(tile);
  const features = await Promise.all(
    COVERING_LAYERS.map((layer) => data.readFeatures(layer, tile)),
  );
  const lines = traceContours(field, tile.z, tile.units).map((line) => ({
    ...line,
    path: line.path.map(({ x, y }) => ({
      x: (x - MARGIN_SAMPLES) * PIXELS_PER_SAMPLE,
      y: (y - MARGIN_SAMPLES) * PIXELS_PER_SAMPLE,
    })),
  }));

  return drawTile((context) => {
    for (const line of lines) drawContour(context, line);
    drawContourLabels(context, lines, [
      ...placeLabels(context, labels, tile.units).map(({ extent }) => extent),
      ...features.flat().flatMap(getFeatureExtents),
    ]);
  });
}

function drawContour(context: TileContext, { path, isIndexLine }: ContourLine): void {
  context.beginPath();
  tracePath(context, simplify(path, SIMPLIFY_TOLERANCE_PIXELS, true));
  for (const { color, width, opacity } of isIndexLine ? INDEX_STROKES : MINOR_STROKES) {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.globalAlpha = opacity;
    context.stroke();
  }
}
