import { LAYER_COLORS } from '@pinecap/contracts/terrain';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Text } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { SwitchableLayer } from '../model/layer-status';

const LINE = 'M0 8H20';

const SYMBOLS = {
  conifer: <Rect width={20} height={16} rx={4} fill={LAYER_COLORS.conifer} />,
  mainRoad: <Path d={LINE} stroke={LAYER_COLORS.mainRoad} strokeWidth={4} />,
  road: <Path d={LINE} stroke={LAYER_COLORS.road} strokeWidth={2.5} />,
  peak: <Path d="M10 3.5L15 12H5Z" fill={LAYER_COLORS.label} />,
  trail: <Path d="M2 8H20" stroke={LAYER_COLORS.trail} strokeWidth={2} strokeDasharray="4 2" />,
  track: <Path d={LINE} stroke={LAYER_COLORS.track} strokeWidth={2.5} strokeDasharray="9 2" />,
  stream: <Path d="M0 11C7 13 11 3 20 5" stroke={LAYER_COLORS.water} strokeWidth={2} />,
  spring: (
    <Circle
      cx={10}
      cy={8}
      r={4}
      fill={LAYER_COLORS.lake}
      stroke={LAYER_COLORS.label}
      strokeWidth={1.5}
    />
  ),
  contour: <Path d="M0 7Q10 0 20 7M0 13Q10 6 20 13" stroke={LAYER_COLORS.contour} />,
};

const SYMBOLS_BY_LAYER: Record<SwitchableLayer, (keyof typeof SYMBOLS)[]> = {
  conifers: ['conifer'],
  roads: ['mainRoad', 'road', 'peak'],
  trails: ['trail', 'track'],
  water: ['stream', 'spring'],
  contours: ['contour'],
};

export function LayerLegend({ layer }: { layer: SwitchableLayer }) {
  const { t } = useTranslation('layers');
  return (
    <View style={styles.legend}>
      {SYMBOLS_BY_LAYER[layer].map((symbol) => (
        <View key={symbol} style={styles.entry}>
          <View aria-hidden>
            <Svg width={20} height={16}>
              <Rect width={20} height={16} rx={4} fill={LAYER_COLORS.legendGround} />
              <G fill="none">{SYMBOLS[symbol]}</G>
            </Svg>
          </View>
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {t(`legend.${symbol}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, marginTop: 2 },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
