import {
  type Analysis,
  type AnalysisLookalike,
  MAX_CANDIDATES,
  MAX_CONFIDENCE,
  MIN_RELIABLE_CONFIDENCE,
} from '@pinecap/contracts/analyses';
import { compareSeverity, isDangerous, type Species } from '@pinecap/contracts/species';
import type { Identification } from './identifier.ts';

type SpeciesFacts = Pick<
  Species,
  'scientific' | 'common' | 'edibility' | 'edibilityNote' | 'lookalikes'
>;
type ResolvedSpecies = SpeciesFacts & { dangerous: boolean };

interface SpeciesLookup {
  findSpecies: (name: string) => SpeciesFacts | undefined;
}

export const EMPTY_RESULT = {
  speciesCommon: null,
  speciesScientific: null,
  confidence: null,
  edibility: null,
  edibilityWithheldReason: null,
  edibilityNote: null,
  lookalikes: [],
  candidates: [],
};

export type AnalysisResult = Pick<Analysis, keyof typeof EMPTY_RESULT>;

/** Applies the safety rules to what the model saw. This is the only source of an edibility tag. */
export function buildAnalysisResult(
  identification: Identification,
  catalog: SpeciesLookup,
): AnalysisResult {
  const match = resolveSpecies(identification.match.scientific, catalog);
  const confidence = convertToConfidence(identification.match.probability);
  const dangerousRunnersUp = identification.plausibleSpecies
    .map((name) => resolveSpecies(name, catalog))
    .filter((species) => species.dangerous && species.scientific !== match.scientific);
  const withheldReason = getWithheldReason(match, confidence, dangerousRunnersUp);
  return {
    speciesCommon: match.common,
    speciesScientific: match.scientific,
    confidence,
    edibility: withheldReason ? 'unknown' : match.edibility,
    edibilityWithheldReason: withheldReason,
    edibilityNote: match.edibilityNote,
    lookalikes: listLookalikes(match, dangerousRunnersUp),
    candidates: listCandidates(identification, catalog),
  };
}

/** A name that the catalog lacks counts as dangerous, so a gap never produces an edible tag. */
function resolveSpecies(name: string, catalog: SpeciesLookup): ResolvedSpecies {
  const species = catalog.findSpecies(name);
  if (species) return { ...species, dangerous: isDangerous(species.edibility) };
  return {
    scientific: name,
    common: name,
    edibility: 'unknown',
    edibilityNote: null,
    lookalikes: [],
    dangerous: true,
  };
}

function convertToConfidence(probability: number): number {
  return Math.min(Math.round(probability * 100), MAX_CONFIDENCE);
}

function getWithheldReason(
  match: ResolvedSpecies,
  confidence: number,
  dangerousRunnersUp: ResolvedSpecies[],
): Analysis['edibilityWithheldReason'] {
  if (match.edibility !== 'edible') return null;
  const isReliable = confidence >= MIN_RELIABLE_CONFIDENCE;
  if (!isReliable) return 'low_confidence';
  return dangerousRunnersUp.length > 0 ? 'dangerous_runner_up' : null;
}

/** The most severe first. Within one severity, the runners-up come before the catalog's pairs. */
function listLookalikes(
  match: ResolvedSpecies,
  dangerousRunnersUp: ResolvedSpecies[],
): AnalysisLookalike[] {
  const runnersUp = dangerousRunnersUp.map(({ scientific, common, edibility, dangerous }) => {
    const pair = match.lookalikes.find((lookalike) => lookalike.scientific === scientific);
    const difference = pair?.difference ?? null;
    return { scientific, common, edibility, dangerous, difference, isRunnerUp: true };
  });
  const catalogued = match.lookalikes.map((lookalike) => ({ ...lookalike, isRunnerUp: false }));
  return removeDuplicateSpecies([...runnersUp, ...catalogued]).sort(compareSeverity);
}

function listCandidates({ match, alternatives }: Identification, catalog: SpeciesLookup) {
  const candidates = [match, ...alternatives].map((candidate) => {
    const { scientific, common, dangerous } = resolveSpecies(candidate.scientific, catalog);
    return {
      scientific,
      common,
      dangerous,
      confidence: convertToConfidence(candidate.probability),
    };
  });
  return removeDuplicateSpecies(candidates).slice(0, MAX_CANDIDATES);
}

function removeDuplicateSpecies<Item extends { scientific: string }>(items: Item[]): Item[] {
  return items.filter(
    (item, index) => items.findIndex(({ scientific }) => scientific === item.scientific) === index,
  );
}
