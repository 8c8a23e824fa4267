import type { Point } from '@pinecap/contracts/common';
import {
  describeStat,
  TerrainProblem,
  TerrainStats,
  useReliefStats,
  useTerrain,
} from '@pinecap/mobile/entities/terrain';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, shadows, spacing } from '@pinecap/mobile/shared/theme';
import { Touchable } from '@pinecap/mobile/shared/ui';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useActiveLayers } from '../model/use-active-layers';
import { ILLUMINATION_ICONS } from './illumination-icons';
import { SunlightSheet } from './SunlightSheet';

interface TerrainReadoutProps {
  /** Where the crosshair last came to rest. */
  point: Point;
  /** While true, `point` is out of date and no value is shown. */
  isMoving: boolean;
}

/** Shows elevation, slope and illumination at the crosshair while the contour layer is on. */
export function TerrainReadout(props: TerrainReadoutProps) {
  const { activeLayers } = useActiveLayers();
  return activeLayers.includes('contours') ? <ReadoutCard {...props} /> : null;
}

function ReadoutCard({ point, isMoving }: TerrainReadoutProps) {
  const styles = useStyles();
  const { t } = useTranslation('layers');
  const [sheetPoint, setSheetPoint] = useState<Point | null>(null);
  const { terrain, currentIllumination, problem, retry } = useTerrain(isMoving ? null : point, {
    isLive: useIsFocused(),
  });
  const reliefStats = useReliefStats(terrain);
  const illuminationStat = {
    label: t('terrain.rightNow'),
    value: currentIllumination && t(`illumination.${currentIllumination}`),
    icon: currentIllumination && ILLUMINATION_ICONS[currentIllumination],
  };
  const stats = [...reliefStats, illuminationStat];

  return (
    <>
      {problem ? (
        <View style={styles.card}>
          <TerrainProblem problem={problem} onRetry={retry} />
        </View>
      ) : (
        <Touchable
          aria-label={stats.map(describeStat).join('. ')}
          accessibilityHint={t('sunlight.open')}
          onPress={() => setSheetPoint(isMoving ? null : point)}
          style={styles.card}
        >
          <TerrainStats stats={stats} />
        </Touchable>
      )}
      {sheetPoint && <SunlightSheet point={sheetPoint} onClose={() => setSheetPoint(null)} />}
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: {
    minHeight: 60,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
}));
