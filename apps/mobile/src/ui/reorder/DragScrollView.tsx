import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { createDragScroller, type DragScroller } from './drag-scroller.ts';

const DragScrollerContext = createContext<DragScroller | null>(null);

export function useDragScroller(): DragScroller {
  const scroller = use(DragScrollerContext);
  if (scroller === null) throw new Error('useDragScroller requires a DragScrollView ancestor');
  return scroller;
}

interface DragScrollViewProps extends Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'children'
> {
  ref?: RefObject<ScrollViewInstance | null>;
}

/** The scroll view around a `ReorderableList`. It scrolls when a row is dragged to its edge. */
export function DragScrollView({ ref, ...scrollProps }: DragScrollViewProps): ReactNode {
  const [scroller] = useState(createDragScroller);
  const { attachView, setContentHeight, setScrollY } = scroller;
  const ownRef = useRef<ScrollViewInstance>(null);
  const viewRef = ref ?? ownRef;

  useEffect(() => {
    attachView(viewRef.current);
    return () => attachView(null);
  }, [attachView, viewRef]);

  return (
    <DragScrollerContext value={scroller}>
      <ScrollView
        {...scrollProps}
        ref={viewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrollY(nativeEvent.contentOffset.y)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      />
    </DragScrollerContext>
  );
}
