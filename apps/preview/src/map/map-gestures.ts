import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

const LONG_PRESS_DELAY_MS = 500;
const DOUBLE_TAP_TIMEOUT_MS = 250;
const TOUCH_SLOP_PX = 8;
const CANCELLING_EVENT_NAMES = [
  'mouseup',
  'mouseout',
  'touchend',
  'touchcancel',
  'dragstart',
  'remove',
] as const;

/** Recognizes presses and long presses as the phone's map does. A right click is a long press. */
export function watchPresses(
  map: MapLibreMap,
  onPress: (position: Position) => void,
  onLongPress: (position: Position) => void,
): void {
  let longPressTimeoutId: number | undefined;
  let pressTimeoutId: number | undefined;
  let startEvent: MapMouseEvent | MapTouchEvent | undefined;
  let isLongPress = false;

  const cancelLongPress = (): void => window.clearTimeout(longPressTimeoutId);
  const cancelPress = (): void => window.clearTimeout(pressTimeoutId);

  function reportLongPress({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    cancelLongPress();
    if (!isLongPress) onLongPress(lngLat.toArray());
    isLongPress = true;
  }

  for (const eventName of ['mousedown', 'touchstart'] as const) {
    map.on(eventName, (event) => {
      cancelLongPress();
      startEvent = event;
      isLongPress = false;
      longPressTimeoutId = window.setTimeout(() => reportLongPress(event), LONG_PRESS_DELAY_MS);
    });
  }
  for (const eventName of ['mousemove', 'touchmove'] as const) {
    map.on(eventName, ({ point }) => {
      if (startEvent && point.dist(startEvent.point) > TOUCH_SLOP_PX) cancelLongPress();
    });
  }
  for (const eventName of CANCELLING_EVENT_NAMES) map.on(eventName, cancelLongPress);
  map.on('contextmenu', reportLongPress);

  map.on('click', ({ lngLat }) => {
    if (isLongPress) return;
    const reportPress = (): void => onPress(lngLat.toArray());
    if (!map.doubleClickZoom.isEnabled()) return reportPress();
    // A tap counts as a press only once it can no longer become a double tap.
    cancelPress();
    pressTimeoutId = window.setTimeout(reportPress, DOUBLE_TAP_TIMEOUT_MS);
  });
  map.on('dblclick', cancelPress);
  map.on('remove', cancelPress);
}
