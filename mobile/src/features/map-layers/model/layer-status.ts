import type { Point } from '@pinecap/contracts/common';
import {
  containsPoint,
  type Coverage,
  TILE_LAYER_SPECS,
  type TileLayer,
} from '@pinecap/contracts/terrain';

/** The layers that have a switch, in the order of the sheet. The hillshade is always drawn. */
export const SWITCHABLE_LAYERS = ['conifers', 'roads', 'trails', 'water', 'contours'] as const;
export type SwitchableLayer = (typeof SWITCHABLE_LAYERS)[number];

interface LayerStatus {
  /** Why active layers draw nothing at the centre of the map. */
  notice: { kind: 'noData' | 'zoomIn'; layers: SwitchableLayer[] } | null;
  credits: string[];
}

export function getLayerStatus(
  coverage: Coverage,
  activeLayers: SwitchableLayer[],
  center: Point,
  zoom: number,
): LayerStatus {
  const centerAreas = coverage.areas.filter(({ boxes }) =>
    boxes.some((box) => containsPoint(box, center)),
  );
  const findAreas = (layer: TileLayer) =>
    centerAreas.filter(({ dataset }) => dataset === TILE_LAYER_SPECS[layer].dataset);

  const drawnAreas = [...activeLayers, 'hillshade' as const].flatMap(findAreas);
  const credits = [
    ...new Set(centerAreas.flatMap((area) => (drawnAreas.includes(area) && area.credit) || [])),
  ];

  const missingLayers = activeLayers.filter((layer) => findAreas(layer).length === 0);
  if (missingLayers.length > 0)
    return { notice: { kind: 'noData', layers: missingLayers }, credits };

  const hiddenLayers = activeLayers.filter((layer) => zoom < TILE_LAYER_SPECS[layer].minZoom);
  if (hiddenLayers.length > 0) return { notice: { kind: 'zoomIn', layers: hiddenLayers }, credits };
  return { notice: null, credits };
}
