import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DragScrollView } from '../../ui/reorder/DragScrollView.tsx';
import { SPACE } from '../../ui/tokens.ts';

/** The scrolling content of a page that holds a `ReorderableList`. */
export function DragPageScrollView({ children }: { children: ReactNode }): ReactNode {
  return <DragScrollView contentContainerStyle={styles.content}>{children}</DragScrollView>;
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.lg },
});
