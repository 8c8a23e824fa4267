export { DeleteAnalysisSheet } from './ui/DeleteAnalysisSheet';
