import {
  Crosshair,
  MapStatusBar,
  useLastCamera,
  useStoredCamera,
} from '@pinecap/mobile/entities/map';
import { useLocationPermission } from '@pinecap/mobile/entities/position';
import {
  LayersButton,
  LayerStatus,
  TerrainReadout,
  useTileLayers,
} from '@pinecap/mobile/features/map-layers';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { type MapHandle, useServices } from '@pinecap/mobile/shared/platform';
import { spacing } from '@pinecap/mobile/shared/theme';
import { useBackButton, useBottomInset } from '@pinecap/mobile/shared/ui';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapMarkers } from './model/use-map-markers';
import { useMapSelection } from './model/use-map-selection';
import { useMapSpots } from './model/use-map-spots';
import { NorthButton, TiltButton } from './ui/CameraButtons';
import { ClusterSheet } from './ui/ClusterSheet';
import { FirstLaunchCamera } from './ui/FirstLaunchCamera';
import { MapActions } from './ui/MapActions';
import { PinCard } from './ui/PinCard';
import { PointCard } from './ui/PointCard';

/** Keeps buttons off Google's logo, which is drawn just above the bottom padding. */
const ATTRIBUTION_HEIGHT = 32;

export function MapScreen() {
  const { t } = useTranslation('map');
  const { MapView } = useServices().map;
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const permission = useLocationPermission();
  const tileLayers = useTileLayers();

  const mapRef = useRef<MapHandle>(null);
  const moveCamera = useCallback<MapHandle['moveCamera']>(
    (nextCamera) => mapRef.current?.moveCamera(nextCamera),
    [],
  );
  const camera = useLastCamera();
  const [storedCamera, storeCamera] = useStoredCamera();
  const [initialCamera] = useState(camera);
  const [isFirstLaunch] = useState(storedCamera === null);
  const [isMoving, setIsMoving] = useState(false);
  const [panelHeight, setPanelHeight] = useState(0);

  const spots = useMapSpots();
  const selection = useMapSelection(spots, moveCamera);
  const markers = useMapMarkers(spots, camera, selection);
  const { selectedSpot, selectedPoint, clearSelection } = selection;
  const hasCard = Boolean(selectedSpot ?? selectedPoint);
  useBackButton(clearSelection, hasCard && isFocused);

  return (
    <View style={[styles.screen, { paddingTop: topInset, paddingBottom: bottomInset }]}>
      <MapView
        ref={mapRef}
        label={t('label')}
        initialCamera={initialCamera}
        tileLayers={tileLayers}
        markers={markers}
        showsUserPosition={isFocused && permission.status === 'granted'}
        padding={{ top: topInset, bottom: bottomInset + panelHeight }}
        onCameraMove={() => setIsMoving(true)}
        onCameraIdle={(idleCamera) => {
          void storeCamera(idleCamera);
          setIsMoving(false);
        }}
        onPress={clearSelection}
        onLongPress={selection.selectPoint}
      />
      <MapStatusBar />
      {isFirstLaunch && <FirstLaunchCamera zoom={camera.zoom} moveCamera={moveCamera} />}
      <View style={styles.viewport}>
        {!hasCard && <Crosshair />}
        <View style={styles.topRow}>
          <View style={styles.layerStatus}>
            <LayerStatus center={camera.center} zoom={camera.zoom} />
          </View>
          <View style={styles.topButtons}>
            <LayersButton />
            <TiltButton camera={camera} moveCamera={moveCamera} />
            <NorthButton camera={camera} moveCamera={moveCamera} />
          </View>
        </View>
        {!hasCard && (
          <MapActions camera={camera} moveCamera={moveCamera} onSelect={selection.selectPoint} />
        )}
      </View>
      <View
        onLayout={({ nativeEvent }) => setPanelHeight(Math.round(nativeEvent.layout.height))}
        style={styles.panel}
      >
        {selectedSpot && <PinCard spot={selectedSpot} onClose={clearSelection} />}
        {selectedPoint && <PointCard {...selectedPoint} onClose={clearSelection} />}
        {!hasCard && <TerrainReadout point={camera.center} isMoving={isMoving} />}
      </View>
      <ClusterSheet
        spots={selection.overlappingSpots}
        onSelect={selection.selectSpot}
        onClose={clearSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  viewport: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: ATTRIBUTION_HEIGHT,
    paddingHorizontal: spacing.page,
    pointerEvents: 'box-none',
  },
  topRow: { flexDirection: 'row', gap: spacing.md, pointerEvents: 'box-none' },
  layerStatus: { flex: 1, pointerEvents: 'box-none' },
  topButtons: { gap: 10, pointerEvents: 'box-none' },
  panel: { maxHeight: '62%', marginHorizontal: spacing.page, paddingBottom: spacing.sm },
});
