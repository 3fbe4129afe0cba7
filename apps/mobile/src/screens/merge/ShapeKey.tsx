import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { MAP_COLORS, RADIUS, type ColorName } from '../../ui/tokens.ts';
import { SHAPE_STYLES, type ShapeType } from './review-shapes.ts';

/** The dot or ring that stands for `type` on the map. */
export function ShapeDot({ type }: { type: ShapeType }): ReactNode {
  const { color, isHollow } = SHAPE_STYLES[type];
  const backgroundColor = isHollow ? MAP_COLORS.paper : color;
  return <View style={[styles.dot, { borderColor: color, backgroundColor }]} />;
}

interface ShapeKeyProps {
  /** Without it there is only the label. */
  type?: ShapeType;
  label: string;
  color?: ColorName;
}

export function ShapeKey({ type, label, color = 'textSecondary' }: ShapeKeyProps): ReactNode {
  return (
    <View style={styles.key}>
      {type && <ShapeDot type={type} />}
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
