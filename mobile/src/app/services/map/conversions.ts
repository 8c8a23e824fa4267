import type { Point } from '@pinecap/contracts/common';
import type { MapCamera } from '@pinecap/mobile/shared/platform';
import type { Camera, LatLng } from 'react-native-maps';

export function convertToLatLng({ lat, lon }: Point): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lon: longitude };
}

export function convertToNativeCamera({ center, ...camera }: Partial<MapCamera>): Partial<Camera> {
  return center ? { ...camera, center: convertToLatLng(center) } : camera;
}

export function convertToMapCamera({ center, zoom = 0, heading, pitch }: Camera): MapCamera {
  return { center: convertToPoint(center), zoom, heading, pitch };
}
