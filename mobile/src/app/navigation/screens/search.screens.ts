export const searchScreens = {
  Search: () => null,
};
