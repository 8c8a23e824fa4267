export { RecoverAccountForm } from './ui/RecoverAccountForm';
export { RecoveryCodeSetup } from './ui/RecoveryCodeSetup';
export { RecoverySuggestion } from './ui/RecoverySuggestion';
