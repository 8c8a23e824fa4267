import { BlockedAccountsScreen } from '@pinecap/mobile/screens/blocked-accounts';
import { FindScreen } from '@pinecap/mobile/screens/find';
import { FindsScreen, WallScreen } from '@pinecap/mobile/screens/finds';
import { FriendScreen } from '@pinecap/mobile/screens/friend';
import { FriendsScreen, ScanFriendCodeScreen } from '@pinecap/mobile/screens/friends';
import { EditFindScreen, PostFindScreen } from '@pinecap/mobile/screens/post-find';
import { SharedSpotScreen } from '@pinecap/mobile/screens/shared-spot';

export const friendsScreens = {
  BlockedAccounts: BlockedAccountsScreen,
  EditFind: EditFindScreen,
  Find: FindScreen,
  Finds: FindsScreen,
  Friend: FriendScreen,
  Friends: FriendsScreen,
  PostFind: PostFindScreen,
  ScanFriendCode: ScanFriendCodeScreen,
  SharedSpot: SharedSpotScreen,
  Wall: WallScreen,
};
