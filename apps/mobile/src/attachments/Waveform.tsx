import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../ui/theme.ts';
import { RADIUS, type ColorName } from '../ui/tokens.ts';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 28;

interface WaveformProps {
  /** One bar each, from 0 to 1. */
  levels: readonly number[];
  /** The share of the bars, from the start, that is drawn in `color`. */
  fraction: number;
  color: ColorName;
}

export function Waveform({ levels, fraction, color }: WaveformProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT),
              backgroundColor: colors[index < fraction * levels.length ? color : 'inputBorder'],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
    pointerEvents: 'none',
  },
  bar: { flex: 1, maxWidth: 3, borderRadius: RADIUS.pill },
});
