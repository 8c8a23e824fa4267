import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** Hides `children` from TalkBack while an ad covers them, because Android ignores `aria-modal`. */
export function ContentUnderAds({ children }: { children: ReactNode }) {
  const isCovered = useFullScreenAdStore((state) => state.presentation !== null);
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.content}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
