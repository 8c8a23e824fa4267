import type {
  CameraService,
  PermissionStatus,
  ViewfinderProps,
} from '@pinecap/mobile/shared/platform';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { SAMPLE_PHOTO_URI } from '../photos/sample-photo-uri';

export class FakeCameraService implements CameraService {
  isPresent = true;
  canStart = true;
  /** The user's answer to the permission prompt. */
  permission: PermissionStatus = 'granted';
  capturedPhotoUri = SAMPLE_PHOTO_URI;
  readonly mountedViewfinders = new Set<ViewfinderProps>();
  readonly Viewfinder: CameraService['Viewfinder'] = createViewfinder(this);

  get isTorchOn(): boolean {
    return [...this.mountedViewfinders].some(({ isTorchOn }) => isTorchOn);
  }

  async hasCamera() {
    return this.isPresent;
  }

  async requestPermission() {
    return this.permission;
  }

  emitQrCode(text: string): void {
    for (const { onQrCode } of this.mountedViewfinders) onQrCode?.(text);
  }
}

function createViewfinder(camera: FakeCameraService) {
  return function FakeViewfinder({ ref, isTorchOn, onReady, onError, onQrCode }: ViewfinderProps) {
    const reportStart = useEffectEvent(() => (camera.canStart ? onReady?.() : onError?.()));
    useEffect(() => void reportStart(), []);
    useImperativeHandle(ref, () => ({ takePhoto: async () => camera.capturedPhotoUri }));
    useEffect(() => {
      const props = { isTorchOn, onQrCode };
      camera.mountedViewfinders.add(props);
      return () => void camera.mountedViewfinders.delete(props);
    }, [isTorchOn, onQrCode]);
    return null;
  };
}
