import type { Point } from '@pinecap/contracts/common';
import { POINT_ZOOM } from '@pinecap/mobile/entities/map';
import { LocationProblemSheet, useLocateUser } from '@pinecap/mobile/entities/position';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { useColors } from '@pinecap/mobile/shared/theme';
import { Icon, IconButton } from '@pinecap/mobile/shared/ui';
import { useIsFocused } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { CameraButtonProps } from './CameraButtons';
import { MapButton } from './MapButton';

interface MapActionsProps extends CameraButtonProps {
  onSelect: (point: Point) => void;
}

export function MapActions({ camera, moveCamera, onSelect }: MapActionsProps) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <IconButton
        variant="floating"
        icon="map-marker-plus-outline"
        label={t('controls.selectCenter')}
        onPress={() => onSelect(camera.center)}
      />
      <View style={styles.column}>
        <MyPositionButton camera={camera} moveCamera={moveCamera} />
        <IconButton
          variant="primary"
          icon="magnify"
          label={t('controls.search')}
          onPress={() => navigation.navigate('Search', { mapCenter: camera.center })}
        />
      </View>
    </View>
  );
}

function MyPositionButton({ camera, moveCamera }: CameraButtonProps) {
  const { t } = useTranslation('map');
  const colors = useColors();
  const isFocused = useIsFocused();
  const { mutate: locateUser, data: result, isPending, reset } = useLocateUser();

  function moveToUser() {
    locateUser(undefined, {
      onSuccess({ point }) {
        if (point) moveCamera({ center: point, zoom: Math.max(camera.zoom, POINT_ZOOM) });
      },
    });
  }

  return (
    <>
      <MapButton aria-label={t('controls.myPosition')} aria-busy={isPending} onPress={moveToUser}>
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="crosshairs-gps" size={24} />
        )}
      </MapButton>
      {isFocused && result?.problem && (
        <LocationProblemSheet problem={result.problem} onRetry={moveToUser} onClose={reset} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { alignItems: 'center', gap: 10, pointerEvents: 'box-none' },
});
