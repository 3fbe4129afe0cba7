import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { useFontScale } from './primitives.ts';
import { RadioButton, RadioGroup } from './RadioButton.tsx';
import { Text } from './Text.tsx';
import { SPACE } from './tokens.ts';

/** Four tiles fit a screen of 320 px. They wrap when the text is larger. */
const MIN_TILE_WIDTH = 66;

interface TileOptionsProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon: IconComponent }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** One choice among three or four, each with an icon above its label. */
export function TileOptions<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: TileOptionsProps<Value>): ReactNode {
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <RadioGroup label={label}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const color = isSelected ? 'background' : 'text';
        return (
          <RadioButton
            key={option.value}
            isSelected={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.tile, { flexBasis }]}
          >
            <Icon icon={option.icon} color={color} />
            <Text variant="captionStrong" color={color}>
              {option.label}
            </Text>
          </RadioButton>
        );
      })}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md, gap: SPACE.xs },
});
