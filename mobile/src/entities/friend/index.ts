export {
  refreshFriends,
  removeCachedFriend,
  useFriends,
  useHasNewFriends,
  useMarkFriendsSeen,
} from './api/friend.queries';
export { useBlockedAccounts, refreshBlockedAccounts } from './api/block.queries';
export {
  refreshSharedSpots,
  removeCachedSpots,
  useFriendSpots,
  useFriendSpotsQuery,
  useSharedSpot,
  useWallSpots,
} from './api/shared-spot.queries';
export { FriendRow } from './ui/FriendRow';
export { FriendsRow } from './ui/FriendsRow';
