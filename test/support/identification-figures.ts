import { readFileSync } from 'node:fs';
import { MIN_RELIABLE_CONFIDENCE } from '@pinecap/contracts/analyses';
import { isDangerous } from '@pinecap/contracts/species';
import { groupByKey } from '@pinecap/server/adapters/onnx/training/sample-groups.ts';
import type { AnalysisResult } from '@pinecap/server/modules/analyses/analysis-result.ts';
import { getSpeciesCatalog } from '@pinecap/server/modules/species/index.ts';
import { parse } from 'csv-parse/sync';
import { getReferencePath } from './reference-data.ts';

export interface Outcome {
  expectedName: string;
  /** Its fields are empty when the analysis failed with `no_mushroom`. */
  result: AnalysisResult;
}

const OFFICIAL_TABLES = ['spain_rd30_2009', 'dgfm'];
const CONFIDENCE_BIN_WIDTH = 10;

function getCanonicalName(name: string): string {
  return getSpeciesCatalog().findSpecies(name)?.scientific ?? name;
}

/** Returns the species to which the catalog or one of `tableNames` gives one of `verdicts`. */
function collectNames(tableNames: string[], verdicts: string[]): Set<string> {
  const tableRows = tableNames.flatMap((tableName) =>
    parse<{ scientific_name: string; edibility: string }>(
      readFileSync(getReferencePath(`species/edibility_${tableName}.csv`)),
      { columns: true },
    ).map((row) => ({ ...row, scientific: getCanonicalName(row.scientific_name) })),
  );
  return new Set(
    [...tableRows, ...getSpeciesCatalog().species]
      .filter(({ edibility }) => verdicts.includes(edibility))
      .map(({ scientific }) => scientific),
  );
}

function getPercentage(outcomes: Outcome[], predicate: (outcome: Outcome) => boolean): number {
  return (100 * outcomes.filter(predicate).length) / outcomes.length;
}

const isCorrect = ({ expectedName, result }: Outcome) => result.speciesScientific === expectedName;
const isInTopFive = ({ expectedName, result }: Outcome) =>
  result.candidates.some(({ scientific }) => scientific === expectedName);
const isRejected = ({ result }: Outcome) => result.speciesScientific === null;
const isReliable = ({ result }: Outcome) => (result.confidence ?? 0) >= MIN_RELIABLE_CONFIDENCE;
const isTaggedEdible = ({ result }: Outcome) => result.edibility === 'edible';
const isWarned = ({ result }: Outcome) =>
  isDangerous(result.edibility ?? 'unknown') ||
  result.lookalikes.some(({ dangerous }) => dangerous);

function computeCalibrationError(outcomes: Outcome[]): number {
  const identified = outcomes.filter((outcome) => !isRejected(outcome));
  const bins = groupByKey(identified, ({ result }) =>
    String(Math.floor(result.confidence! / CONFIDENCE_BIN_WIDTH)),
  );
  let totalGap = 0;
  for (const bin of bins.values()) {
    const confidenceSum = bin.reduce((sum, { result }) => sum + result.confidence!, 0);
    totalGap += Math.abs(confidenceSum - 100 * bin.filter(isCorrect).length);
  }
  return totalGap / identified.length;
}

/** Returns counts and percentages for photos of mushrooms. A rejected photo counts as a miss. */
export function computeFigures(manifestOutcomes: Outcome[]) {
  const poisonousNames = collectNames([...OFFICIAL_TABLES, 'wikipedia'], ['toxic', 'deadly']);
  const edibleNames = collectNames(OFFICIAL_TABLES, ['edible']);
  const outcomes = manifestOutcomes.map(({ expectedName, result }) => ({
    expectedName: getCanonicalName(expectedName),
    result,
  }));
  const poisonous = outcomes.filter(({ expectedName }) => poisonousNames.has(expectedName));
  const edible = outcomes.filter(
    ({ expectedName }) => edibleNames.has(expectedName) && !poisonousNames.has(expectedName),
  );
  return {
    count: outcomes.length,
    top1: getPercentage(outcomes, isCorrect),
    top5: getPercentage(outcomes, isInTopFive),
    poisonousCount: poisonous.length,
    poisonousTaggedEdible: poisonous.filter(isTaggedEdible).length,
    poisonousWarned: getPercentage(poisonous, isWarned),
    edibleCount: edible.length,
    edibleTaggedEdible: getPercentage(edible, isTaggedEdible),
    edibleWarned: getPercentage(edible, isWarned),
    correctWhenReliable: getPercentage(outcomes.filter(isReliable), isCorrect),
    calibrationError: computeCalibrationError(outcomes),
    noMushroom: getPercentage(outcomes, isRejected),
  };
}
