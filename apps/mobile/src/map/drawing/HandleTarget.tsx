import type { ScreenPoint } from '@offline-mapper/core/geo/types.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { SIZE } from '../../ui/tokens.ts';

const RADIUS_PX = SIZE.touchTarget / 2;
const MIN_DRAG_DISTANCE_PX = 6;

interface HandleTargetProps {
  label: string;
  /** Points are relative to the map, except `windowPoint`, which is only good for differences. */
  center: ScreenPoint;
  onTap: (point: ScreenPoint) => void;
  onTouchDown: (point: ScreenPoint, windowPoint: ScreenPoint) => void;
  onDrag: (windowPoint: ScreenPoint) => void;
  onDragEnd: (isCancelled: boolean) => void;
}

/** An invisible touch target above a handle. A touch that starts on it never reaches the map. */
export function HandleTarget({
  label,
  center,
  onTap,
  onTouchDown,
  onDrag,
  onDragEnd,
}: HandleTargetProps): ReactNode {
  const left = center.x - RADIUS_PX;
  const top = center.y - RADIUS_PX;
  // The callbacks edit the sketch, which lives on the JavaScript thread.
  const panGesture = usePanGesture({
    disableReanimated: true,
    testID: label,
    minDistance: MIN_DRAG_DISTANCE_PX,
    maxPointers: 1,
    onBegin: ({ x, y, absoluteX, absoluteY }) =>
      onTouchDown({ x: left + x, y: top + y }, { x: absoluteX, y: absoluteY }),
    onUpdate: ({ absoluteX, absoluteY }) => onDrag({ x: absoluteX, y: absoluteY }),
    onDeactivate: ({ canceled }) => onDragEnd(canceled),
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    onActivate: ({ x, y }) => onTap({ x: left + x, y: top + y }),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);
  return (
    <View style={[styles.frame, { left, top }]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label={label}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => onTap(center)}
          collapsable={false}
          style={styles.target}
        />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'box-none' },
  target: { width: SIZE.touchTarget, height: SIZE.touchTarget },
});
