import { useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { Notice } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';
import { getRelativeDirection, type Guidance } from '../model/guidance';
import { useHeading } from '../model/use-heading';
import { CompassDial, CompassNeedle } from './CompassFace';

interface CompassProps {
  guidance: Guidance;
  isEnabled: boolean;
  size: number;
}

/** Holds the heading itself, so the map does not render with each of its frequent updates. */
export function Compass({ guidance, isEnabled, size }: CompassProps) {
  const { t } = useTranslation('map');
  const { formatDistance } = useUnits();
  const heading = useHeading(isEnabled);
  if (heading === undefined) return <View style={{ height: size }} />;
  if (heading === null) return <Notice icon="compass-off-outline" message={t('go.noCompass')} />;

  const { status, distanceMeters, bearingDegrees } = guidance;
  const label = t(status === 'stale' ? 'go.staleNeedleLabel' : 'go.needleLabel', {
    distance: formatDistance(distanceMeters),
    direction: t(`go.relativeDirections.${getRelativeDirection(bearingDegrees - heading.degrees)}`),
  });
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.face, { width: size, height: size }]}
      >
        <CompassDial headingDegrees={heading.degrees} />
        <CompassNeedle
          headingDegrees={heading.degrees}
          bearingDegrees={bearingDegrees}
          isDimmed={status !== 'approaching'}
        />
      </View>
      {heading.needsCalibration && <Notice icon="infinity" message={t('go.calibrate')} />}
    </>
  );
}

const styles = StyleSheet.create({ face: { alignSelf: 'center', overflow: 'hidden' } });
