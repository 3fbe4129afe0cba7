import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStylesHook } from './theme.ts';
import { RADIUS, SIZE, SPACE } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface OptionButtonsProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** One choice among a few, side by side. */
export function OptionButtons<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: OptionButtonsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            {isSelected && <Icon icon={Check} color="background" size={18} />}
            <Text
              variant="bodyStrong"
              color={isSelected ? 'background' : 'text'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    option: {
      flexGrow: 1,
      maxWidth: '100%',
      minHeight: SIZE.touchTarget,
      // With the check mark and its gap, a selected option keeps the same width.
      paddingHorizontal: SPACE.lg + 4,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    selectedOption: {
      paddingHorizontal: SPACE.sm,
      backgroundColor: colors.text,
      borderColor: colors.text,
    },
    label: { flexShrink: 1 },
  }),
);
