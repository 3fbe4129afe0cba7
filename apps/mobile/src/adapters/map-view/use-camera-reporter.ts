import type { ViewStateChangeEvent } from '@maplibre/maplibre-react-native';
import { useEffect, useRef } from 'react';
import type { MapViewProps } from '../../services/map-view.ts';

/** An animation reports every frame, so one that is silent for this long has been cancelled. */
export const ANIMATION_TIMEOUT_MS = 300;

/**
 * Returns a function that passes the native view state on. On iOS a touch cancels an animation and
 * the binding drops its last report, so a timer settles the camera where it stopped.
 */
export function useCameraReporter(
  onCameraChange: MapViewProps['onCameraChange'],
): (viewState: ViewStateChangeEvent, isSettled: boolean) => void {
  const settleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settleTimerRef.current), []);

  return ({ center, zoom, userInteraction }, isSettled) => {
    const change = { camera: { center, zoom }, isUserGesture: userInteraction, isSettled };
    clearTimeout(settleTimerRef.current);
    if (!isSettled && !userInteraction) {
      settleTimerRef.current = setTimeout(
        () => onCameraChange({ ...change, isSettled: true }),
        ANIMATION_TIMEOUT_MS,
      );
    }
    onCameraChange(change);
  };
}
