import { getSignedAngle } from '@pinecap/mobile/entities/position';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import type { MapCamera, MapHandle } from '@pinecap/mobile/shared/platform';
import { useColors } from '@pinecap/mobile/shared/theme';
import { Text } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MapButton } from './MapButton';

/** Google's map lowers this to its own limit when zoomed out. */
const TILTED_PITCH = 55;
const MAX_NORTH_ERROR_DEGREES = 1;

export interface CameraButtonProps extends MapHandle {
  camera: MapCamera;
}

export function TiltButton({ camera, moveCamera }: CameraButtonProps) {
  const { t } = useTranslation('map');
  const isTilted = camera.pitch > 0;
  return (
    <MapButton
      aria-label={t(isTilted ? 'controls.flattenLabel' : 'controls.tiltLabel')}
      onPress={() => moveCamera({ pitch: isTilted ? 0 : TILTED_PITCH })}
    >
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.25}>
        {t(isTilted ? 'controls.flatten' : 'controls.tilt')}
      </Text>
    </MapButton>
  );
}

/** Points north while the map is rotated, and turns the map back when pressed. */
export function NorthButton({ camera, moveCamera }: CameraButtonProps) {
  const { t } = useTranslation('map');
  const colors = useColors();
  const northDegrees = getSignedAngle(camera.heading, 0);
  if (Math.abs(northDegrees) < MAX_NORTH_ERROR_DEGREES) return null;
  return (
    <MapButton aria-label={t('controls.resetNorth')} onPress={() => moveCamera({ heading: 0 })}>
      <View style={{ transform: [{ rotate: `${northDegrees}deg` }] }}>
        <Svg width={12} height={30}>
          <Path d="M6 0l6 15H0z" fill={colors.danger} />
          <Path d="M6 30l6-15H0z" fill={colors.borderStrong} />
        </Svg>
      </View>
    </MapButton>
  );
}
