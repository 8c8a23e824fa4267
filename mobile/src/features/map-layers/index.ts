export { useTileLayers } from './model/use-tile-layers';
export { LayersButton } from './ui/LayersButton';
export { LayerStatus } from './ui/LayerStatus';
export { TerrainReadout } from './ui/TerrainReadout';
