import type { Point } from '@pinecap/contracts/common';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { type MapTileLayer, useServices } from '@pinecap/mobile/shared/platform';
import { createUseStyles, radii } from '@pinecap/mobile/shared/theme';
import { View } from 'react-native';
import { createFlatCamera, POINT_ZOOM } from '../lib/map-camera';
import { createPinMarker, type PinKind } from './MapPin';

interface StaticMapProps {
  point: Point;
  pinKind?: PinKind;
  tileLayers?: MapTileLayer[];
  height?: number;
}

/** A small map with one pin. It is decorative and ignores touches, so a parent can be pressable. */
export function StaticMap({ point, pinKind = 'own', tileLayers, height = 180 }: StaticMapProps) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const { MapView } = useServices().map;
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <MapView
        key={`${point.lat},${point.lon}`}
        label={t('label')}
        isInteractive={false}
        initialCamera={createFlatCamera(point, POINT_ZOOM)}
        tileLayers={tileLayers}
        markers={[createPinMarker({ id: 'pin', kind: pinKind, point, label: t('markers.point') })]}
      />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
