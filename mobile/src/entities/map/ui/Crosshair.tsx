import { useColors } from '@pinecap/mobile/shared/theme';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CROSSHAIR_PATH = 'M20 8a12 12 0 1 0 0 24a12 12 0 1 0 0-24M20 8V3M20 32v5M8 20H3M32 20h5';

/** Marks the centre of its parent, and lets touches through. */
export function Crosshair() {
  const colors = useColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={40} height={40} fill="none" strokeLinecap="round">
        <Path d={CROSSHAIR_PATH} stroke={colors.scrim} strokeWidth={5} />
        <Path d={CROSSHAIR_PATH} stroke={colors.onMedia} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
