export const spotsScreens = {
  SpotEdit: () => null,
  SpotDetail: () => null,
  Go: () => null,
};
