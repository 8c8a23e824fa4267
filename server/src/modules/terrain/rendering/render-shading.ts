import { LAYER_COLORS } from '@pinecap/contracts/terrain';
import { TILE_PIXELS, type TileAddress } from '../geometry/mercator.ts';
import { getMetersPerLongitudeDegree } from '../geometry/sphere.ts';
import type { Field, TileData } from './tile-data.ts';

/** A colour as `#RRGGBB` with its opacity. */
type ColorStop = [color: string, opacity: number];

/** The light comes from the north-west, 45° above the horizon. */
const LIGHT = { east: -0.5, south: -0.5, up: Math.SQRT1_2 };
const SHADOW_COLOR = '#06140F';
const HIGHLIGHT_COLOR = '#FFF8DC';

/** From a slope that faces away from the light, through level ground, to one that faces it. */
const HILLSHADE_STOPS: ColorStop[] = [
  [SHADOW_COLOR, 0.6],
  [SHADOW_COLOR, 0.44],
  [SHADOW_COLOR, 0.23],
  [SHADOW_COLOR, 0],
  [HIGHLIGHT_COLOR, 0.1],
];
/** Only from this zoom is a slope wide enough to show the bands of the coarse ramp. */
const MIN_FINE_RAMP_ZOOM = 13;
const FINE_HILLSHADE_RAMP = createColorRamp(16, HILLSHADE_STOPS);
const COARSE_HILLSHADE_RAMP = createColorRamp(6, HILLSHADE_STOPS);
const LEVEL_GROUND_POSITION = 0.75;

/** From zoom 12 a stand has an outline, which sets it off from other forest in the imagery. */
const MIN_OUTLINE_ZOOM = 12;
const CONIFER_OPACITY = 0.58;
const OUTLINE_COLOR = '#7FD494';
const OUTLINE_RAMP_PIXELS = 10;
const STAND_COVER_PERCENT = 42;

/** From outside a stand, across its edge, to its inside. */
const OUTLINE_RAMP = createColorRamp(4, [
  [OUTLINE_COLOR, 0],
  [OUTLINE_COLOR, 0.7],
  ['#2E9E58', 0.56],
  [LAYER_COLORS.conifer, CONIFER_OPACITY],
  [LAYER_COLORS.conifer, CONIFER_OPACITY],
]);

/** From no conifers to full cover. */
const COVER_RAMP = createColorRamp(5, [
  [LAYER_COLORS.conifer, 0],
  [LAYER_COLORS.conifer, 0.25],
  [LAYER_COLORS.conifer, CONIFER_OPACITY],
  [LAYER_COLORS.conifer, CONIFER_OPACITY],
]);

export async function renderHillshade(data: TileData, tile: TileAddress) {
  const field = await data.readField('elevation', tile, TILE_PIXELS, 1);
  // Averaging flattens the overviews of low zooms, so their relief is exaggerated.
  const exaggeration = 1.25 * 1.35 ** Math.max(0, 10 - tile.z);
  const pixelDegrees = 360 / 2 ** tile.z / TILE_PIXELS;
  const rowScales = field.latitudes.map(
    (lat) => exaggeration / (pixelDegrees * getMetersPerLongitudeDegree(lat)),
  );
  const ramp = tile.z >= MIN_FINE_RAMP_ZOOM ? FINE_HILLSHADE_RAMP : COARSE_HILLSHADE_RAMP;
  return shadeField(field, ramp, (_meters, risePerPixelX, risePerPixelY, row) => {
    const east = risePerPixelX * rowScales[row]!;
    const south = risePerPixelY * rowScales[row]!;
    const brightness =
      (LIGHT.up - east * LIGHT.east - south * LIGHT.south) /
      Math.sqrt(1 + east * east + south * south);
    return (brightness / LIGHT.up) * LEVEL_GROUND_POSITION;
  });
}

export async function renderConifers(data: TileData, tile: TileAddress) {
  const field = await data.readField('conifers', tile, TILE_PIXELS, 1);
  if (tile.z < MIN_OUTLINE_ZOOM) return shadeField(field, COVER_RAMP, (percent) => percent / 100);
  return shadeField(field, OUTLINE_RAMP, (percent, changeX, changeY) => {
    const edgeDistancePixels =
      (percent - STAND_COVER_PERCENT) / Math.sqrt(changeX * changeX + changeY * changeY);
    return edgeDistancePixels / OUTLINE_RAMP_PIXELS + 0.35;
  });
}

/**
 * Colours each pixel from `ramp`. `getRampPosition` receives the field's value, its change per
 * pixel and its row, and returns a position from 0 to 1. Pixels without data stay transparent.
 */
function shadeField(
  { values, size }: Field,
  ramp: Uint32Array,
  getRampPosition: (value: number, changeX: number, changeY: number, row: number) => number,
): Uint8ClampedArray {
  const pixels = new Uint32Array(TILE_PIXELS ** 2);
  for (let row = 1; row <= TILE_PIXELS; row++) {
    for (let column = 1; column <= TILE_PIXELS; column++) {
      const index = row * size + column;
      const changeX = (values[index + 1]! - values[index - 1]!) / 2;
      const changeY = (values[index + size]! - values[index - size]!) / 2;
      const position = getRampPosition(values[index]!, changeX, changeY, row);
      if (Number.isNaN(position)) continue;
      const rampIndex = Math.round(Math.min(1, Math.max(0, position)) * (ramp.length - 1));
      pixels[(row - 1) * TILE_PIXELS + column - 1] = ramp[rampIndex]!;
    }
  }
  return new Uint8ClampedArray(pixels.buffer);
}

/** Returns RGBA pixels that blend evenly spaced `stops`. Few colours keep the PNG small. */
function createColorRamp(stepsPerStop: number, stops: ColorStop[]): Uint32Array {
  const stopChannels = stops.map(([color, opacity]) => [
    ...Buffer.from(color.slice(1), 'hex'),
    opacity * 255,
  ]);
  const channels: number[] = [];
  for (let step = 0; step <= (stops.length - 1) * stepsPerStop; step++) {
    const position = step / stepsPerStop;
    const start = stopChannels[Math.floor(position)]!;
    const end = stopChannels[Math.ceil(position)]!;
    channels.push(...start.map((value, index) => value + (end[index]! - value) * (position % 1)));
  }
  return new Uint32Array(Uint8ClampedArray.from(channels).buffer);
}
