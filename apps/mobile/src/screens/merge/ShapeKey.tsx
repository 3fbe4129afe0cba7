import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { MAP_COLORS, RADIUS, type ColorName } from '../../ui/tokens.ts';
import { SHAPE_STYLES, type ShapeType } from './review-shapes.ts';

interface ShapeKeyProps {
  /** Without it there is only the label. */
  type?: ShapeType;
  label: string;
  color?: ColorName;
}

/** A caption behind the dot or ring that stands for `type` on the map. */
export function ShapeKey({ type, label, color = 'textSecondary' }: ShapeKeyProps): ReactNode {
  const style = type && SHAPE_STYLES[type];
  return (
    <View style={styles.key}>
      {style && (
        <View
          style={[
            styles.dot,
            {
              borderColor: style.color,
              backgroundColor: style.isHollow ? MAP_COLORS.paper : style.color,
            },
          ]}
        />
      )}
      <Text variant="caption" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 10, height: 10, borderWidth: 2.5, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
