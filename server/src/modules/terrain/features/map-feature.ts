import type { Position } from '../geometry/mercator.ts';

/** Tiles of a higher zoom are drawn from the unsimplified features stored at this one. */
export const MAX_FEATURE_TILE_ZOOM = 13;

/** `code` is stored with each feature, so it must not change. */
export const FEATURE_SPECS = {
  motorway: { code: 1, layer: 'roads', minZoom: 6 },
  primaryRoad: { code: 2, layer: 'roads', minZoom: 8 },
  secondaryRoad: { code: 3, layer: 'roads', minZoom: 10 },
  localRoad: { code: 4, layer: 'roads', minZoom: 12 },
  street: { code: 5, layer: 'roads', minZoom: 13 },
  serviceRoad: { code: 6, layer: 'roads', minZoom: 14 },
  tunnel: { code: 7, layer: 'roads', minZoom: 10 },
  track: { code: 8, layer: 'trails', minZoom: 11 },
  trail: { code: 9, layer: 'trails', minZoom: 11 },
  footway: { code: 10, layer: 'trails', minZoom: 14 },
  lake: { code: 11, layer: 'water', minZoom: 8 },
  river: { code: 12, layer: 'water', minZoom: 8 },
  stream: { code: 13, layer: 'water', minZoom: 11 },
  seasonalStream: { code: 14, layer: 'water', minZoom: 13 },
  spring: { code: 15, layer: 'water', minZoom: 13 },
} as const;

export type FeatureKind = keyof typeof FEATURE_SPECS;
export type FeatureLayer = (typeof FEATURE_SPECS)[FeatureKind]['layer'];

export interface MapFeature {
  kind: FeatureKind;
  /** One line, the rings of a lake, or the single position of a spring. */
  paths: Position[][];
}

const KIND_BY_CODE = new Map<number, FeatureKind>(
  Object.entries(FEATURE_SPECS).map(([kind, { code }]) => [code, kind as FeatureKind]),
);

/**
 * Writes 32-bit integers: the kind's code, the path count, and each path's position count and
 * coordinates in world units. Encoded features can be concatenated.
 */
export function encodeFeature({ kind, paths }: MapFeature): Buffer {
  const integerCount = paths.reduce((count, path) => count + 1 + 2 * path.length, 2);
  const data = Buffer.allocUnsafe(integerCount * 4);
  let offset = data.writeInt32LE(FEATURE_SPECS[kind].code);
  offset = data.writeInt32LE(paths.length, offset);
  for (const path of paths) {
    offset = data.writeInt32LE(path.length, offset);
    for (const { x, y } of path) {
      offset = data.writeInt32LE(x, offset);
      offset = data.writeInt32LE(y, offset);
    }
  }
  return data;
}

export function decodeFeatures(data: Buffer): MapFeature[] {
  const features: MapFeature[] = [];
  let integerIndex = 0;
  const readInteger = () => data.readInt32LE(4 * integerIndex++);
  while (4 * integerIndex < data.length) {
    const kind = KIND_BY_CODE.get(readInteger());
    const paths: Position[][] = [];
    for (let pathCount = readInteger(); pathCount > 0; pathCount--) {
      const path: Position[] = [];
      for (let positionCount = readInteger(); positionCount > 0; positionCount--)
        path.push({ x: readInteger(), y: readInteger() });
      paths.push(path);
    }
    if (kind) features.push({ kind, paths });
  }
  return features;
}
