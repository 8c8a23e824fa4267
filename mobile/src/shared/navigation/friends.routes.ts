import type { Find } from '@pinecap/contracts/finds';

export type FriendsRoutes = {
  Friends: undefined;
  Friend: { friendId: string };
  ScanFriendCode: undefined;
  BlockedAccounts: undefined;
  Finds: undefined;
  Find: { findId: string };
  /** Result passes `analysis` to fill in the form. Only a camera photo gets the GPS position. */
  PostFind:
    | { analysis?: { photoId: string; photoUrl: string; species: string; isTakenHere?: boolean } }
    | undefined;
  EditFind: { find: Find };
  Wall: undefined;
  /** A friend's spot or a spot on the wall. */
  SharedSpot: { spotId: string };
};
