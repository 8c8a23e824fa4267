import { useEffect } from 'react';
import { useFullScreenAdStore } from '../model/full-screen-ad';
import { useAppOpenAd } from '../model/use-app-open-ad';
import { FullScreenAd } from './FullScreenAd';

/** Shows the video ad and the app-open ad above the navigator. */
export function FullScreenAdHost() {
  const presentation = useFullScreenAdStore((state) => state.presentation);
  useAppOpenAd();
  // The host unmounts when the account changes, and its ad must not outlive it.
  useEffect(() => () => presentation?.finish('closed_early'), [presentation]);
  return presentation && <FullScreenAd key={presentation.ad.id} {...presentation} />;
}
