export const friendsScreens = {
  Finds: () => null,
  Friends: () => null,
  PostFind: () => null,
};
