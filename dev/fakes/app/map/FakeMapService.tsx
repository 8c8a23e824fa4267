import type { Point } from '@pinecap/contracts/common';
import type { MapCamera, MapService, MapViewProps } from '@pinecap/mobile/shared/platform';
import { type RefObject, useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';

interface MapState {
  props: MapViewProps;
  camera: MapCamera;
}

/** Renders markers as buttons. The getters and gestures apply to the newest interactive map. */
export class FakeMapService implements MapService {
  private readonly mountedMaps = new Set<RefObject<MapState>>();

  readonly MapView = (props: MapViewProps) => (
    <FakeMapView {...props} mountedMaps={this.mountedMaps} />
  );

  get camera(): MapCamera {
    return this.getTopMap().camera;
  }

  get props(): MapViewProps {
    return this.getTopMap().props;
  }

  moveCamera(camera: Partial<MapCamera>): void {
    applyCamera(this.getTopMap(), camera);
  }

  emitLongPress(point: Point): void {
    this.props.onLongPress?.(point);
  }

  private getTopMap(): MapState {
    const map = [...this.mountedMaps].findLast(
      ({ current }) => current.props.isInteractive !== false,
    );
    if (!map) throw new Error('no interactive map is mounted');
    return map.current;
  }
}

function applyCamera(map: MapState, camera: Partial<MapCamera>): void {
  map.camera = { ...map.camera, ...camera };
  map.props.onCameraMove?.();
  map.props.onCameraIdle?.(map.camera);
}

interface FakeMapViewProps extends MapViewProps {
  mountedMaps: Set<RefObject<MapState>>;
}

function FakeMapView({ ref, mountedMaps, ...props }: FakeMapViewProps) {
  const stateRef = useRef<MapState>({ props, camera: props.initialCamera });
  useLayoutEffect(() => {
    stateRef.current.props = props;
  });
  useLayoutEffect(() => {
    mountedMaps.add(stateRef);
    return () => void mountedMaps.delete(stateRef);
  }, [mountedMaps]);
  // Like the native map, it reports its initial camera.
  useEffect(() => applyCamera(stateRef.current, {}), []);
  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => applyCamera(stateRef.current, camera),
  }));
  return (
    <View aria-label={props.label}>
      {props.markers?.map(({ id, label, onPress }) => (
        <Pressable
          key={id}
          testID="map-marker"
          role={onPress ? 'button' : 'img'}
          aria-label={label}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
