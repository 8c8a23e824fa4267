import { illustrationColors, spacing, useColors } from '@pinecap/mobile/shared/theme';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';
import { Avatar } from '../primitives/Avatar';
import type { IconName } from '../primitives/Icon';
import { MilkCapShape } from './MilkCap';
import { PineShape } from './PineShape';

export function StateIllustration({ icon }: { icon: IconName }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={180} height={150} viewBox="0 0 180 150">
        <Circle cx={90} cy={74} r={72} fill={colors.surfaceAccent} />
        <Ellipse cx={90} cy={136} rx={78} ry={12} fill={colors.actionSecondary} />
        <PineShape x={44} y={46} scale={0.56} fill={illustrationColors.pineFar} />
        <PineShape x={144} y={80} scale={0.35} fill={illustrationColors.pineNear} />
        <MilkCapShape x={50} y={66} scale={0.44} />
      </Svg>
      <View style={styles.badge}>
        <Avatar icon={icon} size={44} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { marginBottom: spacing.sm },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.lg },
});
