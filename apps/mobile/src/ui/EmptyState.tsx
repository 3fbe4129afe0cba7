import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Explanation, type ExplanationProps } from './Explanation.tsx';
import { SPACE } from './tokens.ts';

/** Fills a page that has nothing to list. */
export function EmptyState(props: ExplanationProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Explanation {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACE.lg } });
