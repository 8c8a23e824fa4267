import { TILE_PIXELS } from '../geometry/mercator.ts';
import { encodeOverlay, encodeTerrarium, TERRARIUM_PIXELS } from '../rendering/png-encoding.ts';
import type { TileRequest } from './tile-request.ts';

let transparentTile: Promise<Buffer> | undefined;
let seaLevelTile: Promise<Buffer> | undefined;

/** Returns the tile of an area without data. */
export function getEmptyTile({ layer }: TileRequest): Promise<Buffer> {
  if (layer === 'elevation') {
    seaLevelTile ??= encodeTerrarium(new Float64Array(TERRARIUM_PIXELS ** 2));
    return seaLevelTile;
  }
  transparentTile ??= encodeOverlay(new Uint8ClampedArray(4 * TILE_PIXELS ** 2));
  return transparentTile;
}
