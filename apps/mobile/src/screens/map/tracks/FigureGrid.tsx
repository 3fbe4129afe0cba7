import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Quantity } from '../../../text/quantities.ts';
import { Measurement } from '../../../ui/Measurement.tsx';
import { useIsLargeText } from '../../../ui/primitives.ts';
import { SPACE } from '../../../ui/tokens.ts';

interface FigureGridProps {
  figures: readonly { label: string; quantity: Quantity }[];
}

/** Lays `Measurement`s out three to a row, or two with large text. */
export function FigureGrid({ figures }: FigureGridProps): ReactNode {
  const minWidth = useIsLargeText() ? '50%' : '33.3%';
  return (
    <View style={styles.grid}>
      {figures.map(({ label, quantity }) => (
        <View key={label} accessible style={[styles.cell, { minWidth }]}>
          <Measurement quantity={quantity} label={label} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  cell: { paddingRight: SPACE.xs },
});
