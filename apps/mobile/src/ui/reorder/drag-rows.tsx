import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { createStylesHook } from '../theme.ts';
import { FLOATING_SHADOW, SPACE } from '../tokens.ts';
import { getRowOffset, sumHeights, type RowDrag } from './row-offsets.ts';

/** Rows subscribe to this one by one, so a drag renders only those that move. */
export interface ReorderState {
  drag: RowDrag | null;
  /** The order that is shown between a drop and the end of its save. */
  pendingIds: string[] | null;
}

interface ShiftingRowProps {
  store: StoreApi<ReorderState>;
  index: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** A row in the list. It makes way for the dragged row, and is invisible while it is that row. */
export function ShiftingRow({
  store,
  index,
  onHeightChange,
  children,
}: ShiftingRowProps): ReactNode {
  const styles = useStyles();
  const translateY = useStore(store, ({ drag }) => (drag ? getRowOffset(drag, index) : 0));
  const isDragged = useStore(store, ({ drag }) => drag?.fromIndex === index);
  return (
    <View
      collapsable={false}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.row, { opacity: isDragged ? 0 : 1, transform: [{ translateY }] }]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

interface FloatingRowProps {
  store: StoreApi<ReorderState>;
  /** The content of every row, in list order. */
  contents: readonly ReactNode[];
}

/**
 * A copy of the dragged row, above the list. Raising the row itself with `zIndex` can make React
 * Native remove and reinsert its native view, which detaches the gesture in progress.
 */
export function FloatingRow({ store, contents }: FloatingRowProps): ReactNode {
  const styles = useStyles();
  const drag = useStore(store, (state) => state.drag);
  if (drag === null) return null;
  const translateY = sumHeights(drag.heights.slice(0, drag.fromIndex)) + drag.offsetY;
  return (
    <View aria-hidden style={[styles.row, styles.floatingRow, { transform: [{ translateY }] }]}>
      {contents[drag.fromIndex]}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.lg },
    floatingRow: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      backgroundColor: colors.surfaceMuted,
      boxShadow: FLOATING_SHADOW,
      pointerEvents: 'none',
    },
    divider: {
      position: 'absolute',
      top: 0,
      left: SPACE.lg,
      right: SPACE.lg,
      height: 1,
      backgroundColor: colors.border,
    },
  }),
);
