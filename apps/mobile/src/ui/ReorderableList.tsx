import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useServices } from '../services/context.ts';
import { useToasts } from '../state/app-context.ts';
import { FloatingRow, ShiftingRow, type ReorderState } from './reorder/drag-rows.tsx';
import { DragHandle } from './reorder/DragHandle.tsx';
import { useDragScroller } from './reorder/DragScrollView.tsx';
import { findDropIndex, moveItem, sortByIds, sumHeights } from './reorder/row-offsets.ts';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  /** Names an item for screen readers. */
  getLabel: (item: Item) => string;
  /** Renders what follows the drag handle. */
  renderItem: (item: Item) => ReactNode;
  /** Saves the new order. If it fails, the error is shown and the rows move back. */
  onReorder: (ids: string[]) => unknown;
}

/** Rows that are reordered by their handles. It must be inside a `DragScrollView`. */
export function ReorderableList<Item extends { id: string }>({
  items,
  getLabel,
  renderItem,
  onReorder,
}: ReorderableListProps<Item>): ReactNode {
  const { device } = useServices();
  const { showError } = useToasts();
  const scroller = useDragScroller();
  const [store] = useState(() =>
    createStore<ReorderState>(() => ({ drag: null, pendingIds: null })),
  );
  const [heightsById] = useState(() => new Map<string, number>());
  const pendingIds = useStore(store, (state) => state.pendingIds);
  const shownItems = pendingIds === null ? items : sortByIds(items, pendingIds);

  async function moveRow(fromIndex: number, toIndex: number): Promise<void> {
    const ids = moveItem(shownItems, fromIndex, toIndex).map(({ id }) => id);
    store.setState({ pendingIds: ids });
    try {
      await onReorder(ids);
      AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${ids.length}`);
    } catch (error) {
      showError(error);
    }
    if (store.getState().pendingIds === ids) store.setState({ pendingIds: null });
  }

  function startDrag(fromIndex: number, pointerY: number): void {
    if (store.getState().drag !== null) return;
    const heights = shownItems.map(({ id }) => heightsById.get(id) ?? 0);
    const onMove = (offsetY: number): void =>
      store.setState({ drag: { fromIndex, offsetY, heights } });
    onMove(0);
    device.playHaptic('selection');
    scroller.startDrag({
      pointerY,
      minOffsetY: -sumHeights(heights.slice(0, fromIndex)),
      maxOffsetY: sumHeights(heights.slice(fromIndex + 1)),
      onMove,
    });
  }

  // A second finger on another handle is ignored.
  function moveDrag(index: number, pointerY: number): void {
    if (store.getState().drag?.fromIndex === index) scroller.movePointer(pointerY);
  }

  function endDrag(index: number, isCancelled: boolean): void {
    const { drag } = store.getState();
    if (drag?.fromIndex !== index) return;
    scroller.stopDrag();
    store.setState({ drag: null });
    const dropIndex = findDropIndex(drag);
    if (!isCancelled && dropIndex !== index) void moveRow(index, dropIndex);
  }

  const rows = shownItems.map((item, index) => ({
    id: item.id,
    content: (
      <>
        <DragHandle
          label={getLabel(item)}
          canMoveUp={index > 0}
          canMoveDown={index < shownItems.length - 1}
          onStep={(step) => void moveRow(index, index + step)}
          onDragStart={(pointerY) => startDrag(index, pointerY)}
          onDragMove={(pointerY) => moveDrag(index, pointerY)}
          onDragEnd={(isCancelled) => endDrag(index, isCancelled)}
        />
        <View style={styles.content}>{renderItem(item)}</View>
      </>
    ),
  }));

  return (
    <View>
      {rows.map(({ id, content }, index) => (
        <ShiftingRow
          key={id}
          store={store}
          index={index}
          onHeightChange={(height) => heightsById.set(id, height)}
        >
          {content}
        </ShiftingRow>
      ))}
      <FloatingRow store={store} contents={rows.map(({ content }) => content)} />
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
