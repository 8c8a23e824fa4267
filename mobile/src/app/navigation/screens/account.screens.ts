export const accountScreens = {
  Settings: () => null,
};
