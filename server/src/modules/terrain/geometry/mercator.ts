import type { Point } from '@pinecap/contracts/common';
import type { Bounds } from '@pinecap/contracts/terrain';
import { RADIANS_PER_DEGREE } from './sphere.ts';

/** The width of the world in Web Mercator units. One unit is 4 cm at the equator. */
const WORLD_SIZE = 2 ** 30;
const MAX_LATITUDE = 85.0511;

/** A tile spans 256 points on screen, with two pixels for each. */
export const TILE_PIXELS = 512;

export interface Position {
  x: number;
  y: number;
}

/** An axis-aligned rectangle in world units or pixels. */
export type Extent = [minX: number, minY: number, maxX: number, maxY: number];

export interface TileAddress extends Position {
  z: number;
}

export function projectPoint({ lat, lon }: Point): Position {
  const latRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return {
    x: Math.round((lon / 360 + 0.5) * WORLD_SIZE),
    y: Math.round((0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * WORLD_SIZE),
  };
}

export function getLongitude(worldX: number): number {
  return (worldX / WORLD_SIZE - 0.5) * 360;
}

export function getLatitude(worldY: number): number {
  return Math.atan(Math.sinh((0.5 - worldY / WORLD_SIZE) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Returns the width of a tile at `zoom` in world units. */
export function getTileSpan(zoom: number): number {
  return WORLD_SIZE / 2 ** zoom;
}

export function getPixelSpan(zoom: number): number {
  return getTileSpan(zoom) / TILE_PIXELS;
}

export function getTileExtent({ z, x, y }: TileAddress, marginPixels: number): Extent {
  const span = getTileSpan(z);
  const extent: Extent = [x * span, y * span, (x + 1) * span, (y + 1) * span];
  return padExtent(extent, marginPixels * getPixelSpan(z));
}

export function getTileBounds(tile: TileAddress, marginPixels: number): Bounds {
  const [minX, minY, maxX, maxY] = getTileExtent(tile, marginPixels);
  return [getLongitude(minX), getLatitude(maxY), getLongitude(maxX), getLatitude(minY)];
}

/** Converts a position in world units to pixels from the top left corner of `tile`. */
export function convertToPixels(position: Position, tile: TileAddress): Position {
  const pixelSpan = getPixelSpan(tile.z);
  return {
    x: position.x / pixelSpan - tile.x * TILE_PIXELS,
    y: position.y / pixelSpan - tile.y * TILE_PIXELS,
  };
}

export function getExtent(positions: Position[]): Extent {
  const extent: Extent = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of positions) {
    extent[0] = Math.min(extent[0], x);
    extent[1] = Math.min(extent[1], y);
    extent[2] = Math.max(extent[2], x);
    extent[3] = Math.max(extent[3], y);
  }
  return extent;
}

export function padExtent([minX, minY, maxX, maxY]: Extent, padding: number): Extent {
  return [minX - padding, minY - padding, maxX + padding, maxY + padding];
}

export function hasOverlap(first: Extent, second: Extent): boolean {
  return (
    first[0] < second[2] && second[0] < first[2] && first[1] < second[3] && second[1] < first[3]
  );
}

export function intersectExtents(first: Extent, second: Extent): Extent | undefined {
  if (!hasOverlap(first, second)) return undefined;
  return [
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ];
}

export function mergeExtents(extents: Extent[]): Extent {
  return getExtent(
    extents.flatMap(([minX, minY, maxX, maxY]) => [
      { x: minX, y: minY },
      { x: maxX, y: maxY },
    ]),
  );
}
