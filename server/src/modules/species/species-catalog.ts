import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  linkLookalikes,
  type LookalikePair,
  lookalikePairSchema,
  type Species,
  type SpeciesEntry,
  speciesEntrySchema,
} from '@pinecap/contracts/species';
import { z } from 'zod';

const CATALOG_DIRECTORY = fileURLToPath(new URL('../../../data/species/', import.meta.url));

const catalogFileSchema = z.strictObject({
  species: z.array(speciesEntrySchema),
  lookalikePairs: z.array(lookalikePairSchema),
});

export interface SpeciesCatalog {
  /** Sorted by scientific name. */
  species: Species[];
  lookalikePairs: LookalikePair[];
  /** Finds a species by scientific name or synonym, ignoring case and extra white space. */
  findSpecies: (name: string) => Species | undefined;
}

let bundledCatalog: SpeciesCatalog | undefined;

/** Returns the catalog in server/data/species, which the first call loads. */
export function getSpeciesCatalog(): SpeciesCatalog {
  bundledCatalog ??= loadSpeciesCatalog(CATALOG_DIRECTORY);
  return bundledCatalog;
}

/** Reads and validates every JSON file in `directory`. */
export function loadSpeciesCatalog(directory: string): SpeciesCatalog {
  const files = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => readCatalogFile(join(directory, fileName)));
  const entries = files
    .flatMap((file) => file.species)
    .sort((left, right) => (left.scientific < right.scientific ? -1 : 1));
  const lookalikePairs = files.flatMap((file) => file.lookalikePairs);
  validatePairs(lookalikePairs);
  const species = linkLookalikes(entries, lookalikePairs);
  const speciesByName = indexByName(species);
  return { species, lookalikePairs, findSpecies: (name) => speciesByName.get(normalizeName(name)) };
}

function readCatalogFile(path: string): z.infer<typeof catalogFileSchema> {
  try {
    return catalogFileSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`invalid species file ${path}: ${reason}`);
  }
}

function validatePairs(pairs: LookalikePair[]): void {
  const pairKeys = new Set<string>();
  for (const { first, second } of pairs) {
    if (first === second) throw new Error(`lookalike pair names "${first}" twice`);
    const pairKey = [first, second].sort().join();
    if (pairKeys.has(pairKey)) throw new Error(`duplicate lookalike pair "${first}", "${second}"`);
    pairKeys.add(pairKey);
  }
}

function indexByName<Entry extends SpeciesEntry>(entries: Entry[]): Map<string, Entry> {
  const entriesByName = new Map<string, Entry>();
  for (const entry of entries) {
    for (const name of [entry.scientific, ...entry.synonyms]) {
      const existing = entriesByName.get(normalizeName(name));
      if (existing) {
        throw new Error(`name "${name}" is used by ${existing.scientific} and ${entry.scientific}`);
      }
      entriesByName.set(normalizeName(name), entry);
    }
  }
  return entriesByName;
}

function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}
