export interface FriendsTables {
  friendships: { accountId: string; friendId: string; isNew: boolean; createdAt: Date };
  friendRemovals: { removerId: string; removedId: string };
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
}
