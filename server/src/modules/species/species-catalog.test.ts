import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createSpeciesEntry } from '../../../../test/support/sample-species.ts';
import { loadSpeciesCatalog } from './species-catalog.ts';

const EDIBLE = createSpeciesEntry('Agaricus campestris', {
  edibility: 'edible',
  synonyms: ['Psalliota campestris'],
});
const TOXIC = createSpeciesEntry('Agaricus xanthodermus', { edibility: 'toxic' });
const DEADLY = createSpeciesEntry('Amanita virosa', { edibility: 'deadly' });

function loadCatalog(species: object[], pairs: { scientific: string }[][] = []) {
  const directory = mkdtempSync(join(tmpdir(), 'pinecap-species-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const lookalikePairs = pairs.map(([first, second]) => ({
    first: first?.scientific,
    second: second?.scientific,
    difference: 'They differ.',
  }));
  writeFileSync(join(directory, 'sample.json'), JSON.stringify({ species, lookalikePairs }));
  return loadSpeciesCatalog(directory);
}

test('finds a species by a synonym in any case and spacing', () => {
  const catalog = loadCatalog([EDIBLE]);

  expect(catalog.findSpecies(' psalliota  CAMPESTRIS')?.scientific).toBe('Agaricus campestris');
});

test("derives dangerous from the lookalike's own edibility", () => {
  const { findSpecies } = loadCatalog([EDIBLE, DEADLY], [[EDIBLE, DEADLY]]);

  expect(findSpecies(EDIBLE.scientific)?.lookalikes).toMatchObject([{ dangerous: true }]);
  expect(findSpecies(DEADLY.scientific)?.lookalikes).toMatchObject([{ dangerous: false }]);
});

test('lists a deadly lookalike before a toxic one', () => {
  const { findSpecies } = loadCatalog(
    [EDIBLE, TOXIC, DEADLY],
    [
      [EDIBLE, TOXIC],
      [EDIBLE, DEADLY],
    ],
  );

  expect(findSpecies(EDIBLE.scientific)?.lookalikes).toMatchObject([
    { edibility: 'deadly' },
    { edibility: 'toxic' },
  ]);
});

test('names the file and field of an invalid value', () => {
  expect(() => loadCatalog([{ ...EDIBLE, edibility: 'tasty' }])).toThrow(
    /sample\.json.*species\[0\]\.edibility/s,
  );
});

test('rejects a name that two species share', () => {
  expect(() => loadCatalog([EDIBLE, { ...DEADLY, synonyms: EDIBLE.synonyms }])).toThrow(
    'name "Psalliota campestris" is used by Agaricus campestris and Amanita virosa',
  );
});

test('rejects a pair with an unknown species', () => {
  expect(() => loadCatalog([EDIBLE], [[EDIBLE, DEADLY]])).toThrow('names an unknown species');
});

test('rejects a species paired with itself', () => {
  expect(() => loadCatalog([EDIBLE], [[EDIBLE, EDIBLE]])).toThrow('twice');
});

test('rejects a pair that is listed in both directions', () => {
  expect(() =>
    loadCatalog(
      [EDIBLE, DEADLY],
      [
        [EDIBLE, DEADLY],
        [DEADLY, EDIBLE],
      ],
    ),
  ).toThrow('duplicate lookalike pair');
});
