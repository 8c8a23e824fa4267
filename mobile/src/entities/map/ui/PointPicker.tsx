import type { Point } from '@pinecap/contracts/common';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { type MapTileLayer, useServices } from '@pinecap/mobile/shared/platform';
import { createUseStyles, sizes, spacing } from '@pinecap/mobile/shared/theme';
import { Button, IconButton, Text } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { createFlatCamera, POINT_ZOOM } from '../lib/map-camera';
import { useLastCamera } from '../model/use-last-camera';
import { Crosshair } from './Crosshair';

interface PointPickerProps {
  /** Defaults to where the Map screen was left. */
  initialPoint?: Point | null;
  tileLayers?: MapTileLayer[];
  onPick: (point: Point) => void;
  onClose: () => void;
}

/** A full-screen map on which the user moves a point under the crosshair. Open while mounted. */
export function PointPicker({ initialPoint, tileLayers, onPick, onClose }: PointPickerProps) {
  const styles = useStyles();
  const { t } = useTranslation(['map', 'common']);
  const { MapView } = useServices().map;
  const lastCamera = useLastCamera();
  const [initialCamera] = useState(
    initialPoint ? createFlatCamera(initialPoint, POINT_ZOOM) : lastCamera,
  );
  const [point, setPoint] = useState(initialCamera.center);
  const [isMoving, setIsMoving] = useState(false);
  return (
    <Modal animationType="slide" aria-label={t('picker.title')} onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.page}>
          <View style={styles.header}>
            <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />
            <Text
              role="heading"
              variant="subheading"
              align="center"
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {t('picker.title')}
            </Text>
          </View>
          <View style={styles.map}>
            <MapView
              label={t('label')}
              initialCamera={initialCamera}
              tileLayers={tileLayers}
              onCameraMove={() => setIsMoving(true)}
              onCameraIdle={({ center }) => {
                setPoint(center);
                setIsMoving(false);
              }}
            />
            <Crosshair />
          </View>
          <View style={styles.footer}>
            <Text variant="bodySmall" color="textSecondary" align="center">
              {t('picker.hint')}
            </Text>
            <Button
              label={t('picker.confirm')}
              isDisabled={isMoving}
              onPress={() => onPick(point)}
            />
          </View>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createUseStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, marginRight: sizes.touchTarget },
  map: { flex: 1 },
  footer: { gap: spacing.md, padding: spacing.page },
}));
