export { FriendScreen } from './FriendScreen';
