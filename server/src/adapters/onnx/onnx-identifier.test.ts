import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSolidImage } from '../../../../test/support/sample-photo.ts';
import { TINY_CHECKPOINT, TINY_ENCODER_SPEC } from '../../../../test/support/tiny-encoder.ts';
import { createLogger } from '../../lib/logger.ts';
import { IdentifierUnavailableError } from '../../modules/analyses/identifier.ts';
import { getEncoderId } from './encoder/encoder-spec.ts';
import { OnnxIdentifier } from './onnx-identifier.ts';
import { trainClassifier } from './training/train-classifier.ts';

const PHOTOS_PER_GROUP = 10;
const PHOTO_GROUPS = [
  { split: 'train', name: 'Amanita muscaria', hue: 0 },
  { split: 'validation', name: 'Amanita muscaria', hue: 10 },
  { split: 'train', name: 'Lactarius indigo', hue: 220 },
  { split: 'validation', name: 'Lactarius indigo', hue: 230 },
  { split: 'negative', name: '', hue: 120 },
];

const directory = await mkdtemp(join(tmpdir(), 'pinecap-classifier-'));
const classifierDirectory = join(directory, 'classifier');
const logger = createLogger('silent');
const encoderSettings = {
  spec: TINY_ENCODER_SPEC,
  dataDirectory: directory,
  checkpointDirectory: directory,
  hubUrl: 'https://hub.invalid',
  threadCount: 1,
};

function createPhoto(hue: number): Promise<Buffer> {
  return createSolidImage(32, 32, `hsl(${hue}, 80%, 50%)`).png().toBuffer();
}

async function prepareIdentifier(overrides: { classifierDirectory?: string } = {}) {
  const options = { encoderSettings, classifierDirectory, logger, ...overrides };
  const identifier = new OnnxIdentifier(options);
  onTestFinished(() => identifier.close());
  await identifier.prepare();
  return identifier;
}

beforeAll(async () => {
  const rows = ['file,split,scientific_name,author,license', 'missing.png,negative,,Ben,CC0'];
  for (const { split, name, hue: firstHue } of PHOTO_GROUPS) {
    for (let hue = firstHue; hue < firstHue + PHOTOS_PER_GROUP; hue++) {
      await writeFile(join(directory, `${hue}.png`), await createPhoto(hue));
      rows.push(`${hue}.png,${split},${name},"Ruiz, Ana",CC BY`);
    }
  }
  await writeFile(join(directory, 'manifest.csv'), rows.join('\n'));
  await writeFile(join(directory, 'model.safetensors'), TINY_CHECKPOINT);
  await trainClassifier(directory, classifierDirectory, encoderSettings);
});
afterEach(() => vi.useRealTimers());
afterAll(() => rm(directory, { recursive: true }));

describe('trainClassifier', () => {
  it('credits the photographers of the photos that it could read', async () => {
    expect(await readFile(join(classifierDirectory, 'credits.csv'), 'utf8')).toBe(
      'author,license,origin\n"Ruiz, Ana","CC BY",""\n',
    );
  });

  it('caches one embedding per photo', async () => {
    const cacheDirectory = join(directory, 'embeddings', getEncoderId(TINY_ENCODER_SPEC));

    expect(await readdir(cacheDirectory)).toHaveLength(PHOTO_GROUPS.length * PHOTOS_PER_GROUP);
  });

  it.each([
    ['a.jpg,test,Boletus edulis', 'a.jpg: split must be train or validation or negative'],
    ['a.jpg,train,', 'a.jpg: scientific_name is required'],
    ['a.jpg,train,Boletus edulis', 'the train split must have at least 10 photos, received 1'],
  ])('refuses the manifest "%s"', async (row, expectedMessage) => {
    const photoDirectory = await mkdtemp(join(directory, 'invalid-'));
    await writeFile(join(photoDirectory, 'manifest.csv'), `file,split,scientific_name\n${row}`);

    await expect(trainClassifier(photoDirectory, photoDirectory, encoderSettings)).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('OnnxIdentifier', () => {
  it('identifies photos with the classifier that was trained', async () => {
    const identifier = await prepareIdentifier();

    const photos = [await createPhoto(224.5), await createPhoto(231.5)];

    expect(await identifier.identifyPhotos(photos)).toMatchObject({
      match: { scientific: 'Lactarius indigo' },
      photoCount: 2,
    });
  });

  it('is unavailable, and logs the remedy, when the model cannot be loaded', async () => {
    const logError = vi.spyOn(logger, 'error');

    const identifier = await prepareIdentifier({ classifierDirectory: join(directory, 'none') });

    await expect(identifier.identifyPhotos([])).rejects.toThrow(IdentifierUnavailableError);
    expect(logError).toHaveBeenCalledWith(expect.stringContaining('Run train-classifier'));
  });

  it('loads the model on a later attempt', async () => {
    const lateDirectory = join(directory, 'late');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const identifier = await prepareIdentifier({ classifierDirectory: lateDirectory });

    await cp(classifierDirectory, lateDirectory, { recursive: true });
    vi.runOnlyPendingTimers();

    const identification = await identifier.identifyPhotos([await createPhoto(5)]);
    expect(identification?.match.scientific).toBe('Amanita muscaria');
  });
});
