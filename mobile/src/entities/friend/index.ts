export const FriendsRow = () => null;
export const useHasNewFriends = () => false;
