import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../Icon.tsx';
import { SIZE } from '../tokens.ts';

interface DragHandleProps {
  /** Names the row for screen readers. */
  label: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  /** Called by the screen reader's actions, with -1 for up and 1 for down. */
  onStep: (step: number) => void;
  /** `pointerY` is in window coordinates. */
  onDragStart: (pointerY: number) => void;
  onDragMove: (pointerY: number) => void;
  onDragEnd: (isCancelled: boolean) => void;
}

export function DragHandle({
  label,
  canMoveUp,
  canMoveDown,
  onStep,
  onDragStart,
  onDragMove,
  onDragEnd,
}: DragHandleProps): ReactNode {
  const gesture = usePanGesture({
    // The callbacks update React state, so they run on the JavaScript thread.
    disableReanimated: true,
    // Activates before the enclosing scroll view reaches its touch slop and takes the touch.
    minDistance: 0,
    onBegin: ({ absoluteY }) => onDragStart(absoluteY),
    onActivate: ({ absoluteY }) => onDragMove(absoluteY),
    onUpdate: ({ absoluteY }) => onDragMove(absoluteY),
    onFinalize: ({ canceled }) => onDragEnd(canceled),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={`Reorder ${label}`}
        accessibilityActions={[
          ...(canMoveUp ? [{ name: 'moveUp', label: 'Move up' }] : []),
          ...(canMoveDown ? [{ name: 'moveDown', label: 'Move down' }] : []),
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'moveUp') onStep(-1);
          if (actionName === 'moveDown') onStep(1);
        }}
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="textSecondary" size={20} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: SIZE.touchTarget, height: 60, alignItems: 'center', justifyContent: 'center' },
});
