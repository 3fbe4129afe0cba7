import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { createStylesHook } from './theme.ts';
import { SIZE, SPACE } from './tokens.ts';

interface DetailRowProps {
  label: string;
  value?: string;
  /** Follows the value, or stands in for it. */
  children?: ReactNode;
  isLast?: boolean;
}

/** A label and its value, in a sheet. */
export function DetailRow({ label, value, children, isLast }: DetailRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, !isLast && styles.divided]}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.valueArea}>
        {value !== undefined && (
          <Text variant="bodyStrong" selectable style={styles.value}>
            {value}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    divided: { borderBottomWidth: 1, borderBottomColor: colors.border },
    label: { maxWidth: '45%', paddingVertical: SPACE.sm },
    valueArea: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    value: { flexShrink: 1, paddingVertical: SPACE.sm, textAlign: 'right' },
  }),
);
