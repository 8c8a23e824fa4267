import type { CameraService } from '@pinecap/mobile/shared/platform';
import { BrowserViewfinder } from './BrowserViewfinder';
import { openCameraStream, stopStream } from './camera-stream';

export function createBrowserCameraService(): CameraService {
  return {
    async hasCamera() {
      const devices = await navigator.mediaDevices.enumerateDevices();
      return devices.some(({ kind }) => kind === 'videoinput');
    },
    async requestPermission() {
      try {
        stopStream(await openCameraStream());
        return 'granted';
      } catch {
        return 'blocked';
      }
    },
    Viewfinder: BrowserViewfinder,
  };
}
