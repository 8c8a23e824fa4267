import type { Point } from '@pinecap/contracts/common';
import type { MapCamera } from '@pinecap/mobile/shared/platform';
import type { CameraOptions, LngLat, Map as MapLibreMap } from 'maplibre-gl';

/** MapLibre's world is 512 points wide at zoom 0, and Google's is 256. */
const ZOOM_OFFSET = 1;

export function convertToPoint(lngLat: LngLat): Point {
  const { lat, lng } = lngLat.wrap();
  return { lat, lon: lng };
}

export function convertToCameraOptions(camera: Partial<MapCamera>): CameraOptions {
  return {
    ...(camera.center && { center: camera.center }),
    ...(camera.zoom !== undefined && { zoom: camera.zoom - ZOOM_OFFSET }),
    ...(camera.heading !== undefined && { bearing: camera.heading }),
    ...(camera.pitch !== undefined && { pitch: camera.pitch }),
  };
}

export function readCamera(map: MapLibreMap): MapCamera {
  return {
    center: convertToPoint(map.getCenter()),
    zoom: map.getZoom() + ZOOM_OFFSET,
    heading: (map.getBearing() + 360) % 360,
    pitch: map.getPitch(),
  };
}
