import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, sizes, spacing } from '@pinecap/mobile/shared/theme';
import { Icon, type IconName, MilkCap, Touchable } from '@pinecap/mobile/shared/ui';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

interface CameraButtonProps extends ComponentProps<typeof Touchable> {
  icon: IconName;
  isActive?: boolean;
}

export function CameraButton({ icon, isActive, ...props }: CameraButtonProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, isActive && styles.activeButton]} {...props}>
      <Icon name={icon} size={26} color={isActive ? 'onMarker' : 'onMedia'} />
    </Touchable>
  );
}

interface ShutterControlsProps {
  isDisabled: boolean;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
  onShutter: () => void;
}

export function ShutterControls(props: ShutterControlsProps) {
  const styles = useStyles();
  const { t } = useTranslation('identify');
  return (
    <View style={styles.controls}>
      <MilkCap width={sizes.button} />
      <Touchable
        aria-label={t('camera.takePhoto')}
        disabled={props.isDisabled}
        onPress={props.onShutter}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <CameraButton
        role="switch"
        aria-label={t('camera.torch')}
        aria-checked={props.isTorchOn}
        icon={props.isTorchOn ? 'flashlight' : 'flashlight-off'}
        isActive={props.isTorchOn}
        onPress={() => props.onTorchChange(!props.isTorchOn)}
      />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  button: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  activeButton: { backgroundColor: colors.ownMarker },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onMedia,
    borderRadius: radii.round,
  },
  shutter: { width: 62, height: 62, borderRadius: radii.round, backgroundColor: colors.onMedia },
}));
