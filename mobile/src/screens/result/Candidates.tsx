import type { MatchedAnalysis } from '@pinecap/mobile/entities/analysis';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { Card, SectionHeader, Text, Touchable } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';

/** The likely species after the match. */
export function Candidates({ analysis }: { analysis: MatchedAnalysis }) {
  const styles = useStyles();
  const { t } = useTranslation('identify');
  const navigation = useAppNavigation();
  const candidates = analysis.candidates.slice(1);
  if (candidates.length === 0) return null;
  return (
    <>
      <SectionHeader isProminent title={t('result.candidates')} />
      <Card style={styles.card}>
        {candidates.map(({ scientific, common, confidence, dangerous }) => (
          <Touchable
            key={scientific}
            onPress={() => navigation.navigate('Species', { scientific })}
          >
            <View style={styles.line}>
              <Text variant="label" style={styles.name}>
                {common}
              </Text>
              <Text variant="bodySmallStrong">
                {confidence < 1
                  ? t('confidence.belowOne')
                  : t('confidence.percent', { value: confidence })}
              </Text>
            </View>
            <View style={[styles.line, styles.wrapping]}>
              <Text variant="scientific" color="textSecondary">
                {scientific}
              </Text>
              {dangerous && (
                <Text variant="captionStrong" color="danger">
                  {t('result.dangerousCandidate')}
                </Text>
              )}
            </View>
            <View style={styles.track}>
              <View
                style={[styles.bar, dangerous && styles.dangerBar, { width: `${confidence}%` }]}
              />
            </View>
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { gap: 14 },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  name: { flex: 1 },
  track: {
    marginTop: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  bar: { height: 5, backgroundColor: colors.highlight },
  dangerBar: { backgroundColor: colors.danger },
}));
