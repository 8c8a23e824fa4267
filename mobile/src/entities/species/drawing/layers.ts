import type { Drawing } from '@pinecap/contracts/species';
import { illustrationColors } from '@pinecap/mobile/shared/theme';
import { CENTER_X, GROUND_Y } from './geometry';

const WHITE = '#FFFFFF';
const CHANNEL_OFFSETS = [1, 3, 5];
const MIN_PALE_CHANNEL = 120;
const OUTLINE_WIDTH = 0.7;

/** The props of one SVG path. */
export interface Layer {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

export type FormRenderer = (drawing: Drawing) => Layer[];

function readChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

/** Mixes two `#RRGGBB` colours. `ratio` is the share of `second`. */
export function mixColors(first: string, second: string, ratio: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const channel = Math.round(
      readChannel(first, offset) * (1 - ratio) + readChannel(second, offset) * ratio,
    );
    return channel.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, illustrationColors.soil, ratio);
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, WHITE, ratio);
}

/** Returns a darker tone of a pale colour, and a lighter tone of any other. */
export function getContrastingColor(color: string): string {
  const isPale = CHANNEL_OFFSETS.every((offset) => readChannel(color, offset) >= MIN_PALE_CHANNEL);
  return isPale ? darkenColor(color, 0.2) : lightenColor(color, 0.35);
}

export function drawPatch(path: string, color: string): Layer {
  return { d: path, fill: color };
}

/** A filled shape whose outline keeps a pale species visible on a pale backdrop. */
export function drawBody(path: string, color: string): Layer {
  return { d: path, fill: color, stroke: darkenColor(color, 0.4), strokeWidth: OUTLINE_WIDTH };
}

export function drawLines(path: string, color: string, strokeWidth = OUTLINE_WIDTH): Layer {
  return { d: path, fill: 'none', stroke: color, strokeWidth };
}

export function drawShadow(path: string): Layer {
  return { d: path, fill: illustrationColors.soil, fillOpacity: 0.13 };
}

/** Thick outlined lines, for branches. */
export function drawTubes(path: string, color: string, width: number): Layer[] {
  return [
    drawLines(path, darkenColor(color, 0.4), width + 2 * OUTLINE_WIDTH),
    drawLines(path, color, width),
  ];
}

interface Placement {
  offsetX?: number;
  offsetY?: number;
  scale?: number;
  angle?: number;
}

/** Copies `layers` once per placement, scaled and rotated around the centre of the ground. */
export function placeCopies(layers: Layer[], placements: Placement[]): Layer[] {
  return placements.flatMap(({ offsetX = 0, offsetY = 0, scale = 1, angle = 0 }) => {
    const transform =
      `translate(${CENTER_X + offsetX} ${GROUND_Y + offsetY}) rotate(${angle}) ` +
      `scale(${scale}) translate(${-CENTER_X} ${-GROUND_Y})`;
    return layers.map((layer) => ({ ...layer, transform }));
  });
}
