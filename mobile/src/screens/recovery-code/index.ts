export { RecoveryCodeScreen } from './RecoveryCodeScreen';
