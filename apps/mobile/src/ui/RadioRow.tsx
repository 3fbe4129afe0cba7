import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow.tsx';
import { createStylesHook } from './theme.ts';
import { RADIUS } from './tokens.ts';

interface RadioRowProps extends Omit<ListRowProps, 'trailing' | 'role' | 'aria-checked'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<View style={[styles.ring, isSelected && styles.selectedRing]} />}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    ring: {
      width: 24,
      height: 24,
      borderRadius: RADIUS.pill,
      borderWidth: 1.5,
      borderColor: colors.inputBorder,
    },
    selectedRing: { borderWidth: 7, borderColor: colors.text },
  }),
);
