export type IdentifyRoutes = {
  Result: { analysisId: string };
  PoisoningHelp: undefined;
};
