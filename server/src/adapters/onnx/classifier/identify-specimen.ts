import { MAX_CANDIDATES } from '@pinecap/contracts/analyses';
import type { Candidate, Identification } from '../../../modules/analyses/identifier.ts';
import { computeDotProduct, type Vector } from '../vectors.ts';
import { type Classifier, predictProbability, projectEmbedding } from './classifier.ts';
import { rankSpecies } from './rank-species.ts';

/** Objects and blank frames stay below this cosine to every species. */
const MIN_TOKEN_SIMILARITY = 0.25;
const MIN_MUSHROOM_PROBABILITY = 0.5;
const MIN_PLAUSIBLE_PROBABILITY = 0.005;

/** Identifies one specimen from the `embeddings` of its photos, newest first. */
export function identifySpecimen(
  classifier: Classifier,
  embeddings: Vector[],
): Identification | null {
  const [newest, ...earlier] = embeddings;
  if (!newest || !containsMushroom(classifier, newest)) return null;
  const photos = [
    newest,
    ...earlier.filter((embedding) => containsMushroom(classifier, embedding)),
  ];
  const projectedPhotos = photos.map((photo) => projectEmbedding(classifier.projection, photo));

  const combined = classifyPhotos(classifier, projectedPhotos);
  const separate = projectedPhotos.map((photo) => classifyPhotos(classifier, [photo]));
  const plausibleSpecies = [combined, ...separate].flatMap((result) => result.plausibleSpecies);
  return { ...combined, plausibleSpecies: [...new Set(plausibleSpecies)] };
}

function containsMushroom({ tokenMeans, mushroomModel }: Classifier, embedding: Vector): boolean {
  const lastToken = embedding.subarray(-tokenMeans[0]!.length);
  return (
    predictProbability(mushroomModel, embedding) >= MIN_MUSHROOM_PROBABILITY &&
    tokenMeans.some((mean) => computeDotProduct(mean, lastToken) >= MIN_TOKEN_SIMILARITY)
  );
}

function classifyPhotos(classifier: Classifier, projectedPhotos: Vector[]): Identification {
  const ranking = rankSpecies(classifier, classifier.inverseTemperature, projectedPhotos);
  const [best, ...others] = ranking.candidates as [Candidate, ...Candidate[]];
  const confidence = predictProbability(classifier.confidenceModel, ranking.confidenceFeatures);
  // The first term keeps each alternative below the match. The second keeps the sum at most 1.
  const scale = Math.min(confidence / best.probability, (1 - confidence) / (1 - best.probability));
  const runnersUp = others.filter(({ probability }) => probability >= MIN_PLAUSIBLE_PROBABILITY);
  return {
    match: { scientific: best.scientific, probability: confidence },
    alternatives: others
      .slice(0, MAX_CANDIDATES - 1)
      .map(({ scientific, probability }) => ({ scientific, probability: probability * scale })),
    plausibleSpecies: [best, ...runnersUp].map(({ scientific }) => scientific),
    photoCount: projectedPhotos.length,
  };
}
