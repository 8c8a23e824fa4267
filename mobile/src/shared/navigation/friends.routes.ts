export type FriendsRoutes = {
  Finds: undefined;
  Friends: undefined;
  /** Result passes `analysis` to fill in the form. */
  PostFind: { analysis?: { photoId: string; photoUrl: string; species: string } } | undefined;
};
