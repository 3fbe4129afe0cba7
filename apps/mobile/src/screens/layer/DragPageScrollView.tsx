import type { ReactNode } from 'react';
import { PAGE_CONTENT_STYLE } from '../../ui/Page.tsx';
import { DragScrollView } from '../../ui/reorder/DragScrollView.tsx';

/** The scrolling content of a page that holds a `ReorderableList`. */
export function DragPageScrollView({ children }: { children: ReactNode }): ReactNode {
  return <DragScrollView contentContainerStyle={PAGE_CONTENT_STYLE}>{children}</DragScrollView>;
}
