export { GoScreen } from './GoScreen';
