import { describe, expect, it } from 'vitest';
import type { Classifier } from './classifier.ts';
import { identifySpecimen } from './identify-specimen.ts';

/** An embedding has one axis per species, then one for vegetation. */
const SPECIES_AXES = [0, 1, 2].map((axis) => new Float32Array(4).fill(1, axis, axis + 1));
const CLASSIFIER: Classifier = {
  speciesNames: ['Agaricus campestris', 'Agaricus arvensis', 'Amanita virosa'],
  projection: { center: new Float32Array(4), components: SPECIES_AXES },
  speciesWeights: SPECIES_AXES.map((axis) => axis.subarray(0, 3)),
  speciesBiases: new Float32Array(3),
  tokenMeans: SPECIES_AXES,
  inverseTemperature: 20,
  confidenceModel: { weights: Float32Array.of(0.8, 0, 0.5), bias: -0.5 },
  mushroomModel: { weights: Float32Array.of(0, 0, 0, -10), bias: 5 },
};

const FIELD_MUSHROOM = [1, 0, 0, 0];
const EITHER_AGARICUS = [0.72, 0.68, 0, 0];
const POSSIBLE_AMANITA = [0.75, 0, 0.65, 0];
const FERN = [0.5, 0, 0, 0.8];
const BOOT = [0.1, 0.1, 0.1, 0];

function identifyPhotos(...photos: number[][]) {
  return identifySpecimen(
    CLASSIFIER,
    photos.map((photo) => Float32Array.from(photo)),
  );
}

describe('one photo', () => {
  it.each([
    ['vegetation', FERN],
    ['an object unlike any species', BOOT],
  ])('of %s has no identification', (_description, photo) => {
    expect(identifyPhotos(photo)).toBeNull();
  });

  it('that is unambiguous has no other plausible species', () => {
    expect(identifyPhotos(FIELD_MUSHROOM)?.plausibleSpecies).toEqual(['Agaricus campestris']);
  });

  it('that is uncertain makes an improbable species plausible', () => {
    expect(identifyPhotos(EITHER_AGARICUS)?.plausibleSpecies).toContain('Amanita virosa');
  });

  it('has alternatives below the match, also when calibration lowers the match', () => {
    const { match, alternatives } = identifyPhotos([0.701, 0.7, 0, 0])!;

    expect(alternatives[0]!.probability).toBeLessThan(match.probability);
  });
});

describe('several photos', () => {
  it('resolve what one photo left open', () => {
    expect(identifyPhotos(EITHER_AGARICUS)?.match.probability).toBeLessThan(0.7);
    expect(identifyPhotos(EITHER_AGARICUS, FIELD_MUSHROOM)?.match.probability).toBeGreaterThan(0.9);
  });

  it('add no confidence when they are copies', () => {
    expect(identifyPhotos(EITHER_AGARICUS, EITHER_AGARICUS)?.match).toEqual(
      identifyPhotos(EITHER_AGARICUS)?.match,
    );
  });

  it('keep a species that is plausible in only one of them', () => {
    const identification = identifyPhotos(FIELD_MUSHROOM, FIELD_MUSHROOM, POSSIBLE_AMANITA);

    expect(identification?.plausibleSpecies).toContain('Amanita virosa');
  });

  it('have no identification when the newest shows no mushroom', () => {
    expect(identifyPhotos(BOOT, FIELD_MUSHROOM)).toBeNull();
  });

  it('exclude an earlier one that shows no mushroom', () => {
    expect(identifyPhotos(FIELD_MUSHROOM, BOOT)?.photoCount).toBe(1);
  });
});
