import type { Point } from '@pinecap/contracts/common';
import {
  createFlatCamera,
  createPinMarker,
  fitCamera,
  POINT_ZOOM,
} from '@pinecap/mobile/entities/map';
import { getDistanceMeters } from '@pinecap/mobile/entities/position';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { type MapHandle, type MapTileLayer, useServices } from '@pinecap/mobile/shared/platform';
import { radii } from '@pinecap/mobile/shared/theme';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_FIT_ZOOM = 18;
/** The share of the map's width and height that the line may span. */
const FIT_RATIO = 0.55;
const REFIT_DISTANCE_RATIO = 0.25;
const MIN_REFIT_DISTANCE_METERS = 15;

interface GuidanceMapProps {
  name: string;
  target: Point;
  position: Point | undefined;
  tileLayers: MapTileLayer[];
}

export function GuidanceMap({ name, target, position, tileLayers }: GuidanceMapProps) {
  const { t } = useTranslation('map');
  const { MapView } = useServices().map;
  const isFocused = useIsFocused();
  const topInset = useSafeAreaInsets().top;
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const mapRef = useRef<MapHandle>(null);

  const [fittedPosition, setFittedPosition] = useState<Point>();
  if (position && needsRefit(fittedPosition, position, target)) setFittedPosition(position);

  const visibleHeight = height - topInset - radii.card;
  useEffect(() => {
    if (!fittedPosition || visibleHeight <= 0) return;
    const size = { width: width * FIT_RATIO, height: visibleHeight * FIT_RATIO };
    mapRef.current?.moveCamera(fitCamera([fittedPosition, target], size, MAX_FIT_ZOOM));
  }, [fittedPosition, target, width, visibleHeight]);

  const label = t('markers.own', { name });
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.frame}>
      <MapView
        ref={mapRef}
        label={t('label')}
        initialCamera={createFlatCamera(target, POINT_ZOOM)}
        tileLayers={tileLayers}
        markers={[createPinMarker({ id: 'target', kind: 'own', point: target, label })]}
        line={position && [position, target]}
        showsUserPosition={isFocused && position !== undefined}
        padding={{ top: topInset, bottom: radii.card }}
      />
    </View>
  );
}

/** The camera follows only real progress, so GPS noise does not undo the user's own gestures. */
function needsRefit(fittedPosition: Point | undefined, position: Point, target: Point): boolean {
  if (!fittedPosition) return true;
  const thresholdMeters = getDistanceMeters(fittedPosition, target) * REFIT_DISTANCE_RATIO;
  const movedMeters = getDistanceMeters(fittedPosition, position);
  return movedMeters > Math.max(thresholdMeters, MIN_REFIT_DISTANCE_METERS);
}

// The map continues under the rounded corners of the panel.
const styles = StyleSheet.create({ frame: { flex: 1, marginBottom: -radii.card } });
