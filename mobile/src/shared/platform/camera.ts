import type { ComponentType, Ref } from 'react';
import type { PermissionStatus } from './permission';

export interface ViewfinderHandle {
  /** Resolves to a temporary URI for `PhotoService.storePhoto`. Call it after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  isTorchOn?: boolean;
  onReady?: () => void;
  /** Called when the camera cannot start, for example because another app holds it. */
  onError?: () => void;
  /** Enables scanning. Called repeatedly while a QR code is in view. */
  onQrCode?: (text: string) => void;
}

export interface CameraService {
  hasCamera(): Promise<boolean>;
  /** Shows the system's prompt only when the permission can still be requested. */
  requestPermission(): Promise<PermissionStatus>;
  /** The live picture of the back camera. It fills its parent and needs the permission. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
