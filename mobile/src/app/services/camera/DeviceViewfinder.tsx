import type { ViewfinderProps } from '@pinecap/mobile/shared/platform';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

const QR_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function DeviceViewfinder({ ref, isTorchOn, onReady, onError, onQrCode }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePhoto was called while CameraView was not mounted');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={onQrCode && QR_SETTINGS}
      onBarcodeScanned={onQrCode && (({ data }) => onQrCode(data))}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
