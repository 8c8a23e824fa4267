import type { Point } from '@pinecap/contracts/common';
import { LocationProblemNotice, useOpenDirections } from '@pinecap/mobile/entities/position';
import { formatRelativeTime, useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { Button, Notice, Text, useBottomInset } from '@pinecap/mobile/shared/ui';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { GuidanceState } from '../model/use-guidance';
import { ArrivalCard } from './ArrivalCard';
import { Compass } from './Compass';
import { GuidanceFigures } from './GuidanceFigures';

const COMPASS_HEIGHT_RATIO = 0.25;

interface GuidancePanelProps {
  name: string;
  target: Point;
  state: GuidanceState;
}

export function GuidancePanel({ name, target, state }: GuidancePanelProps) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const openDirections = useOpenDirections();
  const bottomInset = useBottomInset();
  const compassSize = Math.round(useWindowDimensions().height * COMPASS_HEIGHT_RATIO);
  const { fix, guidance } = state;
  return (
    <View style={[styles.panel, { paddingBottom: bottomInset + spacing.md }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading" align="center" numberOfLines={1}>
          {name}
        </Text>
        <PositionNotice {...state} />
        {fix && guidance?.status === 'arrived' && (
          <ArrivalCard
            radiusMeters={guidance.distanceMeters + fix.accuracyMeters}
            minHeight={compassSize}
          />
        )}
        {guidance && guidance.status !== 'arrived' && (
          <Compass guidance={guidance} isEnabled={state.isWatching} size={compassSize} />
        )}
      </ScrollView>
      <View style={styles.content}>
        {guidance && <GuidanceFigures {...guidance} />}
        <Button
          variant="secondary"
          icon="car-outline"
          label={t('go.directions')}
          onPress={() => openDirections(target)}
        />
      </View>
    </View>
  );
}

function PositionNotice({ fix, guidance, problem, restartWatch }: GuidanceState) {
  const { t } = useTranslation('map');
  const { formatDistance } = useUnits();
  if (problem) return <LocationProblemNotice problem={problem} onRetry={restartWatch} />;
  if (!fix || !guidance)
    return <Notice icon="crosshairs" title={t('fix.searching')} message={t('fix.searchingHint')} />;
  if (guidance.status === 'stale') {
    const time = formatRelativeTime(new Date(fix.timestampMs).toISOString());
    return <Notice tone="warning" icon="clock-alert-outline" message={t('go.stale', { time })} />;
  }
  if (!guidance.isFixWeak) return null;
  return (
    <Notice
      tone="warning"
      icon="crosshairs-question"
      title={t('fix.weak', { accuracy: formatDistance(fix.accuracyMeters) })}
      message={guidance.status === 'uncertain' ? t('go.nearbyHint') : undefined}
    />
  );
}

const useStyles = createUseStyles((colors) => ({
  panel: {
    maxHeight: '72%',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
}));
