import { canAddPhoto, type MatchedAnalysis } from '@pinecap/mobile/entities/analysis';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { createUseStyles, radii, sizes, spacing } from '@pinecap/mobile/shared/theme';
import { Icon, Text, Touchable } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';

export function LowConfidenceBanner({ analysis }: { analysis: MatchedAnalysis }) {
  const styles = useStyles();
  const { t } = useTranslation('identify');
  const navigation = useAppNavigation();
  return (
    <View style={styles.banner}>
      <View role="alert" style={styles.row}>
        <Icon name="help-circle-outline" color="accent" />
        <Text variant="bodySmall" style={styles.text}>
          <Text variant="bodySmallStrong">{t('result.lowConfidence')}</Text>{' '}
          {t('result.lowConfidenceAdvice')}
        </Text>
      </View>
      {canAddPhoto(analysis) && (
        <Touchable
          onPress={() => navigation.navigate('AddPhoto', { previousAnalysisId: analysis.id })}
          style={[styles.row, styles.action]}
        >
          <Icon name="camera-plus-outline" color="accent" />
          <Text variant="bodySmallStrong" color="accent" style={styles.text}>
            {t('addPhoto.action')}
          </Text>
          <Icon name="chevron-right" color="accent" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  banner: { borderRadius: radii.row, backgroundColor: colors.warningSurface },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  action: { borderTopWidth: 1, borderTopColor: colors.background },
  text: { flex: 1 },
}));
