import { createContext, use, useState, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { createDragScroller, type DragScroller } from './drag-scroller.ts';

const DragScrollerContext = createContext<DragScroller | null>(null);

export function useDragScroller(): DragScroller {
  const scroller = use(DragScrollerContext);
  if (scroller === null) throw new Error('useDragScroller requires a DragScrollView ancestor');
  return scroller;
}

/** The scroll view around a `ReorderableList`. It scrolls when a row is dragged to its edge. */
export function DragScrollView(
  props: Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>,
): ReactNode {
  const [scroller] = useState(createDragScroller);
  const { attachView, setContentHeight, setScrollY } = scroller;
  return (
    <DragScrollerContext value={scroller}>
      <ScrollView
        {...props}
        ref={attachView}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrollY(nativeEvent.contentOffset.y)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      />
    </DragScrollerContext>
  );
}
