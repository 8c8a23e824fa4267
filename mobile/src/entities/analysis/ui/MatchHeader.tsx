import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing, useColors } from '@pinecap/mobile/shared/theme';
import { Text, useIsLargeText } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { MatchedAnalysis } from '../model/analysis';

const RING = { cx: 33, cy: 33, r: 29.5, strokeWidth: 7, fill: 'none' };
const RING_CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The names of the most likely species, beside the confidence. */
export function MatchHeader({ analysis }: { analysis: MatchedAnalysis }) {
  const { t } = useTranslation('identify');
  return (
    <View style={styles.header}>
      <View style={styles.names}>
        <Text variant="caption" color="textSecondary">
          {t('result.mostLikely', { count: analysis.photoCount })}
        </Text>
        <Text role="heading" variant="heading">
          {analysis.speciesCommon}
        </Text>
        <Text variant="scientific" color="textSecondary" selectable>
          {analysis.speciesScientific}
        </Text>
      </View>
      <ConfidenceRing confidence={analysis.confidence} />
    </View>
  );
}

function ConfidenceRing({ confidence }: { confidence: number }) {
  const { t } = useTranslation('identify');
  const colors = useColors();
  const size = useIsLargeText() ? 92 : 66;
  return (
    <View
      accessible
      role="img"
      aria-label={t('confidence.label', { value: confidence })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 66 66" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.highlight}
          strokeDasharray={[(RING_CIRCUMFERENCE * confidence) / 100, RING_CIRCUMFERENCE]}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
        {t('confidence.percent', { value: confidence })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
