export { RecoverAccountScreen } from './RecoverAccountScreen';
