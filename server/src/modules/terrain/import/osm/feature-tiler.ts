import { clipPolygon } from 'lineclip';
import simplify from 'simplify-js';
import type { TileFragment } from '../../features/features.repository.ts';
import {
  encodeFeature,
  FEATURE_SPECS,
  type MapFeature,
  MAX_FEATURE_TILE_ZOOM,
} from '../../features/map-feature.ts';
import {
  type Extent,
  getExtent,
  getPixelSpan,
  getTileExtent,
  getTileSpan,
  mergeExtents,
  padExtent,
  type Position,
  type TileAddress,
} from '../../geometry/mercator.ts';

/** Wider than any stroke or symbol, so that a feature just outside a tile still reaches it. */
const TILE_MARGIN_PIXELS = 16;
const SIMPLIFY_TOLERANCE_PIXELS = 0.6;
const MAX_LINE_POSITIONS = 64;

/** Sorts features into the tiles of each zoom, simplified for that zoom. */
export class FeatureTiler {
  private readonly tiles = new Map<string, Omit<TileFragment, 'data'> & { parts: Buffer[] }>();
  pendingPartCount = 0;

  addFeature({ kind, paths }: MapFeature): void {
    const firstZoom = Math.min(FEATURE_SPECS[kind].minZoom, MAX_FEATURE_TILE_ZOOM);
    let zoomPaths = paths;
    for (let zoom = MAX_FEATURE_TILE_ZOOM; zoom >= firstZoom; zoom--) {
      if (zoom < MAX_FEATURE_TILE_ZOOM) zoomPaths = generalizePaths(zoomPaths, zoom);
      if (zoomPaths.length === 0) return;
      if (kind === 'lake') {
        this.addPolygon({ kind, paths: zoomPaths }, zoom, getTileRange(zoomPaths.flat(), zoom));
      } else {
        for (const path of zoomPaths.flatMap(splitLine))
          this.addLine({ kind, paths: [path] }, zoom);
      }
    }
  }

  /** Returns what was added since the last call. */
  takeFragments(): TileFragment[] {
    const tiles = [...this.tiles.values()];
    this.tiles.clear();
    this.pendingPartCount = 0;
    return tiles.map(({ parts, ...tile }) => ({ ...tile, data: Buffer.concat(parts) }));
  }

  /** Each tile gets the unclipped line, so its dashes continue across tile edges. */
  private addLine(feature: MapFeature, z: number): void {
    const data = encodeFeature(feature);
    const [minX, minY, maxX, maxY] = getTileRange(feature.paths[0]!, z);
    for (let y = minY; y <= maxY; y++) {
      for (let x = minX; x <= maxX; x++) this.addPart(feature, { z, x, y }, data);
    }
  }

  /** Clips to halves of `tileRange` recursively, so a large lake is not clipped whole per tile. */
  private addPolygon({ kind, paths }: MapFeature, z: number, tileRange: Extent): void {
    const [minX, minY, maxX, maxY] = tileRange;
    const extent = mergeExtents([
      getTileExtent({ z, x: minX, y: minY }, TILE_MARGIN_PIXELS),
      getTileExtent({ z, x: maxX, y: maxY }, TILE_MARGIN_PIXELS),
    ]);
    const rings = paths.map((ring) => clipRing(ring, extent)).filter((ring) => ring.length > 2);
    if (rings.length === 0) return;
    const feature = { kind, paths: rings };

    if (maxX - minX > maxY - minY) {
      const middleX = Math.floor((minX + maxX) / 2);
      this.addPolygon(feature, z, [minX, minY, middleX, maxY]);
      this.addPolygon(feature, z, [middleX + 1, minY, maxX, maxY]);
    } else if (maxY > minY) {
      const middleY = Math.floor((minY + maxY) / 2);
      this.addPolygon(feature, z, [minX, minY, maxX, middleY]);
      this.addPolygon(feature, z, [minX, middleY + 1, maxX, maxY]);
    } else {
      this.addPart(feature, { z, x: minX, y: minY }, encodeFeature(feature));
    }
  }

  private addPart({ kind }: MapFeature, { z, x, y }: TileAddress, data: Buffer): void {
    const { layer } = FEATURE_SPECS[kind];
    const key = `${layer}/${z}/${x}/${y}`;
    const tile = this.tiles.get(key) ?? { layer, z, x, y, parts: [] };
    tile.parts.push(data);
    this.tiles.set(key, tile);
    this.pendingPartCount++;
  }
}

/** Returns the first and last tile indexes that `positions` reach. */
function getTileRange(positions: Position[], zoom: number): Extent {
  const extent = padExtent(getExtent(positions), TILE_MARGIN_PIXELS * getPixelSpan(zoom));
  return extent.map((edge) => Math.floor(edge / getTileSpan(zoom))) as Extent;
}

/** Simplifies `paths`, and drops those within one pixel, which leaves no gap in a road. */
function generalizePaths(paths: Position[][], zoom: number): Position[][] {
  const pixelSpan = getPixelSpan(zoom);
  return paths
    .map((path) => simplify(path, SIMPLIFY_TOLERANCE_PIXELS * pixelSpan, true))
    .filter((path) => {
      const [minX, minY, maxX, maxY] = getExtent(path).map((edge) => Math.floor(edge / pixelSpan));
      return minX !== maxX || minY !== maxY;
    });
}

function splitLine(line: Position[]): Position[][] {
  if (line.length <= MAX_LINE_POSITIONS) return [line];
  const parts: Position[][] = [];
  for (let start = 0; start < line.length - 1; start += MAX_LINE_POSITIONS - 1)
    parts.push(line.slice(start, start + MAX_LINE_POSITIONS));
  return parts;
}

function clipRing(ring: Position[], extent: Extent): Position[] {
  const coordinates = ring.map(({ x, y }): [number, number] => [x, y]);
  return clipPolygon(coordinates, extent).map(([x, y]) => ({ x, y }));
}
