export type IdentifyRoutes = {
  /** Opened by the `PhotoPicker` with the id `pickerId`, which receives the photo. */
  Camera: { pickerId: string; tip?: string };
  Analysis: { submissionId: string };
  Result: { analysisId: string };
  AddPhoto: { previousAnalysisId: string };
  History: undefined;
  PoisoningHelp: undefined;
};
