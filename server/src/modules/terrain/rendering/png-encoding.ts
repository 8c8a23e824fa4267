import sharp from 'sharp';
import { TILE_PIXELS } from '../geometry/mercator.ts';

export const TERRARIUM_PIXELS = 256;
const TERRARIUM_OFFSET_METERS = 32_768;

/** Encodes the RGBA pixels of a tile, reduced to `colorCount` colours if that is given. */
export function encodeOverlay(pixels: Uint8ClampedArray, colorCount?: number): Promise<Buffer> {
  return sharp(pixels, { raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: 4 } })
    .png(colorCount ? { palette: true, colours: colorCount, effort: 1, dither: 0 } : {})
    .toBuffer();
}

/** Encodes metres as `red * 256 + green + blue / 256 - 32768`. No data becomes sea level. */
export function encodeTerrarium(elevations: Float64Array): Promise<Buffer> {
  const pixels = Buffer.alloc(3 * elevations.length);
  elevations.forEach((meters, index) => {
    pixels.writeUIntBE(
      Math.round(((meters || 0) + TERRARIUM_OFFSET_METERS) * 4) * 64,
      3 * index,
      3,
    );
  });
  return sharp(pixels, { raw: { width: TERRARIUM_PIXELS, height: TERRARIUM_PIXELS, channels: 3 } })
    .png({ adaptiveFiltering: true })
    .toBuffer();
}
