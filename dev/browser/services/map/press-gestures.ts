import type { Point } from '@pinecap/contracts/common';
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import { convertToPoint } from './camera';

const LONG_PRESS_DELAY_MS = 500;
const CANCELLING_EVENTS = ['mouseup', 'touchend', 'touchcancel', 'movestart', 'remove'] as const;

/** MapLibre has no long press. A held mouse button or finger, or a right click, is one. */
export function addPressGestures(
  map: MapLibreMap,
  onPress: () => void,
  onLongPress: (point: Point) => void,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  function startTimer({ lngLat, originalEvent }: MapMouseEvent | MapTouchEvent) {
    clearTimeout(timer);
    wasLongPress = false;
    if (originalEvent.target !== map.getCanvas()) return;
    timer = setTimeout(() => {
      wasLongPress = true;
      onLongPress(convertToPoint(lngLat));
    }, LONG_PRESS_DELAY_MS);
  }

  map.on('mousedown', startTimer);
  map.on('touchstart', startTimer);
  for (const eventName of CANCELLING_EVENTS) map.on(eventName, () => clearTimeout(timer));
  map.on('contextmenu', ({ lngLat }) => {
    if (!wasLongPress) onLongPress(convertToPoint(lngLat));
  });
  map.on('click', ({ originalEvent }) => {
    if (!wasLongPress && originalEvent.target === map.getCanvas()) onPress();
  });
}
