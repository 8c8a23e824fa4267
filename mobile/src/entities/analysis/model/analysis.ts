import {
  type Analysis,
  MAX_SPECIMEN_PHOTOS,
  MIN_RELIABLE_CONFIDENCE,
} from '@pinecap/contracts/analyses';
import type { Edibility } from '@pinecap/contracts/species';
import { i18n } from '@pinecap/mobile/shared/i18n';

export interface MatchedAnalysis extends Analysis {
  speciesCommon: string;
  speciesScientific: string;
  confidence: number;
  edibility: Edibility;
}

export function hasMatch(analysis: Analysis): analysis is MatchedAnalysis {
  return analysis.status === 'done';
}

export function isLowConfidence({ confidence }: { confidence: number }): boolean {
  return confidence < MIN_RELIABLE_CONFIDENCE;
}

export function canAddPhoto(analysis: { confidence: number; photoCount: number }): boolean {
  return isLowConfidence(analysis) && analysis.photoCount < MAX_SPECIMEN_PHOTOS;
}

export function getAnalysisTitle(analysis: Analysis): string {
  if (hasMatch(analysis)) return analysis.speciesCommon;
  if (analysis.status === 'pending') return i18n.t('progress.analysing', { ns: 'identify' });
  return analysis.failureReason === 'no_mushroom'
    ? i18n.t('noMushroom.title', { ns: 'identify' })
    : i18n.t('history.failed', { ns: 'identify' });
}
