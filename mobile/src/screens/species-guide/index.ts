export { SpeciesGuideScreen } from './SpeciesGuideScreen';
