import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../text/numbers.ts';
import { Text } from '../../ui/Text.tsx';
import { SIZE, SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const BAR_HEIGHT = 16;

interface ChoiceBarProps {
  label: string;
  valueText: string;
  color: string;
  /** The value as a fraction of the chart's total. */
  share: number;
  /** The value as a fraction of the chart's largest value. */
  lengthFraction: number;
  onPress: () => void;
}

export function ChoiceBar({
  label,
  valueText,
  color,
  share,
  lengthFraction,
  onPress,
}: ChoiceBarProps): ReactNode {
  const shareText = formatPercent(share);
  return (
    <Touchable
      aria-label={`${label}, ${valueText}, ${shareText}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong" style={styles.figure}>
          {valueText}
        </Text>
        <Text variant="caption" color="textSecondary" style={[styles.figure, styles.share]}>
          {shareText}
        </Text>
      </View>
      <View style={[styles.bar, { width: `${lengthFraction * 100}%`, backgroundColor: color }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.control, paddingVertical: 6, gap: 6 },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  label: { flex: 1 },
  figure: { fontVariant: ['tabular-nums'] },
  share: { minWidth: 40, textAlign: 'right' },
  // Even zero leaves a stub, which marks the axis.
  bar: { height: BAR_HEIGHT, minWidth: 2, borderRadius: SPACE.xs },
});
