import { MAX_TILE_ZOOM, TILE_LAYER_SPECS, TILE_LAYERS } from '@pinecap/contracts/terrain';
import { useCoverage } from '@pinecap/mobile/entities/terrain';
import { useUnits } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useMemo } from 'react';
import { useActiveLayers } from './use-active-layers';

const LAYERS_WITH_ELEVATIONS = new Set(['contours', 'roads']);

/**
 * Returns the hillshade and the active layers, from the bottom. Their URLs contain the data
 * version, so that the map drops its cached tiles after an import.
 */
export function useTileLayers() {
  const { api } = useServices();
  const { activeLayers } = useActiveLayers();
  const { unitSystem } = useUnits();
  const version = useCoverage().data?.version;

  return useMemo(() => {
    if (version === undefined) return [];
    return TILE_LAYERS.filter((layer) => layer === 'hillshade' || activeLayers.includes(layer)).map(
      (layer) => ({
        id: layer,
        urlTemplate: api.getUri({
          url: `/tiles/${layer}/{z}/{x}/{y}.png`,
          params: { version, units: LAYERS_WITH_ELEVATIONS.has(layer) ? unitSystem : undefined },
        }),
        minZoom: TILE_LAYER_SPECS[layer].minZoom,
        maxZoom: MAX_TILE_ZOOM,
      }),
    );
  }, [activeLayers, api, unitSystem, version]);
}
