import { readFileSync } from 'node:fs';
import type { Species } from '@pinecap/contracts/species';
import { parse } from 'csv-parse/sync';
import { getReferencePath } from '../../support/reference-data.ts';

const TABLE_FILE_NAMES = {
  decree: 'edibility_spain_rd30_2009.csv',
  dgfm: 'edibility_dgfm.csv',
  wikipedia: 'edibility_wikipedia.csv',
  wikidata: 'edibility_wikidata.csv',
};

export type Source = keyof typeof TABLE_FILE_NAMES;

interface Verdict {
  source: Source;
  /** A species or a genus. */
  name: string;
  edibility: string;
}

function readTable<Column extends string>(fileName: string): Record<Column, string>[] {
  return parse(readFileSync(getReferencePath(`species/${fileName}`)), { columns: true });
}

const acceptedNames = new Map(
  readTable<'synonym' | 'accepted_name' | 'is_ambiguous'>('synonyms_wikipedia.csv')
    .filter((row) => row.is_ambiguous === 'false')
    .map((row) => [row.synonym, row.accepted_name]),
);

function getAcceptedName(name: string): string {
  return acceptedNames.get(name) ?? name;
}

export const allVerdicts: Verdict[] = Object.entries(TABLE_FILE_NAMES).flatMap(
  ([source, fileName]) =>
    readTable<'scientific_name' | 'edibility'>(fileName).map((row) => ({
      source: source as Source,
      name: getAcceptedName(row.scientific_name),
      edibility: row.edibility,
    })),
);

/** Returns the rows that name `species` or any of its synonyms. */
export function findSpeciesVerdicts(species: Species): Verdict[] {
  const names = new Set([species.scientific, ...species.synonyms].map(getAcceptedName));
  return allVerdicts.filter(({ name }) => names.has(name));
}

/** Adds the genus rows of each table that has no row for the species itself. */
export function findVerdictsWithGenus(species: Species): Verdict[] {
  const verdicts = findSpeciesVerdicts(species);
  const sources = new Set(verdicts.map(({ source }) => source));
  const [genus] = species.scientific.split(' ');
  return [
    ...verdicts,
    ...allVerdicts.filter(({ name, source }) => name === genus && !sources.has(source)),
  ];
}
