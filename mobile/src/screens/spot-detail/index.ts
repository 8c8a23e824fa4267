export { SpotDetailScreen } from './SpotDetailScreen';
