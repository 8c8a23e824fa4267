import { z } from 'zod';
import { type Point, pointQuerySchema, timestampSchema } from './common.ts';

/** In drawing order, from the bottom. */
export const TILE_LAYERS = [
  'conifers',
  'hillshade',
  'contours',
  'trails',
  'water',
  'roads',
] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];

export const MAX_TILE_ZOOM = 22;

const datasetSchema = z.enum(['osm', 'elevation', 'conifers']);
export type Dataset = z.infer<typeof datasetSchema>;

/** The dataset that each layer is drawn from. Below `minZoom` its tiles are transparent. */
export const TILE_LAYER_SPECS: Record<TileLayer, { dataset: Dataset; minZoom: number }> = {
  conifers: { dataset: 'conifers', minZoom: 4 },
  hillshade: { dataset: 'elevation', minZoom: 4 },
  contours: { dataset: 'elevation', minZoom: 10 },
  water: { dataset: 'osm', minZoom: 8 },
  trails: { dataset: 'osm', minZoom: 11 },
  roads: { dataset: 'osm', minZoom: 6 },
};

/** The colours of the tiles and of their legend. */
export const LAYER_COLORS = {
  conifer: '#0F7F43',
  contour: '#F6EBC8',
  water: '#6FC3F2',
  lake: '#4AA3DC',
  trail: '#F9A94A',
  track: '#FFB9A0',
  mainRoad: '#FFE08A',
  road: '#FFFFFF',
  label: '#FFFFFF',
  casing: '#2B211D',
  legendGround: '#3C4A3A',
} as const;

const boundsSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .describe('West, south, east and north, in degrees');
export type Bounds = z.infer<typeof boundsSchema>;

export function containsPoint([west, south, east, north]: Bounds, { lat, lon }: Point): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export const coverageSchema = z.object({
  version: z.string().describe('Changes with each import. Pass it as `version` in tile URLs.'),
  areas: z.array(
    z.object({
      dataset: datasetSchema,
      credit: z.string().nullable(),
      boxes: z.array(boundsSchema),
    }),
  ),
});
export type Coverage = z.infer<typeof coverageSchema>;

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;

const timeQuerySchema = z.iso.datetime({ offset: true }).refine((time) => {
  const year = Number(time.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}, `year must be between ${MIN_YEAR} and ${MAX_YEAR}`);

const illuminationSchema = z.enum(['sun', 'shade', 'night']);
export type Illumination = z.infer<typeof illuminationSchema>;

export const terrainQuerySchema = pointQuerySchema.extend({ time: timeQuerySchema.optional() });

export const terrainSchema = z.object({
  elevationMeters: z.number(),
  slopeDegrees: z.number(),
  aspectDegrees: z
    .number()
    .nullable()
    .describe('Clockwise from north on the elevation grid, as in `gdaldem aspect`. Null if level.'),
  trueAspectDegrees: z
    .number()
    .nullable()
    .describe('The compass direction that the slope faces, corrected for non-square grid cells'),
  illumination: illuminationSchema,
  coniferCoverPercent: z.number().nullable().describe('Null where there is no conifer data'),
});
export type Terrain = z.infer<typeof terrainSchema>;

export const sunlightQuerySchema = pointQuerySchema.extend({
  start: timeQuerySchema.describe('The start of the 24 hours, usually local midnight'),
});

export const sunlightSchema = z.object({
  directSunMinutes: z.number(),
  daylightMinutes: z.number(),
  periods: z.array(
    z.object({ start: timestampSchema, end: timestampSchema, illumination: illuminationSchema }),
  ),
});
export type Sunlight = z.infer<typeof sunlightSchema>;

const tileIndexSchema = z
  .string()
  .regex(/^\d{1,7}$/, 'must be a non-negative integer of at most 7 digits')
  .transform(Number);

export const tileParamsSchema = z
  .object({
    layer: z.enum([...TILE_LAYERS, 'elevation']),
    z: tileIndexSchema.pipe(z.number().max(MAX_TILE_ZOOM)),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine((tile) => tile.x < 2 ** tile.z, { path: ['x'], error: 'must be below 2^z' })
  .refine((tile) => tile.y < 2 ** tile.z, { path: ['y'], error: 'must be below 2^z' });

export const tileQuerySchema = z.object({
  version: z.string().max(64).optional(),
  units: z.enum(['metric', 'imperial']).default('metric').describe('The unit of drawn elevations'),
});
