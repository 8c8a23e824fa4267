import type { MapCamera, MapTileLayer, MapViewProps } from '@pinecap/mobile/shared/platform';
import { useColors } from '@pinecap/mobile/shared/theme';
import { Paths } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Polyline, PROVIDER_GOOGLE, UrlTile } from 'react-native-maps';
import {
  convertToLatLng,
  convertToMapCamera,
  convertToNativeCamera,
  convertToPoint,
} from './conversions';
import { GoogleMapMarker, MARKER_Z_INDEX } from './GoogleMapMarker';

const ANIMATION_OPTIONS = { duration: 500 };
const TILE_SIZE_PIXELS = 512;
const TILE_CACHE_MAX_AGE_SECONDS = 24 * 3600;

interface CameraMove {
  camera: Partial<MapCamera>;
  endTimeMs: number;
}

export function GoogleMapView({
  ref,
  label,
  initialCamera,
  tileLayers = [],
  markers = [],
  line,
  showsUserPosition = false,
  padding,
  isInteractive = true,
  onCameraMove,
  onCameraIdle,
  onPress,
  onLongPress,
}: MapViewProps) {
  const colors = useColors();
  const mapRef = useRef<NativeMapView>(null);
  const lastMove = useRef<CameraMove | null>(null);
  const [isReady, setIsReady] = useState(false);

  function moveCamera(camera: Partial<MapCamera>) {
    const endTimeMs = isReady ? Date.now() + ANIMATION_OPTIONS.duration : Infinity;
    lastMove.current = { camera, endTimeMs };
    if (isReady) mapRef.current?.animateCamera(convertToNativeCamera(camera), ANIMATION_OPTIONS);
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  // The event carries a region, which has no pitch or heading.
  async function reportCamera() {
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (camera) onCameraIdle?.(convertToMapCamera(camera));
  }

  // A padding change cancels a running animation, and can shift the centre without an event.
  const synchronizeCamera = useEffectEvent(() => {
    const move = lastMove.current;
    if (move && move.endTimeMs > Date.now()) moveCamera(move.camera);
    else void reportCamera();
  });
  useEffect(() => {
    if (isReady) synchronizeCamera();
  }, [isReady, padding?.top, padding?.bottom]);

  return (
    <NativeMapView
      ref={mapRef}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      initialCamera={{ ...initialCamera, center: convertToLatLng(initialCamera.center) }}
      mapPadding={{ top: 0, bottom: 0, left: 0, right: 0, ...padding }}
      showsUserLocation={showsUserPosition}
      showsMyLocationButton={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={isInteractive}
      pitchEnabled={isInteractive}
      onMapReady={() => setIsReady(true)}
      onRegionChange={() => onCameraMove?.()}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.();
      }}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertToPoint(nativeEvent.coordinate))}
      style={StyleSheet.absoluteFill}
    >
      {tileLayers.map((layer, index) => (
        // A native tile overlay ignores a new URL, so the key remounts it.
        <TileLayer key={layer.urlTemplate} layer={layer} zIndex={index} />
      ))}
      {line && (
        <Polyline
          geodesic
          coordinates={line.map(convertToLatLng)}
          strokeColor={colors.onMedia}
          strokeWidth={4}
          // Google's iOS SDK measures dashes in metres, so the line is solid there.
          lineDashPattern={Platform.OS === 'android' ? [1, 16] : undefined}
          zIndex={MARKER_Z_INDEX - 1}
        />
      )}
      {markers.map((marker) => (
        <GoogleMapMarker key={marker.id} {...marker} />
      ))}
    </NativeMapView>
  );
}

function TileLayer({ layer, zIndex }: { layer: MapTileLayer; zIndex: number }) {
  // The native cache ignores the URL, so each variant of a layer needs its own directory.
  const variant = layer.urlTemplate.split('?')[1]?.replace(/\W/g, '-') ?? 'default';
  return (
    <UrlTile
      urlTemplate={layer.urlTemplate}
      // Android's tile cache crashes below `minimumZ`. The server sends transparent tiles there.
      minimumZ={Platform.OS === 'android' ? undefined : layer.minZoom}
      maximumZ={layer.maxZoom}
      tileSize={TILE_SIZE_PIXELS}
      tileCachePath={Paths.join(Paths.cache, 'tiles', layer.id, variant)}
      tileCacheMaxAge={TILE_CACHE_MAX_AGE_SECONDS}
      zIndex={zIndex}
    />
  );
}
