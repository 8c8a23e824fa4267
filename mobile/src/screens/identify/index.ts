export { IdentifyScreen } from './IdentifyScreen';
