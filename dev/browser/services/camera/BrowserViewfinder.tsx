import type { ViewfinderProps } from '@pinecap/mobile/shared/platform';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { openCameraStream, stopStream } from './camera-stream';

/** Shows the webcam. It has no torch and does not scan QR codes. */
export function BrowserViewfinder({ ref, onReady, onError }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    const streamPromise = openCameraStream();
    streamPromise.then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      () => reportError(),
    );
    return () => void streamPromise.then(stopStream, () => undefined);
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current!;
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')!.drawImage(video, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
    },
  }));

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
