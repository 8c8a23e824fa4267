import { type CameraService, mapPermissionResponse } from '@pinecap/mobile/shared/platform';
import { Camera } from 'expo-camera';
import * as Device from 'expo-device';
import { Platform } from 'react-native';
import { DeviceViewfinder } from './DeviceViewfinder';

const ANDROID_BACK_CAMERA_FEATURE = 'android.hardware.camera';

export function createCameraService(): CameraService {
  return {
    // `CameraView.isAvailableAsync` throws on phones. On iOS, only a simulator has no camera.
    hasCamera: async () =>
      Platform.OS === 'android'
        ? Device.hasPlatformFeatureAsync(ANDROID_BACK_CAMERA_FEATURE)
        : Device.isDevice,
    requestPermission: async () =>
      mapPermissionResponse(await Camera.requestCameraPermissionsAsync()),
    Viewfinder: DeviceViewfinder,
  };
}
