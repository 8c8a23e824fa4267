import { LAYER_COLORS } from '@pinecap/contracts/terrain';
import type { FeatureKind, MapFeature } from '../features/map-feature.ts';
import type { Position } from '../geometry/mercator.ts';
import type { TileRequest } from '../tiles/tile-request.ts';
import { drawLabels } from './draw-labels.ts';
import { drawTile, type TileContext, tracePath } from './tile-canvas.ts';
import type { TileData } from './tile-data.ts';

interface LineStyle {
  kind: FeatureKind;
  color: string;
  /** In pixels at zoom 14. */
  width: number;
  /** Dash and gap lengths in line widths. */
  dashes?: number[];
}

const TUNNEL_STYLE: LineStyle = { kind: 'tunnel', color: '#FFFFFF88', width: 3, dashes: [1, 1.6] };
/** Each list is in drawing order, from the bottom. */
const ROAD_STYLES: LineStyle[] = [
  { kind: 'serviceRoad', color: '#E4DFD9', width: 1.8 },
  { kind: 'street', color: LAYER_COLORS.road, width: 2.8 },
  { kind: 'localRoad', color: LAYER_COLORS.road, width: 3.4 },
  { kind: 'secondaryRoad', color: LAYER_COLORS.road, width: 5.2 },
  { kind: 'primaryRoad', color: LAYER_COLORS.mainRoad, width: 6 },
  { kind: 'motorway', color: LAYER_COLORS.mainRoad, width: 7.5 },
];
const TRAIL_STYLES: LineStyle[] = [
  { kind: 'footway', color: LAYER_COLORS.trail, width: 2, dashes: [1.5, 1.5] },
  { kind: 'track', color: LAYER_COLORS.track, width: 3.6, dashes: [5, 1.5] },
  { kind: 'trail', color: LAYER_COLORS.trail, width: 3.2, dashes: [2.4, 1.8] },
];
const WATERWAY_STYLES: LineStyle[] = [
  { kind: 'seasonalStream', color: LAYER_COLORS.water, width: 2.2, dashes: [5, 2] },
  { kind: 'stream', color: LAYER_COLORS.water, width: 3 },
  { kind: 'river', color: LAYER_COLORS.water, width: 5 },
];

const REFERENCE_ZOOM = 14;
const WIDTH_GROWTH_PER_ZOOM = 1.25;
const MIN_WIDTH_SCALE = 0.25;
const MAX_WIDTH_SCALE = 2.2;
const CASING_WIDTH = 2.8;
const LAKE_OPACITY = 0.85;
const SPRING_RADIUS = 7;

export async function renderRoads(data: TileData, tile: TileRequest) {
  const features = await data.readFeatures('roads', tile);
  const labels = await data.readLabels(tile);
  return drawTile((context) => {
    drawLines(context, features, [TUNNEL_STYLE], tile.z, 0.12);
    drawLines(context, features, ROAD_STYLES, tile.z, 0.75);
    drawLabels(context, labels, tile);
  });
}

export async function renderTrails(data: TileData, tile: TileRequest) {
  const features = await data.readFeatures('trails', tile);
  return drawTile((context) => drawLines(context, features, TRAIL_STYLES, tile.z, 0.55));
}

export async function renderWater(data: TileData, tile: TileRequest) {
  const features = await data.readFeatures('water', tile);
  const labels = await data.readLabels(tile);
  return drawTile((context) => {
    drawLines(context, features, WATERWAY_STYLES, tile.z, 0.35);
    for (const { kind, paths } of features) if (kind === 'lake') drawLake(context, paths, tile.z);
    for (const position of getPaths(features, 'spring').flat()) drawSpring(context, position);
    drawLabels(context, labels, tile);
  });
}

function getWidthScale(zoom: number): number {
  const scale = WIDTH_GROWTH_PER_ZOOM ** (zoom - REFERENCE_ZOOM);
  return Math.min(MAX_WIDTH_SCALE, Math.max(MIN_WIDTH_SCALE, scale));
}

function getPaths(features: MapFeature[], kind: FeatureKind): Position[][] {
  return features.filter((feature) => feature.kind === kind).flatMap(({ paths }) => paths);
}

/** Draws all dark casings first, so that lines merge at junctions and show on bright rock. */
function drawLines(
  context: TileContext,
  features: MapFeature[],
  styles: LineStyle[],
  zoom: number,
  casingOpacity: number,
): void {
  const scale = getWidthScale(zoom);
  context.save();
  context.globalAlpha = casingOpacity;
  context.strokeStyle = LAYER_COLORS.casing;
  context.lineCap = 'butt';
  for (const { kind, width } of styles) {
    context.lineWidth = width * scale + CASING_WIDTH * Math.sqrt(scale);
    strokePaths(context, getPaths(features, kind));
  }
  context.globalAlpha = 1;
  for (const { kind, color, width, dashes = [] } of styles) {
    context.strokeStyle = color;
    context.lineWidth = width * scale;
    context.lineCap = dashes.length > 0 ? 'butt' : 'round';
    context.setLineDash(dashes.map((length) => length * width * scale));
    strokePaths(context, getPaths(features, kind));
  }
  context.restore();
}

function strokePaths(context: TileContext, paths: Position[][]): void {
  for (const path of paths) {
    context.beginPath();
    tracePath(context, path);
    context.stroke();
  }
}

function drawLake(context: TileContext, rings: Position[][], zoom: number): void {
  context.beginPath();
  for (const ring of rings) {
    tracePath(context, ring);
    context.closePath();
  }
  context.globalAlpha = LAKE_OPACITY;
  context.fillStyle = LAYER_COLORS.lake;
  context.fill('evenodd');
  context.globalAlpha = 1;
  context.strokeStyle = LAYER_COLORS.water;
  context.lineWidth = 2 * getWidthScale(zoom);
  context.stroke();
}

function drawSpring(context: TileContext, { x, y }: Position): void {
  const discs = [
    { radius: SPRING_RADIUS + 4.5, color: LAYER_COLORS.casing },
    { radius: SPRING_RADIUS + 3, color: LAYER_COLORS.label },
    { radius: SPRING_RADIUS, color: LAYER_COLORS.lake },
  ];
  for (const { radius, color } of discs) {
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fillStyle = color;
    context.fill();
  }
}
