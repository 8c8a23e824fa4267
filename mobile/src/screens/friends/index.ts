export { FriendsScreen } from './FriendsScreen';
export { ScanFriendCodeScreen } from './ScanFriendCodeScreen';
