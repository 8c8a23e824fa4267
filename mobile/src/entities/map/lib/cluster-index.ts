import type { Point } from '@pinecap/contracts/common';
import type { MapCamera } from '@pinecap/mobile/shared/platform';
import Supercluster from 'supercluster';
import { projectLatitude, unprojectLatitude, WORLD_SIZE, wrapLongitude } from './map-camera';

/** Each cluster is a native view, so the ones farthest from the centre are left out. */
const MAX_CLUSTER_COUNT = 150;
/** In screen points. */
const CLUSTER_RADIUS = 56;
const MAX_INDEX_ZOOM = 21;

export interface Cluster<Item> {
  point: Point;
  items: Item[];
}

/** Groups the items that overlap at one zoom level. Indexing only that level keeps an edit cheap. */
export class ClusterIndex<Item extends Point> {
  private readonly index: Supercluster<{ item: Item }, object>;
  private readonly zoom: number;

  constructor(items: Item[], zoom: number) {
    this.zoom = Math.max(0, Math.min(Math.floor(zoom), MAX_INDEX_ZOOM));
    this.index = new Supercluster({
      minZoom: this.zoom,
      maxZoom: this.zoom,
      radius: CLUSTER_RADIUS,
      extent: WORLD_SIZE,
    });
    this.index.load(
      items.map((item) => ({
        type: 'Feature',
        properties: { item },
        geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
      })),
    );
  }

  /** Returns the clusters that `camera` can show at any heading, the most central first. */
  getVisibleClusters({ center, zoom, pitch }: MapCamera, screenHeight: number): Cluster<Item>[] {
    const visibleRadius = screenHeight * (pitch > 0 ? 2 : 0.6);
    const radiusDegrees = (visibleRadius * 360) / (WORLD_SIZE * 2 ** zoom);
    const centerY = projectLatitude(center.lat);
    const getOffset = ({ point }: Cluster<Item>) =>
      Math.hypot(wrapLongitude(point.lon - center.lon), projectLatitude(point.lat) - centerY);
    return this.findClusters([
      center.lon - radiusDegrees,
      unprojectLatitude(centerY - radiusDegrees),
      center.lon + radiusDegrees,
      unprojectLatitude(centerY + radiusDegrees),
    ])
      .sort((left, right) => getOffset(left) - getOffset(right))
      .slice(0, MAX_CLUSTER_COUNT);
  }

  private findClusters(bounds: [number, number, number, number]): Cluster<Item>[] {
    return this.index.getClusters(bounds, this.zoom).map(({ geometry, properties }) => {
      const [lon = 0, lat = 0] = geometry.coordinates;
      const items =
        'item' in properties
          ? [properties.item]
          : this.index
              .getLeaves(properties.cluster_id, Infinity)
              .map((leaf) => leaf.properties.item);
      return { point: { lat, lon }, items };
    });
  }
}
