import { z } from 'zod';

export const edibilitySchema = z.enum(['edible', 'inedible', 'toxic', 'deadly', 'unknown']);
export type Edibility = z.infer<typeof edibilitySchema>;

export function isDangerous(edibility: Edibility): edibility is 'deadly' | 'toxic' {
  return edibility === 'deadly' || edibility === 'toxic';
}

const MAX_DIFFERENCE_LENGTH = 160;

const textSchema = z.string().trim().min(1);
const scientificNameSchema = z.string().regex(/^[A-Z][a-z]+( [a-z.-]+)+$/);
const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);

const drawingSchema = z.strictObject({
  form: z.enum([
    'convex',
    'umbonate',
    'depressed',
    'funnel',
    'conical',
    'bell',
    'slender',
    'ringed',
    'volvate',
    'bulbous',
    'grisette',
    'parasol',
    'inkcap',
    'cluster',
    'ringedCluster',
    'bolete',
    'toothed',
    'trumpet',
    'oyster',
    'bracket',
    'hoof',
    'rosette',
    'crust',
    'ball',
    'pestle',
    'earthstar',
    'stinkhorn',
    'cage',
    'tentacles',
    'morel',
    'brain',
    'saddle',
    'cup',
    'discs',
    'nest',
    'coral',
    'club',
    'pin',
    'jelly',
    'ear',
    'cushion',
    'icicles',
    'truffle',
  ]),
  pattern: z.enum(['plain', 'warts', 'scales', 'zones', 'streaks']),
  capColor: colorSchema,
  undersideColor: colorSchema,
  stemColor: colorSchema,
});
export type Drawing = z.infer<typeof drawingSchema>;

export const speciesEntrySchema = z.strictObject({
  scientific: scientificNameSchema,
  synonyms: z.array(scientificNameSchema),
  common: textSchema,
  otherCommonNames: z.array(textSchema),
  edibility: edibilitySchema,
  edibilityNote: textSchema.nullable().describe('Shown beside the tag, for example "Toxic raw."'),
  cap: textSchema,
  underside: textSchema.describe('Gills, pores, spines or other spore-bearing surface'),
  stem: textSchema,
  habitat: textSchema,
  season: textSchema,
  drawing: drawingSchema,
});
export type SpeciesEntry = z.infer<typeof speciesEntrySchema>;

export const lookalikePairSchema = z.strictObject({
  first: scientificNameSchema,
  second: scientificNameSchema,
  difference: textSchema.max(MAX_DIFFERENCE_LENGTH),
});
export type LookalikePair = z.infer<typeof lookalikePairSchema>;

const lookalikeSchema = z.object({
  scientific: z.string(),
  common: z.string(),
  edibility: edibilitySchema,
  dangerous: z.boolean(),
  difference: z.string().describe('One sentence on how to tell the two species apart'),
});
export type Lookalike = z.infer<typeof lookalikeSchema>;

export const speciesSchema = speciesEntrySchema.extend({ lookalikes: z.array(lookalikeSchema) });
export type Species = z.infer<typeof speciesSchema>;

const referencePhotoSchema = z.object({
  url: z.string().describe('A path on this server'),
  author: z.string(),
  license: z.string(),
  origin: z.string().nullable(),
});
export type ReferencePhoto = z.infer<typeof referencePhotoSchema>;

/** The whole catalog with each lookalike pair once, as the app stores it. */
export const catalogSnapshotSchema = z.object({
  species: z.array(speciesEntrySchema),
  lookalikePairs: z.array(lookalikePairSchema),
  photos: z.record(z.string(), referencePhotoSchema).describe('Keyed by scientific name'),
  version: z.string(),
});
export type CatalogSnapshot = z.infer<typeof catalogSnapshotSchema>;

/** Lists each pair under both of its species, the most severe lookalike first. */
export function linkLookalikes(entries: SpeciesEntry[], pairs: LookalikePair[]): Species[] {
  const speciesList: Species[] = entries.map((entry) => ({ ...entry, lookalikes: [] }));
  const speciesByName = new Map(speciesList.map((species) => [species.scientific, species]));
  for (const pair of pairs) {
    const first = speciesByName.get(pair.first);
    const second = speciesByName.get(pair.second);
    if (!first || !second) {
      throw new Error(`lookalike pair "${pair.first}", "${pair.second}" names an unknown species`);
    }
    first.lookalikes.push(createLookalike(second, pair.difference));
    second.lookalikes.push(createLookalike(first, pair.difference));
  }
  for (const species of speciesList) species.lookalikes.sort(compareSeverity);
  return speciesList;
}

function createLookalike({ scientific, common, edibility }: Species, difference: string) {
  return { scientific, common, edibility, dangerous: isDangerous(edibility), difference };
}

const DANGER_LEVELS = { deadly: 2, toxic: 1, inedible: 0, unknown: 0, edible: 0 };

/** A sort comparator that puts deadly species first and toxic ones second. */
export function compareSeverity(left: { edibility: Edibility }, right: { edibility: Edibility }) {
  return DANGER_LEVELS[right.edibility] - DANGER_LEVELS[left.edibility];
}
