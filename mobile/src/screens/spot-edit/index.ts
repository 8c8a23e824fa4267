export { SpotEditScreen } from './SpotEditScreen';
