import type { Edibility } from '@pinecap/contracts/species';
import { describe, expect, it } from 'vitest';
import { buildAnalysisResult } from './analysis-result.ts';

const EDIBILITY_BY_NAME: Record<string, Edibility> = {
  'Agaricus campestris': 'edible',
  'Agaricus arvensis': 'edible',
  'Agaricus xanthodermus': 'toxic',
  'Entoloma sinuatum': 'toxic',
  'Amanita virosa': 'deadly',
};
const YELLOW_STAINER = {
  scientific: 'Agaricus xanthodermus',
  common: 'Agaricus xanthodermus',
  edibility: 'toxic' as const,
  dangerous: true,
  difference: 'It turns yellow when cut.',
};

function findSpecies(name: string) {
  const scientific = name.replace('Psalliota', 'Agaricus');
  const edibility = EDIBILITY_BY_NAME[scientific];
  const lookalikes = scientific === 'Agaricus campestris' ? [YELLOW_STAINER] : [];
  return (
    edibility && { scientific, common: scientific, edibility, edibilityNote: null, lookalikes }
  );
}

function buildResult(scientific: string, probability: number, runnersUp: string[] = []) {
  const identification = {
    match: { scientific, probability },
    alternatives: runnersUp.map((name) => ({ scientific: name, probability: 0.01 })),
    plausibleSpecies: [scientific, ...runnersUp],
    photoCount: 1,
  };
  return buildAnalysisResult(identification, { findSpecies });
}

describe('the edibility tag', () => {
  it('is edible at confidence 60 with only harmless runners-up', () => {
    expect(buildResult('Agaricus campestris', 0.6, ['Agaricus arvensis']).edibility).toBe('edible');
  });

  it('is withheld at confidence 59', () => {
    expect(buildResult('Agaricus campestris', 0.59)).toMatchObject({
      edibility: 'unknown',
      edibilityWithheldReason: 'low_confidence',
    });
  });

  it.each([
    ['toxic', 'Entoloma sinuatum'],
    ['deadly', 'Amanita virosa'],
    ['missing from the catalog', 'Amanita ignota'],
  ])('is withheld when a runner-up is %s', (_description, runnerUp) => {
    expect(buildResult('Agaricus campestris', 0.98, [runnerUp])).toMatchObject({
      edibility: 'unknown',
      edibilityWithheldReason: 'dangerous_runner_up',
    });
  });

  it.each([
    ['toxic', 'Entoloma sinuatum'],
    ['deadly', 'Amanita virosa'],
  ])('is %s at any confidence', (expected, scientific) => {
    expect(buildResult(scientific, 0.05).edibility).toBe(expected);
  });

  it('is unknown for a match that is missing from the catalog', () => {
    expect(buildResult('Amanita ignota', 0.98).edibility).toBe('unknown');
  });
});

describe('lookalikes', () => {
  it('list deadly species first, and runners-up first within a severity', () => {
    const result = buildResult('Agaricus campestris', 0.7, ['Entoloma sinuatum', 'Amanita virosa']);

    expect(result.lookalikes).toMatchObject([
      { scientific: 'Amanita virosa', dangerous: true, isRunnerUp: true },
      { scientific: 'Entoloma sinuatum', dangerous: true, isRunnerUp: true },
      { scientific: 'Agaricus xanthodermus', dangerous: true, isRunnerUp: false },
    ]);
  });

  it('list a catalogued runner-up once, with its difference', () => {
    const result = buildResult('Agaricus campestris', 0.7, ['Psalliota xanthodermus']);

    expect(result.lookalikes).toEqual([{ ...YELLOW_STAINER, isRunnerUp: true }]);
  });

  it('omit the match itself', () => {
    expect(buildResult('Amanita virosa', 0.7).lookalikes).toEqual([]);
  });
});

describe('candidates', () => {
  it('never have a confidence above 99', () => {
    expect(buildResult('Amanita virosa', 1)).toMatchObject({
      confidence: 99,
      candidates: [{ confidence: 99 }],
    });
  });

  it('list two names of one species once', () => {
    const result = buildResult('Psalliota campestris', 0.7, ['Agaricus campestris']);

    expect(result.candidates).toMatchObject([
      { scientific: 'Agaricus campestris', confidence: 70 },
    ]);
  });
});
