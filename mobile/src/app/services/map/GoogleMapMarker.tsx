import type { MapMarker } from '@pinecap/mobile/shared/platform';
import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import { convertToLatLng } from './conversions';

/** Above every tile layer. */
export const MARKER_Z_INDEX = 100;
const FIRST_DRAW_DURATION_MS = 500;
const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

/** `label` is not passed on: Google announces only a `title`, which also opens an info window. */
export function GoogleMapMarker({ point, anchor, content, onPress }: MapMarker) {
  // A marker that tracks view changes is rasterized again on every frame.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), FIRST_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={convertToLatLng(point)}
      anchor={ANCHORS[anchor]}
      tracksViewChanges={tracksViewChanges}
      zIndex={MARKER_Z_INDEX}
      onPress={() => onPress?.()}
    >
      {content}
    </Marker>
  );
}
