export const speciesScreens = {
  SpeciesGuide: () => null,
  Species: () => null,
  SpeciesComparison: () => null,
};
