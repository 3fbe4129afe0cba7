import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon.tsx';
import { RadioButton, RadioGroup } from './RadioButton.tsx';
import { Text } from './Text.tsx';
import { SPACE } from './tokens.ts';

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
  return (
    <RadioGroup label={label}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <RadioButton
            key={option.value}
            isSelected={isSelected}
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
          </RadioButton>
        );
      })}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: SPACE.lg + 4,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    gap: 6,
  },
  // With the check mark and its gap, a selected option keeps the same width.
  selectedOption: { paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
});
