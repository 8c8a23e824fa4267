import type { Point } from '@pinecap/contracts/common';
import type { MapTileLayer } from '@pinecap/mobile/shared/platform';
import type { StyleSpecification } from 'maplibre-gl';

interface StyleContent {
  apiUrl: string;
  tileLayers: MapTileLayer[];
  line?: [Point, Point];
  hasTerrain: boolean;
}

export const LAND_COLOR = '#A5A27A';

/** Draws Natural Earth's land and borders where a phone shows satellite imagery. */
export function buildMapStyle({
  apiUrl,
  tileLayers,
  line,
  hasTerrain,
}: StyleContent): StyleSpecification {
  const style: StyleSpecification = {
    version: 8,
    sources: {
      world: { type: 'geojson', data: `${apiUrl}/preview-map/world.geojson`, maxzoom: 8 },
    },
    layers: [
      { id: 'placeholder', type: 'background', paint: { 'background-color': LAND_COLOR } },
      {
        id: 'sea',
        type: 'fill',
        source: 'world',
        filter: ['==', ['get', 'kind'], 'sea'],
        paint: { 'fill-color': '#24485C', 'fill-antialias': false },
      },
      {
        id: 'land',
        type: 'fill',
        source: 'world',
        filter: ['==', ['get', 'kind'], 'land'],
        paint: { 'fill-color': LAND_COLOR },
      },
      {
        id: 'borders',
        type: 'line',
        source: 'world',
        maxzoom: 10,
        filter: ['==', ['get', 'kind'], 'borders'],
        paint: { 'line-color': '#F5F3F0', 'line-opacity': 0.6 },
      },
    ],
  };
  for (const layer of tileLayers) addTileLayer(style, layer);
  if (line) addLine(style, line);
  if (hasTerrain) addTerrain(style, apiUrl);
  return style;
}

function addTerrain(style: StyleSpecification, apiUrl: string): void {
  style.sources.elevation = {
    type: 'raster-dem',
    encoding: 'terrarium',
    tiles: [`${apiUrl}/tiles/elevation/{z}/{x}/{y}.png`],
    tileSize: 256,
    minzoom: 4,
    maxzoom: 12,
  };
  style.terrain = { source: 'elevation' };
}

function addTileLayer(style: StyleSpecification, layer: MapTileLayer): void {
  const id = `tiles-${layer.id}`;
  style.sources[id] = {
    type: 'raster',
    tiles: [layer.urlTemplate],
    tileSize: 256,
    minzoom: layer.minZoom,
    maxzoom: layer.maxZoom,
  };
  style.layers.push({ id, type: 'raster', source: id, paint: { 'raster-fade-duration': 0 } });
}

function addLine(style: StyleSpecification, line: Point[]): void {
  style.sources.line = {
    type: 'geojson',
    data: { type: 'LineString', coordinates: line.map(({ lat, lon }) => [lon, lat]) },
  };
  style.layers.push({
    id: 'line',
    type: 'line',
    source: 'line',
    layout: { 'line-cap': 'round' },
    paint: { 'line-color': '#FFFFFF', 'line-width': 5, 'line-dasharray': [0, 2] },
  });
}
