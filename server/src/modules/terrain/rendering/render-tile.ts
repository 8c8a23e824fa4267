import type { TileRequest } from '../tiles/tile-request.ts';
import { encodeOverlay, encodeTerrarium, TERRARIUM_PIXELS } from './png-encoding.ts';
import { renderContours } from './render-contours.ts';
import { renderRoads, renderTrails, renderWater } from './render-features.ts';
import { renderConifers, renderHillshade } from './render-shading.ts';
import type { TileData } from './tile-data.ts';

/** Contours fill a whole tile with two colours. A small palette more than halves their size. */
const CONTOUR_COLOR_COUNT = 16;

const OVERLAY_RENDERERS = {
  conifers: renderConifers,
  hillshade: renderHillshade,
  contours: renderContours,
  water: renderWater,
  trails: renderTrails,
  roads: renderRoads,
};

export async function renderTile(data: TileData, request: TileRequest): Promise<Buffer> {
  if (request.layer === 'elevation') {
    const { values } = await data.readField('elevation', request, TERRARIUM_PIXELS, 0);
    return encodeTerrarium(values);
  }
  const pixels = await OVERLAY_RENDERERS[request.layer](data, request);
  return encodeOverlay(pixels, request.layer === 'contours' ? CONTOUR_COLOR_COUNT : undefined);
}
