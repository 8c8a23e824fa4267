export type AlertsRoutes = {
  /** Without `spotId`, the screen shows the alert area. */
  Conditions: { spotId?: string } | undefined;
};
