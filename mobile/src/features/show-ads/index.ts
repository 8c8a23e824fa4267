export const AdBanner = () => null;
export const FullScreenAdHost = () => null;
