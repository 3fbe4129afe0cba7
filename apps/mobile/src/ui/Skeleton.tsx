import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from './theme.ts';
import { RADIUS, SPACE } from './tokens.ts';

const PULSE_OPACITY = 0.5;
const PULSE_DURATION_MS = 800;

/** Uneven, like real titles. */
const TITLE_WIDTHS = ['52%', '38%', '62%', '45%'] as const;

interface SkeletonProps {
  /** Read by screen readers, such as "Loading features". */
  label: string;
  /** `SkeletonBlock`s in the layout of the content, so that little moves when it arrives. */
  children: ReactNode;
}

/** The placeholder of content that is loading. It pulses, unless motion is reduced. */
export function Skeleton({ label, children }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  /** Defaults to that of a line of text. */
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = 14 }: SkeletonBlockProps): ReactNode {
  const backgroundColor = useColors().surfaceMuted;
  return <View style={[styles.block, { width, height, backgroundColor }]} />;
}

interface SkeletonRowsProps {
  label: string;
  rowCount: number;
  /** True inside a container that already has side padding, such as a sheet. */
  isFlush?: boolean;
}

/** The placeholder of list rows that have a tile, a title and a subtitle. */
export function SkeletonRows({ label, rowCount, isFlush }: SkeletonRowsProps): ReactNode {
  return (
    <Skeleton label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, !isFlush && styles.inset]}>
          <SkeletonBlock width={44} height={44} />
          <View style={styles.texts}>
            <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <SkeletonBlock width="28%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.input },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  inset: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  texts: { flex: 1, gap: SPACE.sm },
});
