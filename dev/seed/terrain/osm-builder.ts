import type { Point } from '@pinecap/contracts/common';
import type {
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from '@pinecap/server/modules/terrain/import/osm/osm-reader.ts';

/** Collects OSM elements and numbers them. */
export class OsmBuilder {
  readonly elements: (OsmNode | OsmWay | OsmRelation)[] = [];

  addNode(point: Point, tags?: OsmTags): number {
    const id = this.elements.length + 1;
    this.elements.push({ type: 'node', id, ...point, tags });
    return id;
  }

  addWay(refs: number[], tags?: OsmTags): number {
    const id = this.elements.length + 1;
    this.elements.push({ type: 'way', id, refs, tags });
    return id;
  }

  addMultipolygon(wayIds: number[], tags: OsmTags): void {
    this.elements.push({
      type: 'relation',
      id: this.elements.length + 1,
      members: wayIds.map((ref) => ({ type: 'way', ref, role: '' })),
      tags: { ...tags, type: 'multipolygon' },
    });
  }

  addLine(points: Point[], tags: OsmTags): void {
    const refs = points.map((point) => this.addNode(point));
    this.addWay(refs, tags);
  }

  addArea(points: Point[], tags: OsmTags): void {
    const refs = points.map((point) => this.addNode(point));
    this.addWay([...refs, ...refs.slice(0, 1)], tags);
  }
}
