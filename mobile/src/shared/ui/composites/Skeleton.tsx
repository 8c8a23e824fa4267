import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { View } from 'react-native';

interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

export function Skeleton({ rowCount = 4, rowHeight = 60 }: SkeletonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '55%' }]} />
            <View style={[styles.line, { width: '80%' }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  list: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  disc: { width: 40, height: 40, borderRadius: radii.round, backgroundColor: colors.border },
  lines: { flex: 1, height: 40, justifyContent: 'space-evenly' },
  line: { height: 10, borderRadius: radii.round, backgroundColor: colors.border },
}));
