export type SpeciesRoutes = {
  SpeciesGuide: undefined;
  Species: { scientific: string };
  SpeciesComparison: { scientific: string; lookalikeScientific: string };
};
