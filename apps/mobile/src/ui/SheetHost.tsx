import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppContext } from '../state/app-context.ts';

/** Draws the open modal sheet above `children`, and hides those from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const sheet = useStore(useAppContext().sheetStore, (state) => state.sheet);
  return (
    <>
      <View aria-hidden={sheet !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheet && <Fragment key={sheet.id}>{sheet.element}</Fragment>}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
