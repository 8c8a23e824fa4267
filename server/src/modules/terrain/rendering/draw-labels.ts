import { LAYER_COLORS } from '@pinecap/contracts/terrain';
import type { LabelKind, MapLabel } from '../features/map-label.ts';
import type { Position } from '../geometry/mercator.ts';
import type { TileRequest } from '../tiles/tile-request.ts';
import { placeLabels } from './label-layout.ts';
import { drawHaloText, setFont, type TileContext, tracePath } from './tile-canvas.ts';

const WATER_LABEL_KINDS = new Set<LabelKind>(['lake', 'spring']);
const WATER_LABEL_COLOR = '#C4E8FF';

/** Draws the labels of `tile.layer`. Those of the other layer take part in the collision test. */
export function drawLabels(context: TileContext, labels: MapLabel[], tile: TileRequest): void {
  const isWaterLayer = tile.layer === 'water';
  const isInLayer = ({ kind }: MapLabel) => WATER_LABEL_KINDS.has(kind) === isWaterLayer;
  if (!labels.some(isInLayer)) return;

  const color = isWaterLayer ? WATER_LABEL_COLOR : LAYER_COLORS.label;
  for (const { label, lines } of placeLabels(context, labels, tile.units)) {
    if (!isInLayer(label)) continue;
    if (label.kind === 'mountain') drawPeakSymbol(context, label);
    if (label.kind === 'pass') drawPassSymbol(context, label);
    for (const { text, y, fontSize, fontStyle } of lines) {
      setFont(context, fontSize, fontStyle);
      drawHaloText(context, text, { x: label.x, y }, color);
    }
  }
}

function drawPeakSymbol(context: TileContext, { x, y }: Position): void {
  context.beginPath();
  tracePath(context, [
    { x, y: y - 9 },
    { x: x + 9, y: y + 7 },
    { x: x - 9, y: y + 7 },
  ]);
  context.closePath();
  strokeSymbol(context, LAYER_COLORS.casing, 5);
  context.fillStyle = LAYER_COLORS.label;
  context.fill();
}

function drawPassSymbol(context: TileContext, { x, y }: Position): void {
  context.beginPath();
  for (const side of [-1, 1]) {
    context.moveTo(x + 8 * side, y - 8);
    context.quadraticCurveTo(x + side, y, x + 8 * side, y + 8);
  }
  strokeSymbol(context, LAYER_COLORS.casing, 7);
  strokeSymbol(context, LAYER_COLORS.label, 3);
}

function strokeSymbol(context: TileContext, color: string, width: number): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke();
}
