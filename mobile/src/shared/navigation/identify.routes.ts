export type IdentifyRoutes = {
  /** Opened by the `PhotoPicker` with the id `pickerId`, which receives the photo. */
  Camera: { pickerId: string; tip?: string };
  Result: { analysisId: string };
  PoisoningHelp: undefined;
};
