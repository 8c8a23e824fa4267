export { useSpeciesSuggestions } from './model/use-species-suggestions';
export { EdibilityNotice } from './ui/EdibilityNotice';
export { LookalikeRow } from './ui/LookalikeRow';
export { SpeciesImage } from './ui/SpeciesImage';
