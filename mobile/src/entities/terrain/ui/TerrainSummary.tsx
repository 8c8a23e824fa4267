import type { Point } from '@pinecap/contracts/common';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { useIsLargeText } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';
import { useTerrain } from '../api/terrain.queries';
import { useReliefStats } from '../model/use-relief-stats';
import { TerrainProblem } from './TerrainProblem';
import { TerrainStats } from './TerrainStats';

/** Shows the elevation, slope and conifer cover at `point`. */
export function TerrainSummary({ point }: { point: Point }) {
  const styles = useStyles();
  const { t } = useTranslation('layers');
  const isLargeText = useIsLargeText();
  const { terrain, problem, retry } = useTerrain(point);
  const reliefStats = useReliefStats(terrain);

  const formatCover = (value: number | null) =>
    value === null ? t('terrain.noValue') : t('terrain.percent', { value });
  const coniferStat = {
    label: t('terrain.conifers'),
    value: terrain && formatCover(terrain.coniferCoverPercent),
  };

  return (
    <View style={styles.card}>
      {problem ? (
        <TerrainProblem problem={problem} onRetry={retry} />
      ) : (
        <TerrainStats stats={[...reliefStats, coniferStat]} isStacked={isLargeText} />
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: {
    minHeight: 60,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
}));
