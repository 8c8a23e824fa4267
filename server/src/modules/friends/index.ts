import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { registerBlocksRoutes } from './blocks.routes.ts';
import { BlocksService } from './blocks.service.ts';
import { FriendCodesService } from './friend-codes.service.ts';
import { registerFriendsRoutes } from './friends.routes.ts';
import { FriendsService } from './friends.service.ts';

export { areFriends } from './friends.repository.ts';

export function createFriendsModule(dependencies: CoreDependencies): ServerModule {
  const friendCodes = new FriendCodesService(dependencies);
  const friends = new FriendsService(dependencies, friendCodes);
  const blocks = new BlocksService(dependencies);
  return {
    registerRoutes(api) {
      registerFriendsRoutes(api, friends, friendCodes);
      registerBlocksRoutes(api, blocks);
    },
    exportAccountData: async (accountId) => ({
      ...(await friends.exportFriends(accountId)),
      blockedAccounts: await blocks.exportBlockedAccounts(accountId),
    }),
  };
}
