import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from './tokens.ts';

/** Shares a row between buttons, and wraps when large text needs the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  // `minWidth` gives short labels, such as Cancel and Save, equal buttons.
  cell: { flexGrow: 1, minWidth: 88, maxWidth: '100%' },
});
