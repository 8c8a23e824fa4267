export { useFriendSpots, useHasNewFriends } from './api/friend.queries';
export { FriendsRow } from './ui/FriendsRow';
