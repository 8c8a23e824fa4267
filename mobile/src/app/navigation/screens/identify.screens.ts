export const identifyScreens = {
  Result: () => null,
  PoisoningHelp: () => null,
};
