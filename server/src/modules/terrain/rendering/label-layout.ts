import type { LabelKind, MapLabel } from '../features/map-label.ts';
import { type Extent, hasOverlap, padExtent, TILE_PIXELS } from '../geometry/mercator.ts';
import { METERS_PER_FOOT } from '../geometry/sphere.ts';
import type { TileUnits } from '../tiles/tile-request.ts';
import { type FontStyle, setFont, type TileContext } from './tile-canvas.ts';

interface LabelStyle {
  fontSize: number;
  fontStyle: FontStyle;
  /** Puts the text under the position, where other labels are centred on it. */
  hasSymbol: boolean;
  /** The free space that the label needs around it, in pixels. */
  padding: number;
}

const LABEL_STYLES: Record<LabelKind, LabelStyle> = {
  city: { fontSize: 32, fontStyle: 'upright', hasSymbol: false, padding: 12 },
  town: { fontSize: 28, fontStyle: 'upright', hasSymbol: false, padding: 12 },
  village: { fontSize: 24, fontStyle: 'upright', hasSymbol: false, padding: 16 },
  hamlet: { fontSize: 21, fontStyle: 'upright', hasSymbol: false, padding: 16 },
  mountain: { fontSize: 21, fontStyle: 'italic', hasSymbol: true, padding: 28 },
  pass: { fontSize: 20, fontStyle: 'italic', hasSymbol: true, padding: 20 },
  lake: { fontSize: 20, fontStyle: 'italic', hasSymbol: false, padding: 16 },
  spring: { fontSize: 20, fontStyle: 'italic', hasSymbol: true, padding: 12 },
};

const SYMBOL_RADIUS = 13;
const HALO_MARGIN = 4;
const LINE_HEIGHT = 1.15;
const ELEVATION_FONT_SIZE = 18;
const MAX_LINE_LENGTH = 17;
const MAX_LINE_COUNT = 3;
/** Keeps each label that can hide a label of this tile within the eight neighbouring tiles. */
const MAX_LABEL_WIDTH = 300;
const TILE_EXTENT: Extent = [0, 0, TILE_PIXELS, TILE_PIXELS];
const INTEGER_FORMAT = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

interface PlacedLabel {
  label: MapLabel;
  lines: { text: string; y: number; fontSize: number; fontStyle: FontStyle }[];
  extent: Extent;
}

/**
 * Returns the visible labels that reach the tile. `labels` are ordered by priority. A label is
 * hidden by any earlier one that it overlaps, even if that one is hidden too. The decision thus
 * depends on direct neighbours only, and is the same in each tile that the label reaches.
 */
export function placeLabels(
  context: TileContext,
  labels: MapLabel[],
  units: TileUnits,
): PlacedLabel[] {
  const candidates = labels.map((label) => layOutLabel(context, label, units));
  return candidates.filter(({ label, extent }, index) => {
    if (!hasOverlap(extent, TILE_EXTENT)) return false;
    const paddedExtent = padExtent(extent, LABEL_STYLES[label.kind].padding);
    return !candidates.slice(0, index).some((other) => hasOverlap(other.extent, paddedExtent));
  });
}

function layOutLabel(context: TileContext, label: MapLabel, units: TileUnits): PlacedLabel {
  const { fontSize, fontStyle, hasSymbol } = LABEL_STYLES[label.kind];
  const rows = wrapName(label.name).map((text) => ({ text, fontSize, fontStyle }));
  if (label.elevationMeters !== null) {
    const text = formatElevation(label.elevationMeters, units);
    rows.push({ text, fontSize: ELEVATION_FONT_SIZE, fontStyle: 'upright' });
  }
  const naturalWidth = Math.max(
    ...rows.map((row) => {
      setFont(context, row.fontSize, row.fontStyle);
      return context.measureText(row.text).width;
    }),
  );
  const scale = Math.min(1, MAX_LABEL_WIDTH / naturalWidth);
  const lineHeight = fontSize * scale * LINE_HEIGHT;
  const textTop = label.y + (hasSymbol ? SYMBOL_RADIUS : (-rows.length * lineHeight) / 2);
  const halfWidth = Math.max(SYMBOL_RADIUS, (naturalWidth * scale) / 2);
  const extent: Extent = [
    label.x - halfWidth,
    hasSymbol ? label.y - SYMBOL_RADIUS : textTop,
    label.x + halfWidth,
    textTop + rows.length * lineHeight,
  ];
  return {
    label,
    lines: rows.map((row, index) => ({
      ...row,
      fontSize: row.fontSize * scale,
      y: textTop + (index + 0.5) * lineHeight,
    })),
    extent: padExtent(extent, HALO_MARGIN),
  };
}

/** Breaks a name after spaces, hyphens and slashes. */
function wrapName(name: string): string[] {
  const lines = [''];
  for (const word of name.split(/(?<=[ /-])/)) {
    const line = lines.at(-1)!;
    if (line !== '' && (line + word).trim().length > MAX_LINE_LENGTH) lines.push(word);
    else lines[lines.length - 1] = line + word;
  }
  const shownLines = lines.slice(0, MAX_LINE_COUNT).map((line) => line.trim());
  if (lines.length > MAX_LINE_COUNT) shownLines[MAX_LINE_COUNT - 1] += '…';
  return shownLines;
}

function formatElevation(meters: number, units: TileUnits): string {
  return units === 'metric'
    ? `${INTEGER_FORMAT.format(meters)} m`
    : `${INTEGER_FORMAT.format(meters / METERS_PER_FOOT)} ft`;
}
