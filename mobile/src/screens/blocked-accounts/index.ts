export { BlockedAccountsScreen } from './BlockedAccountsScreen';
