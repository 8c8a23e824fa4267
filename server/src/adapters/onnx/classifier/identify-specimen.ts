import { MAX_CANDIDATES, MIN_RELIABLE_CONFIDENCE } from '@pinecap/contracts/analyses';
import type { Candidate, Identification } from '../../../modules/analyses/identifier.ts';
import { computeDotProduct, type Vector } from '../vectors.ts';
import { type Classifier, predictProbability, projectEmbedding } from './classifier.ts';
import { rankSpecies } from './rank-species.ts';

/** Objects and blank frames stay below this cosine to every species. */
const MIN_TOKEN_SIMILARITY = 0.25;
const MIN_MUSHROOM_PROBABILITY = 0.45;
const MIN_PLAUSIBLE_PROBABILITY = 0.005;
const MAX_RUNNERS_UP = 20;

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
  const match = { scientific: best.scientific, probability: confidence };
  // This scale gives the other species all of the chance that the match is wrong.
  const remainderScale = (1 - confidence) / (1 - best.probability);
  const runnersUp = selectPlausible(scaleCandidates(others, remainderScale), confidence);
  // Part of that chance belongs to unknown species, and no alternative may show above the match.
  const displayScale = Math.min(remainderScale, confidence / best.probability);
  return {
    match,
    alternatives: scaleCandidates(others, displayScale).slice(0, MAX_CANDIDATES - 1),
    plausibleSpecies: [match, ...runnersUp].map(({ scientific }) => scientific),
    photoCount: projectedPhotos.length,
  };
}

function scaleCandidates(candidates: Candidate[], factor: number): Candidate[] {
  return candidates.map(({ scientific, probability }) => ({
    scientific,
    probability: probability * factor,
  }));
}

/** When the match is uncertain, a small probability is no evidence against a nearby species. */
function selectPlausible(candidates: Candidate[], confidence: number): Candidate[] {
  const nearest = candidates.slice(0, MAX_RUNNERS_UP);
  if (100 * confidence < MIN_RELIABLE_CONFIDENCE) return nearest;
  return nearest.filter(({ probability }) => probability >= MIN_PLAUSIBLE_PROBABILITY);
}
