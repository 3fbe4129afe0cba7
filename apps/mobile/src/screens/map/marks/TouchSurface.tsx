import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useMapStore } from '../../../map/map-context.ts';
import { createTouchTracker, type TouchTool } from './touch-tracker.ts';

/** Covers the map and takes its touches: one finger for `tool`, two for the camera. */
export function TouchSurface({ tool }: { tool: TouchTool }): ReactNode {
  const mapStore = useMapStore();
  const [tracker] = useState(() => createTouchTracker(mapStore));
  useEffect(() => tracker.cancel, [tracker]);
  const gesture = usePanGesture({
    // The callbacks edit stores, which live on the JavaScript thread.
    disableReanimated: true,
    testID: 'mark-surface',
    // Activating at once keeps the stack's swipe back from taking a stroke.
    minDistance: 0,
    onTouchesDown: ({ allTouches }) => tracker.handleDown(allTouches, tool),
    onTouchesMove: ({ allTouches }) => tracker.handleMove(allTouches),
    // `allTouches` still has the fingers that were lifted.
    onTouchesUp: ({ allTouches, changedTouches }) =>
      tracker.handleUp(
        allTouches.filter((touch) => !changedTouches.some(({ id }) => id === touch.id)),
      ),
    onTouchesCancel: tracker.cancel,
  });
  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.surface} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
