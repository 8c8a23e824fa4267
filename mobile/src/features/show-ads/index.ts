export { usePlayVideoAd } from './model/use-play-video-ad';
export { AdBanner } from './ui/AdBanner';
export { ContentUnderAds, FullScreenAdHost } from './ui/FullScreenAdHost';
export { LaunchCounter } from './ui/LaunchCounter';
