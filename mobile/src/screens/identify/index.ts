export const IdentifyScreen = () => null;
