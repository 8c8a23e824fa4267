import { TextScaleContext } from '@pinecap/mobile/shared/theme';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True when text is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale * useContext(TextScaleContext) >= LARGE_FONT_SCALE;
}
