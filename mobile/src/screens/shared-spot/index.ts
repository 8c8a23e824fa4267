export { SharedSpotScreen } from './SharedSpotScreen';
