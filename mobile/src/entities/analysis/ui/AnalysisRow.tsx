import type { Analysis } from '@pinecap/contracts/analyses';
import { isDangerous } from '@pinecap/contracts/species';
import { formatDate, useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import {
  IconButton,
  ServerImage,
  Text,
  Touchable,
  useIsLargeText,
} from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';
import {
  getAnalysisTitle,
  hasMatch,
  isLowConfidence,
  type MatchedAnalysis,
} from '../model/analysis';

interface AnalysisRowProps {
  analysis: Analysis;
  onPress: () => void;
  onDelete: () => void;
}

export function AnalysisRow({ analysis, onPress, onDelete }: AnalysisRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('identify');
  const isLargeText = useIsLargeText();
  const title = getAnalysisTitle(analysis);
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={[styles.content, !isLargeText && styles.horizontal]}>
        <ServerImage path={`${analysis.photoUrl}?size=thumbnail`} style={styles.photo} />
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          {hasMatch(analysis) && <MatchSummary analysis={analysis} />}
          <Text variant="caption" color="textSecondary">
            {formatDate(analysis.createdAt)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={t('delete.rowAction', { name: title })}
        onPress={onDelete}
      />
    </View>
  );
}

function MatchSummary({ analysis }: { analysis: MatchedAnalysis }) {
  const { t } = useTranslation('identify');
  const isMatchDangerous = isDangerous(analysis.edibility);
  return (
    <>
      <Text variant="caption">
        {t(isLowConfidence(analysis) ? 'confidence.low' : 'confidence.label', {
          value: analysis.confidence,
        })}
      </Text>
      {(isMatchDangerous || analysis.lookalikes.some(({ dangerous }) => dangerous)) && (
        <Text variant="captionStrong" color="danger">
          {t(isMatchDangerous ? 'history.dangerousMatch' : 'result.dangerousLookalikes')}
        </Text>
      )}
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, gap: spacing.md, padding: 10, paddingRight: 0 },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  photo: { width: 76, height: 76, borderRadius: radii.small },
  texts: { flexShrink: 1 },
}));
