import type { Point } from '@pinecap/contracts/common';
import type { Bounds } from '@pinecap/contracts/terrain';
import type { FeatureKind } from '../../features/map-feature.ts';
import { getExtent, projectPoint } from '../../geometry/mercator.ts';
import { CoverageGrid } from '../coverage-grid.ts';
import { createFileError, type InputFile } from '../input-file.ts';
import { FeatureTiler } from './feature-tiler.ts';
import { isClosedRing, type Lake, type LakeAssembler } from './lake-assembler.ts';
import type { NodeStore } from './node-store.ts';
import type { OsmElement, OsmNode, OsmTags, OsmWay } from './osm-reader.ts';
import { createNamedPlace, type NamedPlace } from './place-tags.ts';
import { getLineKind, isWaterArea } from './way-tags.ts';

/** About 20 km of wilderness or lake without any feature still belongs to the region. */
const MAX_COVERAGE_GAP_CELLS = 8;

/** Turns the elements of an OSM file, in their order, into map features and named places. */
export class OsmExtractor {
  readonly tiler = new FeatureTiler();
  readonly places: NamedPlace[] = [];
  private readonly coverage = new CoverageGrid(MAX_COVERAGE_GAP_CELLS);
  private headerBounds: Bounds | undefined;

  constructor(
    private readonly file: InputFile,
    private readonly nodes: NodeStore,
    private readonly lakes: LakeAssembler,
  ) {}

  addElement(element: OsmElement): void {
    if (element.type === 'header') this.headerBounds = element.bounds;
    if (element.type === 'node') this.addNode(element);
    if (element.type === 'way') this.addWay(element);
  }

  /** An extract keeps the whole of each way that crosses its border, hence the clipping. */
  getCoverageBoxes(): Bounds[] {
    return this.coverage.getBoxes(this.headerBounds);
  }

  private addNode(node: OsmNode): void {
    if (!this.nodes.addNode(node.id, node))
      throw createFileError(this.file, `node ${node.id} is out of order; run "osmium sort" on it`);
    if (!node.tags) return;
    if (node.tags.natural === 'spring') this.addFeature('spring', [[node]]);
    this.addPlace(node.tags, node);
  }

  private addWay(way: OsmWay): void {
    for (const lake of this.lakes.addWay(way)) this.addLake(lake);
    const { tags, refs } = way;
    if (!tags) return;
    const lineKind = getLineKind(tags);
    if (lineKind) {
      for (const line of this.findLines(refs)) this.addFeature(lineKind, [line]);
    } else if (isWaterArea(tags) && isClosedRing(refs)) {
      this.addLake({ tags, rings: [refs] });
    } else if (tags.place) {
      this.addArea(tags, this.findLines(refs).flat());
    }
  }

  private addLake({ tags, rings }: Lake): void {
    const outlines = rings.map((ring) => this.findLines(ring).flat());
    this.addFeature(
      'lake',
      outlines.filter((outline) => outline.length > 2),
    );
    this.addArea(tags, outlines.flat());
  }

  private addArea(tags: OsmTags, outline: Point[]): void {
    if (outline.length === 0) return;
    const [west, south, east, north] = getExtent(
      outline.map(({ lat, lon }) => ({ x: lon, y: lat })),
    );
    this.addPlace(tags, { lat: (south + north) / 2, lon: (west + east) / 2 });
  }

  private addPlace(tags: OsmTags, point: Point): void {
    const place = createNamedPlace(tags, point);
    if (!place) return;
    this.places.push(place);
    this.coverage.addPoint(point);
  }

  private addFeature(kind: FeatureKind, paths: Point[][]): void {
    for (const path of paths) path.forEach((point) => this.coverage.addPoint(point));
    this.tiler.addFeature({ kind, paths: paths.map((path) => path.map(projectPoint)) });
  }

  /** Splits a way where the file lacks a node, because a straight line there would be invented. */
  private findLines(nodeIds: number[]): Point[][] {
    const lines: Point[][] = [[]];
    for (const nodeId of nodeIds) {
      const point = this.nodes.findNode(nodeId);
      if (point) lines.at(-1)!.push(point);
      else lines.push([]);
    }
    return lines.filter((line) => line.length > 1);
  }
}
