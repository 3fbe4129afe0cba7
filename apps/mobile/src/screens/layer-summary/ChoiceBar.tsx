import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../text/numbers.ts';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';
import { RADIUS, SIZE, SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const BAR_HEIGHT = 12;
const MAX_SKELETON_BAR_COUNT = 8;

interface ChoiceBarProps {
  label: string;
  valueText: string;
  color: string;
  /** The value as a fraction of the chart's total. */
  share: number;
  onPress: () => void;
}

export function ChoiceBar({ label, valueText, color, share, onPress }: ChoiceBarProps): ReactNode {
  const colors = useColors();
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
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        {share > 0 && (
          <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: color }]} />
        )}
      </View>
    </Touchable>
  );
}

export function ChoiceBarsSkeleton({ barCount }: { barCount: number }): ReactNode {
  return (
    <Skeleton label="Loading the chart">
      {Array.from({ length: Math.min(barCount, MAX_SKELETON_BAR_COUNT) }, (_, index) => (
        <View key={index} style={[styles.row, styles.skeletonRow]}>
          <SkeletonBlock width="36%" />
          <SkeletonBlock height={BAR_HEIGHT} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.control, paddingVertical: 6, gap: 6 },
  skeletonRow: { justifyContent: 'flex-end', gap: 10 },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  label: { flex: 1 },
  figure: { fontVariant: ['tabular-nums'] },
  share: { minWidth: 40, textAlign: 'right' },
  // `minWidth` keeps a tiny share visible.
  bar: { height: BAR_HEIGHT, minWidth: SPACE.xs, borderRadius: RADIUS.pill },
});
