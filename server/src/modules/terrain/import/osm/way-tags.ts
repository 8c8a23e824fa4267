import type { FeatureKind } from '../../features/map-feature.ts';
import type { OsmTags } from './osm-reader.ts';

const KIND_BY_HIGHWAY = createLookup({
  motorway: ['motorway', 'trunk'],
  primaryRoad: ['primary'],
  secondaryRoad: ['secondary', 'tertiary'],
  localRoad: ['unclassified', 'road', 'motorway_link', 'trunk_link', 'primary_link'],
  street: ['residential', 'living_street', 'secondary_link', 'tertiary_link'],
  serviceRoad: ['service', 'pedestrian'],
  track: ['track'],
  trail: ['path', 'bridleway'],
  footway: ['footway', 'steps', 'cycleway'],
});

const KIND_BY_WATERWAY = createLookup({
  river: ['river'],
  stream: ['stream', 'canal'],
  seasonalStream: ['ditch', 'drain'],
});

const MAJOR_ROADS = new Set<FeatureKind>(['motorway', 'primaryRoad', 'secondaryRoad']);
const URBAN_DETAILS = new Set(['sidewalk', 'crossing', 'traffic_island', 'parking_aisle']);

function createLookup(valuesByKind: Partial<Record<FeatureKind, string[]>>) {
  return new Map<string | undefined, FeatureKind>(
    Object.entries(valuesByKind).flatMap(([kind, values]) =>
      values.map((value) => [value, kind as FeatureKind] as const),
    ),
  );
}

/** Returns how a way is drawn as a line, or undefined when the map omits it. */
export function getLineKind(tags: OsmTags): FeatureKind | undefined {
  if (tags.area === 'yes' || URBAN_DETAILS.has(tags.footway ?? tags.service ?? ''))
    return undefined;

  const highwayKind = KIND_BY_HIGHWAY.get(tags.highway);
  if (highwayKind)
    return tags.tunnel === 'yes' && MAJOR_ROADS.has(highwayKind) ? 'tunnel' : highwayKind;

  // A culvert is short, and omitting it would cut a stream at every road.
  if (tags.tunnel === 'yes' || tags.tunnel === 'flooded') return undefined;
  const waterwayKind = KIND_BY_WATERWAY.get(tags.waterway);
  return waterwayKind === 'stream' && tags.intermittent === 'yes' ? 'seasonalStream' : waterwayKind;
}

export function isWaterArea(tags: OsmTags): boolean {
  return tags.natural === 'water' || tags.landuse === 'reservoir' || tags.waterway === 'riverbank';
}
