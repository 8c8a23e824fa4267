export {
  cacheAnalysis,
  useAnalysis,
  useAnalysisHistory,
  useDeleteAnalysis,
  useRecentAnalyses,
} from './api/analysis.queries';
export { refreshQuota, useQuota } from './api/quota.queries';
export {
  canAddPhoto,
  getAnalysisTitle,
  hasMatch,
  isLowConfidence,
  type MatchedAnalysis,
} from './model/analysis';
export { type Submission, useSubmissions, useSubmissionStore } from './model/submissions';
export { AnalysisRow } from './ui/AnalysisRow';
export { AnalysisTile } from './ui/AnalysisTile';
export { MatchHeader } from './ui/MatchHeader';
