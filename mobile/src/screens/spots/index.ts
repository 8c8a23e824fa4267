export const SpotsScreen = () => null;
