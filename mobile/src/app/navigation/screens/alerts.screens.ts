export const alertsScreens = {
  Conditions: () => null,
};
