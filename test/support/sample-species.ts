import type { SpeciesEntry } from '@pinecap/contracts/species';

export function createSpeciesEntry(
  scientific: string,
  overrides: Partial<SpeciesEntry> = {},
): SpeciesEntry {
  return {
    scientific,
    synonyms: [],
    common: scientific,
    otherCommonNames: [],
    edibility: 'unknown',
    edibilityNote: null,
    cap: 'White.',
    underside: 'Free gills.',
    stem: 'With a ring.',
    habitat: 'Grassland.',
    season: 'Autumn.',
    drawing: {
      form: 'ringed',
      pattern: 'plain',
      capColor: '#FBF8F0',
      undersideColor: '#E9A9A4',
      stemColor: '#FBF8F0',
    },
    ...overrides,
  };
}
