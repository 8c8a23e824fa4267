export const AlertsSync = () => null;
export const AlertsSettings = () => null;
