export { SpeciesScreen } from './SpeciesScreen';
