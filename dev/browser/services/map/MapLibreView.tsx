import type { Point } from '@pinecap/contracts/common';
import type { MapCamera, MapViewProps } from '@pinecap/mobile/shared/platform';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { convertToCameraOptions, readCamera } from './camera';
import { buildMapStyle, LAND_COLOR } from './map-style';
import { MapLibreMarker, UserPositionMarker } from './MapLibreMarker';
import { addPressGestures } from './press-gestures';

interface MapLibreViewProps extends MapViewProps {
  apiUrl: string;
  isLibraryLoaded: boolean;
}

export function MapLibreView({ ref, apiUrl, isLibraryLoaded, ...props }: MapLibreViewProps) {
  const { tileLayers = [], markers = [], line, padding: { top = 0, bottom = 0 } = {} } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  /** The target of a move that has not finished. */
  const pendingCamera = useRef<Partial<MapCamera> | null>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  // Terrain is slow to draw and invisible from straight above.
  const [hasTerrain, setHasTerrain] = useState(props.initialCamera.pitch > 0);
  const styleJson = JSON.stringify(buildMapStyle({ apiUrl, tileLayers, line, hasTerrain }));

  const handleMove = useEffectEvent(() => map && props.onCameraMove?.());
  const handleIdle = useEffectEvent((camera: MapCamera) => {
    if (!map) return;
    pendingCamera.current = null;
    setHasTerrain(camera.pitch > 0);
    props.onCameraIdle?.(camera);
  });
  const handlePress = useEffectEvent(() => props.onPress?.());
  const handleLongPress = useEffectEvent((point: Point) => props.onLongPress?.(point));
  const createMap = useEffectEvent((container: HTMLElement) => {
    const newMap = new window.maplibre.Map({
      ...convertToCameraOptions(props.initialCamera),
      container,
      style: JSON.parse(styleJson),
      interactive: props.isInteractive ?? true,
      attributionControl: false,
      maxZoom: 19,
      locale: { 'Map.Title': props.label },
    });
    return newMap.setPadding({ top, bottom });
  });

  useEffect(() => {
    if (!isLibraryLoaded || !containerRef.current) return;
    const newMap = createMap(containerRef.current);
    newMap.on('move', () => handleMove());
    newMap.on('moveend', () => handleIdle(readCamera(newMap)));
    newMap.on('dataloading', () => (newMap.getCanvas().ariaBusy = 'true'));
    newMap.on('idle', () => (newMap.getCanvas().ariaBusy = 'false'));
    newMap.once('style.load', () => setMap(newMap));
    addPressGestures(
      newMap,
      () => handlePress(),
      (point) => handleLongPress(point),
    );
    return () => newMap.remove();
  }, [isLibraryLoaded]);

  useEffect(() => void map?.setStyle(JSON.parse(styleJson)), [map, styleJson]);

  function moveCamera(camera: Partial<MapCamera>) {
    map?.stop();
    pendingCamera.current = camera;
    map?.easeTo(convertToCameraOptions(camera));
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  // `setPadding` cancels a running animation.
  const applyPadding = useEffectEvent(() => {
    const camera = pendingCamera.current;
    map?.setPadding({ top, bottom });
    if (camera) moveCamera(camera);
  });
  useEffect(() => applyPadding(), [map, top, bottom]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0, background: LAND_COLOR }}>
      {map && props.showsUserPosition && <UserPositionMarker map={map} />}
      {map && markers.map(({ id, ...marker }) => <MapLibreMarker key={id} map={map} {...marker} />)}
    </div>
  );
}
