import type { Point } from '@pinecap/contracts/common';
import type { ComponentType, ReactElement, Ref } from 'react';

export interface MapCamera {
  center: Point;
  /** At zoom 0 the world is 256 points wide. */
  zoom: number;
  /** Degrees clockwise from north. */
  heading: number;
  /** Degrees from looking straight down. */
  pitch: number;
}

/** A layer of 512-pixel tiles, each drawn 256 points wide. */
export interface MapTileLayer {
  id: string;
  /** An absolute URL with `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  minZoom: number;
  maxZoom: number;
}

export interface MapMarker {
  /** `content` is rasterized once per id, so a different appearance needs a different id. */
  id: string;
  point: Point;
  /** Read by screen readers, where the map supports it. */
  label: string;
  /** The part of `content` that lies on `point`. */
  anchor: 'center' | 'bottom';
  content: ReactElement;
  onPress?: () => void;
}

export interface MapHandle {
  /** Animates to `camera`. A call before the map is ready takes effect once it is. */
  moveCamera(camera: Partial<MapCamera>): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  /** Read by screen readers. */
  label: string;
  initialCamera: MapCamera;
  /** Drawn in order, the last on top. */
  tileLayers?: MapTileLayer[];
  markers?: MapMarker[];
  line?: [Point, Point];
  /** Requires the location permission. */
  showsUserPosition?: boolean;
  /** The covered edges. The camera's centre and the attribution lie in the remaining area. */
  padding?: { top: number; bottom: number };
  isInteractive?: boolean;
  /** Called repeatedly while the camera moves. */
  onCameraMove?: () => void;
  onCameraIdle?: (camera: MapCamera) => void;
  onPress?: () => void;
  onLongPress?: (point: Point) => void;
}

export interface MapService {
  /** A satellite map that fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Where a first launch opens without a position, in place of the overview of Europe. */
  defaultCamera?: MapCamera;
}
