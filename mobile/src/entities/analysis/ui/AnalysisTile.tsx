import type { Analysis } from '@pinecap/contracts/analyses';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { radii, spacing } from '@pinecap/mobile/shared/theme';
import { ServerImage, Tag, Text, Touchable } from '@pinecap/mobile/shared/ui';
import { StyleSheet } from 'react-native';
import { getAnalysisTitle, hasMatch } from '../model/analysis';

export function AnalysisTile({ analysis, onPress }: { analysis: Analysis; onPress: () => void }) {
  const { t } = useTranslation('identify');
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <ServerImage path={`${analysis.photoUrl}?size=thumbnail`} style={styles.photo} />
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {getAnalysisTitle(analysis)}
      </Text>
      {hasMatch(analysis) && (
        <Tag
          label={t('confidence.percent', { value: analysis.confidence })}
          style={styles.confidence}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  photo: { width: '100%', aspectRatio: 1.4, borderRadius: radii.row },
  confidence: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
