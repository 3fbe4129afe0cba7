import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from './primitives.ts';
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
  const layout = useIsLargeText() ? stackedStyles : inlineStyles;
  return (
    <View style={[layout.row, !isLast && styles.divided]}>
      <Text color="textSecondary" style={layout.label}>
        {label}
      </Text>
      <View style={layout.valueArea}>
        {value !== undefined && (
          <Text variant="bodyStrong" selectable style={layout.value}>
            {value}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({ divided: { borderBottomWidth: 1, borderBottomColor: colors.border } }),
);

const inlineStyles = StyleSheet.create({
  row: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { maxWidth: '45%', paddingVertical: SPACE.sm },
  valueArea: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  value: { flexShrink: 1, paddingVertical: SPACE.sm, textAlign: 'right' },
});

const stackedStyles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  label: {},
  valueArea: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
