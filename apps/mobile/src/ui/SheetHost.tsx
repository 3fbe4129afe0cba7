import { Fragment, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppContext } from '../state/app-context.ts';

/** Draws the open modal sheet above `children`, and hides those from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const { sheetStore, toastStore } = useAppContext();
  const sheet = useStore(sheetStore, (state) => state.sheet);

  // A toast about an earlier action would float above the new sheet. Running work keeps its toast.
  useEffect(() => {
    const { toast, hideSettledToast } = toastStore.getState();
    if (sheet !== null && toast?.tone !== 'pending') hideSettledToast();
  }, [sheet, toastStore]);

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
