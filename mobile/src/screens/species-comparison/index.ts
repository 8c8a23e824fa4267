export { SpeciesComparisonScreen } from './SpeciesComparisonScreen';
