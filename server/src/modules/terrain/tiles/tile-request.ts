import { type Dataset, TILE_LAYER_SPECS, type TileLayer } from '@pinecap/contracts/terrain';
import type { TileAddress } from '../geometry/mercator.ts';

export type TileUnits = 'metric' | 'imperial';

export interface TileRequest extends TileAddress {
  /** `elevation` is Terrarium-encoded data for a terrain mesh. */
  layer: TileLayer | 'elevation';
  units: TileUnits;
}

export function getLayerSpec({ layer }: TileRequest): { dataset: Dataset; minZoom: number } {
  return TILE_LAYER_SPECS[layer === 'elevation' ? 'hillshade' : layer];
}
