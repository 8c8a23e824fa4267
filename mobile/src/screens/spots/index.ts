export { SpotsScreen } from './SpotsScreen';
