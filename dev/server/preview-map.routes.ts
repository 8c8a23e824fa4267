import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Api } from '@pinecap/server/http/api.ts';
import { merge, mesh } from 'topojson-client';

const { resolve } = createRequire(import.meta.url);

/** MapLibre uses `import.meta`, which Metro cannot bundle, so the preview loads it at run time. */
const LOADER_SOURCE = `import * as maplibre from './maplibre-gl.mjs'; window.maplibre = maplibre;`;

const WHOLE_WORLD = {
  type: 'Polygon',
  coordinates: [
    [
      [-180, -90],
      [180, -90],
      [180, 90],
      [-180, 90],
      [-180, -90],
    ],
  ],
};

/** Serves MapLibre and the Natural Earth base map to the browser preview. */
export function registerPreviewMapRoutes(api: Api): void {
  function serveFile(fileName: string, contentType: string, load: () => Promise<string | Buffer>) {
    let content: Promise<string | Buffer> | undefined;
    api.get(
      `/preview-map/${fileName}`,
      { config: { isPublic: true }, schema: { hide: true } },
      (_request, reply) => {
        reply.type(contentType).header('cache-control', 'public, max-age=86400');
        return (content ??= load());
      },
    );
  }

  function serveMapLibreFile(fileName: string, contentType: string) {
    serveFile(fileName, contentType, () => readFile(resolve(`maplibre-gl/dist/${fileName}`)));
  }

  serveFile('loader.mjs', 'text/javascript', async () => LOADER_SOURCE);
  serveFile('world.geojson', 'application/geo+json', buildWorldGeoJson);
  serveMapLibreFile('maplibre-gl.mjs', 'text/javascript');
  serveMapLibreFile('maplibre-gl-worker.mjs', 'text/javascript');
  serveMapLibreFile('maplibre-gl.css', 'text/css');
}

async function buildWorldGeoJson(): Promise<string> {
  const topology = JSON.parse(await readFile(resolve('world-atlas/countries-50m.json'), 'utf8'));
  const { countries } = topology.objects;
  const land = merge(topology, countries.geometries);
  land.coordinates = land.coordinates.map((polygon) => polygon.map(unwrapLongitudes));
  const borders = mesh(topology, countries, (left, right) => left !== right);
  const features = Object.entries({ sea: WHOLE_WORLD, land, borders }).map(([kind, geometry]) => ({
    type: 'Feature',
    properties: { kind },
    geometry,
  }));
  return JSON.stringify({ type: 'FeatureCollection', features }, (_key, value) =>
    typeof value === 'number' ? Number(value.toFixed(3)) : value,
  );
}

/** Continues a ring past ±180°. Otherwise its edge would be drawn across the whole world. */
function unwrapLongitudes(ring: number[][]): number[][] {
  let previousLon = ring[0]?.[0] ?? 0;
  return ring.map(([lon = 0, lat = 0]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}
