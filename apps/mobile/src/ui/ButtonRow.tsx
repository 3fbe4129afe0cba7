import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from './tokens.ts';

/** Shares a row between buttons, and wraps when large text needs the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={styles.cell}>
              <View style={styles.button}>{child}</View>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  // Short labels, such as Cancel and Save, get equal buttons. On `cell` it would apply after growing.
  button: { minWidth: 88 },
});
