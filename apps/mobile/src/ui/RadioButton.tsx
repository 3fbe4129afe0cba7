import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from './theme.ts';
import { RADIUS, SIZE, SPACE } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

/** Lays `RadioButton`s out in rows that wrap. `label` names the group for screen readers. */
export function RadioGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

interface RadioButtonProps {
  /** Fills the button with the `text` colour, so its content must use `background`. */
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function RadioButton({ isSelected, style, ...props }: RadioButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isSelected}
      style={[styles.button, isSelected && styles.selectedButton, style]}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    button: {
      flexGrow: 1,
      maxWidth: '100%',
      minHeight: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    selectedButton: { backgroundColor: colors.text, borderColor: colors.text },
  }),
);
