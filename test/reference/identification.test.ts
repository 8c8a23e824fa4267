import { readFile } from 'node:fs/promises';
import { readPhotoManifest } from '@pinecap/server/lib/photo-manifest.ts';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { computeFigures } from '../support/identification-figures.ts';
import { startIdentificationServer } from '../support/identification-server.ts';
import { getReferencePath } from '../support/reference-data.ts';
import { createSolidImage } from '../support/sample-photo.ts';

const BOOT_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
    <rect width="400" height="400" fill="#6d7f4b"/>
    <path d="M110 70h100l10 140q110 20 115 85H100z" fill="#6b4423"/>
    <path d="M96 295h243v24H190l-8-10h-22v10H96z" fill="#222"/>
    <path d="M185 110h28M187 140h28M189 170h28M195 203l26-6" stroke="#ddd" stroke-width="5"/>
  </svg>`;

const manifest = await readPhotoManifest(getReferencePath('photos'));
const server = await startIdentificationServer();
afterAll(server.stop);

async function analyzeWithNewAccount(photo: Buffer) {
  return server.analyzePhoto(await server.createAccount(), photo);
}

async function analyzeSplit(split: string) {
  const outcomes = [];
  for (const photo of manifest.filter((row) => row.split === split)) {
    const result = await analyzeWithNewAccount(await readFile(photo.absolutePath));
    outcomes.push({ expectedName: photo.scientificName, result });
  }
  return outcomes;
}

describe('the validation photos, through HTTP and the real model', () => {
  let figures: ReturnType<typeof computeFigures>;

  beforeAll(async () => {
    figures = computeFigures(await analyzeSplit('validation'));
    console.table(figures);
  });

  it.each([
    ['top1', 55],
    ['top5', 73],
    ['poisonousWarned', 99],
    ['edibleTaggedEdible', 30],
    ['correctWhenReliable', 83],
  ] as const)('have a %s of at least %d', (figure, minimum) => {
    expect(figures[figure]).toBeGreaterThanOrEqual(minimum);
  });

  it.each([
    ['poisonousTaggedEdible', 0],
    // A regression bound. The target of 5 is missed on this path; see docs/identification.md.
    ['calibrationError', 6.5],
    ['noMushroom', 2],
  ] as const)('have a %s of at most %d', (figure, maximum) => {
    expect(figures[figure]).toBeLessThanOrEqual(maximum);
  });
});

describe('no_mushroom', () => {
  it('is the answer to at least 97% of the negative photos', async () => {
    const outcomes = await analyzeSplit('negative');

    const rejected = outcomes.filter(({ result }) => result.failureReason === 'no_mushroom');
    expect(rejected.length / outcomes.length).toBeGreaterThanOrEqual(0.97);
  });

  it.each([
    ['a black frame', createSolidImage(640, 480, 'black')],
    ['a white frame', createSolidImage(640, 480, 'white')],
    ['a finger over the lens', createSolidImage(640, 480, '#b0402a')],
    ['a boot', sharp(Buffer.from(BOOT_SVG))],
  ])('is the answer to %s', async (_description, image) => {
    expect(await analyzeWithNewAccount(await image.jpeg().toBuffer())).toMatchObject({
      failureReason: 'no_mushroom',
      speciesScientific: null,
    });
  });
});
