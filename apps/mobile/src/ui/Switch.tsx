import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow.tsx';
import { createStylesHook } from './theme.ts';
import { RADIUS, SIZE } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface SwitchState {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** A switch on its own, for a row that does something else when pressed. */
export function Switch({ label, isOn, onChange }: SwitchState & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

type SwitchRowProps = SwitchState &
  Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'isFlush' | 'isDisabled'>;

/** A row that toggles wherever it is pressed. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchTrack isOn={isOn} />}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    target: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
    track: {
      width: 50,
      padding: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.inputBorder,
    },
    onTrack: { backgroundColor: colors.text, alignItems: 'flex-end' },
    thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  }),
);
