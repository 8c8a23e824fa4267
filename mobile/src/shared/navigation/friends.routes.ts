export type FriendsRoutes = {
  Finds: undefined;
  Friends: undefined;
  Friend: { friendId: string };
  /** A friend's spot or a spot on the wall. */
  SharedSpot: { spotId: string };
  BlockedAccounts: undefined;
  /** Result passes `analysis` to fill in the form. Only a camera photo gets the GPS position. */
  PostFind:
    | { analysis?: { photoId: string; photoUrl: string; species: string; isTakenHere?: boolean } }
    | undefined;
};
