import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { LAYER_COLORS } from '@pinecap/contracts/terrain';
import { type Position, TILE_PIXELS } from '../geometry/mercator.ts';

export type TileContext = SKRSContext2D;

const FONT_FILES = {
  upright: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  italic: '@expo-google-fonts/inter/600SemiBold_Italic/Inter_600SemiBold_Italic.ttf',
};
export type FontStyle = keyof typeof FONT_FILES;

const HALO_WIDTH = 5.5;
const HALO_OPACITY = 0.85;
/** 16 levels for each channel look the same on thin lines, and halve the size of the PNG. */
const QUANTIZED_CHANNELS = Uint8Array.from(
  { length: 256 },
  (_, value) => Math.round(value / 17) * 17,
);

for (const [style, fileName] of Object.entries(FONT_FILES))
  GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(fileName), `label-${style}`);

/** Drawing is synchronous, so all tiles of a process can share one canvas. */
const sharedContext = createCanvas(TILE_PIXELS, TILE_PIXELS).getContext('2d');

/** Runs `draw` on an empty tile and returns its RGBA pixels. */
export function drawTile(draw: (context: TileContext) => void): Uint8ClampedArray {
  sharedContext.reset();
  sharedContext.lineCap = 'round';
  sharedContext.lineJoin = 'round';
  sharedContext.textAlign = 'center';
  sharedContext.textBaseline = 'middle';
  draw(sharedContext);
  const pixels = sharedContext.getImageData(0, 0, TILE_PIXELS, TILE_PIXELS).data;
  for (let index = 0; index < pixels.length; index++)
    pixels[index] = QUANTIZED_CHANNELS[pixels[index]!]!;
  return pixels;
}

export function setFont(context: TileContext, sizePixels: number, style: FontStyle): void {
  context.font = `${sizePixels}px label-${style}`;
}

export function tracePath(context: TileContext, path: Position[]): void {
  path.forEach(({ x, y }, index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
}

/** Draws light text with a dark outline, which is legible over forest and over rock. */
export function drawHaloText(
  context: TileContext,
  text: string,
  { x, y }: Position,
  color: string,
): void {
  context.globalAlpha = HALO_OPACITY;
  context.strokeStyle = LAYER_COLORS.casing;
  context.lineWidth = HALO_WIDTH;
  context.strokeText(text, x, y);
  context.globalAlpha = 1;
  context.fillStyle = color;
  context.fillText(text, x, y);
}
