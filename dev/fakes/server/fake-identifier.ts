import { setTimeout as sleep } from 'node:timers/promises';
import {
  type Identification,
  type Identifier,
  IdentifierUnavailableError,
} from '@pinecap/server/modules/analyses/identifier.ts';
import sharp from 'sharp';

interface Scenario {
  /** The RGB value of the photo's top left pixel. */
  color: [number, number, number];
  /** By scientific name, best first. Empty means that the photo shows no mushroom. */
  probabilities: Record<string, number>;
  delayMs?: number;
  isUnavailable?: boolean;
}

const COLOR_TOLERANCE = 4;

const DEFAULT_SCENARIO: Scenario = {
  color: [112, 144, 80],
  probabilities: {
    'Agaricus campestris': 0.45,
    'Agaricus arvensis': 0.21,
    'Amanita virosa': 0.12,
    'Agaricus xanthodermus': 0.06,
    'Leucoagaricus leucothites': 0.03,
  },
};

/** Each key has a photo, test/fixtures/photos/<key>.jpg. */
const SCENARIOS: Record<string, Scenario> = {
  'low-confidence': DEFAULT_SCENARIO,
  underside: {
    color: [128, 160, 112],
    probabilities: { 'Agaricus campestris': 0.82, 'Agaricus arvensis': 0.09 },
  },
  edible: {
    color: [96, 80, 48],
    probabilities: { 'Lactarius deliciosus': 0.92, 'Lactarius deterrimus': 0.04 },
  },
  'dangerous-runner-up': {
    color: [144, 160, 80],
    probabilities: { 'Macrolepiota procera': 0.78, 'Amanita pantherina': 0.08 },
  },
  puffball: { color: [64, 96, 64], probabilities: { 'Lycoperdon perlatum': 0.96 } },
  'toxic-raw': { color: [80, 112, 48], probabilities: { 'Morchella esculenta': 0.9 } },
  toxic: { color: [48, 80, 48], probabilities: { 'Amanita muscaria': 0.97 } },
  deadly: {
    color: [80, 64, 48],
    probabilities: { 'Amanita phalloides': 0.88, 'Amanita citrina': 0.07 },
  },
  'no-mushroom': { color: [0, 0, 0], probabilities: {} },
  unavailable: { color: [128, 128, 144], probabilities: {}, isUnavailable: true },
  slow: { color: [112, 96, 64], probabilities: { 'Boletus edulis': 0.85 }, delayMs: 4000 },
};

/** Chooses its answer from the photo's colour, so tests that share a server need no shared state. */
export class FakeIdentifier implements Identifier {
  async identifyPhotos(photos: Buffer[]): Promise<Identification | null> {
    const { probabilities, delayMs = 0, isUnavailable } = await selectScenario(photos[0]!);
    await sleep(delayMs);
    if (isUnavailable) throw new IdentifierUnavailableError('scenario is unavailable');
    const [match, ...alternatives] = Object.entries(probabilities).map(
      ([scientific, probability]) => ({ scientific, probability }),
    );
    if (!match) return null;
    const plausibleSpecies = Object.keys(probabilities);
    return { match, alternatives, plausibleSpecies, photoCount: photos.length };
  }
}

async function selectScenario(photo: Buffer): Promise<Scenario> {
  const pixel = await sharp(photo)
    .extract({ left: 0, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  const hasColor = ({ color }: Scenario) =>
    color.every((value, channel) => Math.abs(value - pixel[channel]!) <= COLOR_TOLERANCE);
  return Object.values(SCENARIOS).find(hasColor) ?? DEFAULT_SCENARIO;
}
