export { useCaptions } from './model/use-captions';
export { FindList } from './ui/FindList';
export { LocationSection } from './ui/LocationSection';
export { SharedSpotRow } from './ui/SharedSpotRow';
