import type { Point } from '@pinecap/contracts/common';
import { type MapMarker, useServices } from '@pinecap/mobile/shared/platform';
import { useColors } from '@pinecap/mobile/shared/theme';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';

interface MapLibreMarkerProps extends Omit<MapMarker, 'id'> {
  map: MapLibreMap;
}

export function MapLibreMarker({
  map,
  point,
  label,
  anchor,
  content,
  onPress,
}: MapLibreMarkerProps) {
  const [element] = useState(createMarkerElement);
  const { lat, lon } = point;
  useEffect(() => {
    const marker = new window.maplibre.Marker({ element, anchor }).setLngLat([lon, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, element, anchor, lat, lon]);
  return createPortal(
    onPress ? (
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={{ pointerEvents: 'auto' }}
      >
        {content}
      </Pressable>
    ) : (
      <View role="img" aria-label={label}>
        {content}
      </View>
    ),
    element,
  );
}

function createMarkerElement(): HTMLElement {
  const element = document.createElement('div');
  element.role = 'group';
  element.style.pointerEvents = 'none';
  return element;
}

/** The blue dot, which Google's map draws itself on a phone. */
export function UserPositionMarker({ map }: { map: MapLibreMap }) {
  const { location } = useServices();
  const colors = useColors();
  const [point, setPoint] = useState<Point | null>(null);
  useEffect(
    () =>
      location.watchPosition(
        (fix) => setPoint(fix.point),
        () => setPoint(null),
      ),
    [location],
  );
  if (!point) return null;
  const style = {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: colors.onMedia,
    backgroundColor: colors.position,
    boxShadow: `0 0 0 10px ${colors.position}4D`,
  };
  const dot = <View style={style} />;
  return <MapLibreMarker map={map} point={point} label="You" anchor="center" content={dot} />;
}
