import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Icon, type IconName, Text, TextButton } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';
import type { TerrainProblemKind } from '../api/terrain.queries';

const ICONS: Record<TerrainProblemKind, IconName> = {
  noData: 'image-filter-hdr',
  offline: 'cloud-off-outline',
  failed: 'alert-circle-outline',
};

interface TerrainProblemProps {
  problem: TerrainProblemKind;
  onRetry: () => void;
}

export function TerrainProblem({ problem, onRetry }: TerrainProblemProps) {
  const { t } = useTranslation(['layers', 'common']);
  return (
    <View style={styles.row}>
      <Icon name={ICONS[problem]} color="textSecondary" />
      <Text variant="bodySmall" color="textSecondary" style={styles.message}>
        {t(`terrain.${problem}`)}
      </Text>
      {problem === 'failed' && <TextButton label={t('common:actions.retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  message: { flexShrink: 1 },
});
