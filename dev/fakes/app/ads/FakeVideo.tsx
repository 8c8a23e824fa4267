import type { AdMediaProps } from '@pinecap/mobile/shared/platform';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

const FRAME_INTERVAL_MS = 100;
const TOTAL_ZOOM = 0.08;

export type ForcedEnd = 'end' | 'error' | null;

interface FakeVideoProps extends AdMediaProps {
  durationMs: number;
  forcedEnd: StoreApi<ForcedEnd>;
  children: ReactNode;
}

/** Zooms slowly into `children` for `durationMs`. */
export function FakeVideo({ durationMs, isPaused, children, ...props }: FakeVideoProps) {
  const forcedEnd = useStore(props.forcedEnd);
  const [elapsedMs, setElapsedMs] = useState(0);
  const isTimed = Number.isFinite(durationMs);

  useEffect(() => {
    if (isPaused || !isTimed) return;
    const timer = setInterval(
      () => setElapsedMs((previousMs) => previousMs + FRAME_INTERVAL_MS),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPaused, isTimed]);

  const reportState = useEffectEvent(() => {
    if (forcedEnd === 'error') props.onError?.();
    else if (forcedEnd === 'end' || elapsedMs >= durationMs) props.onEnd?.();
    else if (isTimed) props.onProgress?.((durationMs - elapsedMs) / 1000);
  });
  useEffect(() => reportState(), [elapsedMs, forcedEnd]);

  const scale = 1 + (TOTAL_ZOOM * elapsedMs) / Math.max(durationMs, FRAME_INTERVAL_MS);
  return <View style={{ flex: 1, transform: [{ scale }] }}>{children}</View>;
}
