export type AccountRoutes = {
  Settings: undefined;
  ChangeName: undefined;
  RecoveryCode: undefined;
  Privacy: undefined;
  Terms: undefined;
  Credits: undefined;
};

/** The screens of a phone that has no valid token. */
export type SignInRoutes = {
  Start: undefined;
  RecoverAccount: undefined;
};
