import type { Point } from '@pinecap/contracts/common';
import type { PlaceRecord } from '../../../places/index.ts';
import type { LabelKind, MapLabel } from '../../features/map-label.ts';
import { projectPoint } from '../../geometry/mercator.ts';
import { METERS_PER_FOOT } from '../../geometry/sphere.ts';
import type { OsmTags } from './osm-reader.ts';
import { isWaterArea } from './way-tags.ts';

const MAX_NAME_LENGTH = 100;
const MAX_ELEVATION_METERS = 9000;
const SETTLEMENT_KINDS = ['city', 'town', 'village', 'hamlet'] as const;
const FLOWING_WATER = new Set(['river', 'riverbank', 'stream', 'canal', 'ditch', 'drain']);

/** A higher `rank` wins a collision. Population or elevation decides within a rank. */
const LABEL_RULES: Record<LabelKind, { rank: number; minZoom: number }> = {
  city: { rank: 8, minZoom: 6 },
  town: { rank: 7, minZoom: 8 },
  village: { rank: 6, minZoom: 11 },
  mountain: { rank: 5, minZoom: 11 },
  hamlet: { rank: 4, minZoom: 13 },
  lake: { rank: 3, minZoom: 14 },
  pass: { rank: 2, minZoom: 13 },
  spring: { rank: 1, minZoom: 15 },
};
const PRIORITY_PER_RANK = 1e9;

/** The scripts that the label font has. */
const DRAWABLE_TEXT = /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]+$/u;

export interface NamedPlace {
  record: PlaceRecord;
  label?: MapLabel;
}

/** Returns the gazetteer record and the map label of a named place that foragers look for. */
export function createNamedPlace(tags: OsmTags, { lat, lon }: Point): NamedPlace | undefined {
  const kind = getPlaceKind(tags);
  if (!kind) return undefined;
  const name = normalizeName(tags.name);
  if (!name) return undefined;

  const alternateNames = [tags['name:en'], tags.int_name, tags.alt_name, tags.loc_name]
    .flatMap((names) => names?.split(';') ?? [])
    .map(normalizeName)
    .filter((alternateName) => alternateName !== '' && alternateName !== name);
  const population = parsePopulation(tags.population);
  const elevationMeters =
    kind === 'mountain' || kind === 'pass' ? parseElevation(tags.ele) : undefined;
  const record = { name, kind, lat, lon, alternateNames, population, elevationMeters };

  const labelText = [name, ...alternateNames].find((text) => DRAWABLE_TEXT.test(text));
  if (!labelText) return { record };
  const { rank, minZoom } = LABEL_RULES[kind];
  const label = {
    ...projectPoint(record),
    kind,
    name: labelText,
    elevationMeters: elevationMeters ?? null,
    priority: rank * PRIORITY_PER_RANK + (population ?? elevationMeters ?? 0),
    minZoom,
  };
  return { record, label };
}

function getPlaceKind(tags: OsmTags): LabelKind | undefined {
  if (tags.natural === 'peak' || tags.natural === 'volcano') return 'mountain';
  if (tags.natural === 'saddle' || tags.mountain_pass === 'yes') return 'pass';
  if (tags.natural === 'spring') return 'spring';
  if (isWaterArea(tags))
    return FLOWING_WATER.has(tags.water ?? tags.waterway ?? '') ? undefined : 'lake';
  return SETTLEMENT_KINDS.find((kind) => kind === tags.place);
}

function normalizeName(name = ''): string {
  const characters = [...name.replace(/[\p{Cc}\s]+/gu, ' ').trim()];
  return characters.slice(0, MAX_NAME_LENGTH).join('');
}

function parsePopulation(text = ''): number | undefined {
  const digits = text.replace(/[\s.,']/g, '');
  return /^\d{1,8}$/.test(digits) ? Number(digits) : undefined;
}

/** Reads the `ele` tag as mappers write it: `2740`, `2740,5 m`, `2,740` or `8990 ft`. */
export function parseElevation(text = ''): number | undefined {
  const withoutGrouping = text.trim().replace(/^(\d{1,2})[., ](\d{3})(?!\d)/, '$1$2');
  const match = /^(-?\d+(?:[.,]\d+)?)\s*(ft|feet|')?/.exec(withoutGrouping);
  if (!match) return undefined;
  const meters = Number(match[1]!.replace(',', '.')) * (match[2] ? METERS_PER_FOOT : 1);
  return Math.abs(meters) <= MAX_ELEVATION_METERS ? meters : undefined;
}
