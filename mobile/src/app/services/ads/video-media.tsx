import type { AdMediaProps, LoadedAd } from '@pinecap/mobile/shared/platform';
import { useEvent, useEventListener } from 'expo';
import { createVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

const PROGRESS_INTERVAL_SECONDS = 0.25;
const STALL_TIMEOUT_MS = 3000;

export async function loadVideoMedia(
  uri: string,
  signal: AbortSignal,
): Promise<Pick<LoadedAd, 'Media' | 'release'>> {
  const player = createVideoPlayer({ uri, useCaching: true });
  player.muted = true;
  // By default, iOS stops the user's music even for a muted player.
  player.audioMixingMode = 'auto';
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
  try {
    await waitUntilReady(player, signal);
  } catch (error) {
    player.release();
    throw error;
  }
  return {
    Media: (props) => <AdVideo player={player} {...props} />,
    release: () => player.release(),
  };
}

function waitUntilReady(player: VideoPlayer, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('video load was aborted')));
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`video failed to load: ${error?.message}`));
    });
  });
}

function applyPlaybackState(player: VideoPlayer, { isPaused, hasSound }: AdMediaProps): void {
  player.muted = !hasSound;
  if (isPaused) player.pause();
  else player.play();
}

function AdVideo({ player, isPaused, hasSound, ...props }: AdMediaProps & { player: VideoPlayer }) {
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const reportError = useEffectEvent(() => props.onError?.());
  useEventListener(player, 'playToEnd', () => props.onEnd?.());
  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    props.onProgress?.(player.duration - currentTime),
  );

  useEffect(() => applyPlaybackState(player, { isPaused, hasSound }), [player, isPaused, hasSound]);

  // A video that stalls on a weak signal must not hold back the result behind it.
  useEffect(() => {
    if (status === 'error') reportError();
    if (status !== 'loading' || isPaused) return;
    const timer = setTimeout(() => reportError(), STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isPaused]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android does not clip a SurfaceView to the rounded corners of its parent.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
