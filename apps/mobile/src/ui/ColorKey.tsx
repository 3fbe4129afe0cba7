import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from './LayerTile.tsx';
import { Text } from './Text.tsx';
import { SPACE } from './tokens.ts';

export function ColorKey({ color, label }: { color: string; label: string }): ReactNode {
  return (
    <View style={styles.key}>
      <ColorDot color={color} />
      <Text variant="caption" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Lays `ColorKey`s out in rows that wrap. */
export function ColorKeyList({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
