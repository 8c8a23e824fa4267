export const friendsScreens = {
  BlockedAccounts: () => null,
  Finds: () => null,
  Friend: () => null,
  Friends: () => null,
  PostFind: () => null,
  SharedSpot: () => null,
};
