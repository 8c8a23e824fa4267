import type { ViewfinderHandle } from '@pinecap/mobile/shared/platform';
import { render, screen } from '@testing-library/react-native';
import { PermissionStatus } from 'expo';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { createCameraService } from '.';

const mockDevice = { hasCamera: true };

// An Android device without a camera is a real device. On iOS, only a simulator lacks one.
jest.mock('expo-device', () => {
  const isAndroid = jest.requireActual('react-native').Platform.OS === 'android';
  return {
    get isDevice() {
      return isAndroid || mockDevice.hasCamera;
    },
    hasPlatformFeatureAsync: async (feature: string) =>
      isAndroid && feature === 'android.hardware.camera' && mockDevice.hasCamera,
  };
});

const camera = createCameraService();

test.each([true, false])('hasCamera reports %s', async (expected) => {
  mockDevice.hasCamera = expected;

  expect(await camera.hasCamera()).toBe(expected);
});

test('a denial that cannot be asked again is blocked', async () => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({
    status: PermissionStatus.DENIED,
    granted: false,
    canAskAgain: false,
    expires: 'never',
  });

  expect(await camera.requestPermission()).toBe('blocked');
});

test('takePhoto resolves to the URI of the picture', async () => {
  const picture = { uri: 'file:///cache/picture.jpg', width: 3, height: 4, format: 'jpg' } as const;
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);
  const ref = createRef<ViewfinderHandle>();
  render(<camera.Viewfinder ref={ref} />);

  expect(await ref.current!.takePhoto()).toBe(picture.uri);
});

test('isTorchOn enables the torch of the back camera', () => {
  render(<camera.Viewfinder isTorchOn />);

  expect(screen.root.props).toMatchObject({ facing: 'back', enableTorch: true });
});

test('the scanner is off without onQrCode', () => {
  render(<camera.Viewfinder />);

  expect(screen.root.props.barcodeScannerEnabled).toBe(false);
});

test('onQrCode receives the text of a scanned code', () => {
  const onQrCode = jest.fn();
  render(<camera.Viewfinder onQrCode={onQrCode} />);

  screen.root.props.onBarcodeScanned({ nativeEvent: { type: 'qr', data: 'K7M2PQ4X' } });

  expect(onQrCode).toHaveBeenCalledWith('K7M2PQ4X');
});
