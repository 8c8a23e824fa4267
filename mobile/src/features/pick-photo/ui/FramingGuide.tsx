import { useColors } from '@pinecap/mobile/shared/theme';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Marks the centre square, which is the part of a photo that the identifier reads. */
export function FramingGuide() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d="M8 22 V14 Q8 8 14 8 H22 M78 8 H86 Q92 8 92 14 V22 M92 78 V86 Q92 92 86 92 H78 M22 92 H14 Q8 92 8 86 V78"
        fill="none"
        stroke={useColors().onMedia}
        strokeWidth={0.9}
        strokeLinecap="round"
      />
    </Svg>
  );
}
