export { AnalysisScreen } from './AnalysisScreen';
