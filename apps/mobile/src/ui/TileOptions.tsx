import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { useFontScale } from './primitives.ts';
import { Text } from './Text.tsx';
import { createStylesHook } from './theme.ts';
import { RADIUS, SPACE } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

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
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const color = isSelected ? 'background' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.tile, { flexBasis }, isSelected && styles.selectedTile]}
          >
            <Icon icon={option.icon} color={color} />
            <Text variant="captionStrong" color={color}>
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
    tile: {
      flexGrow: 1,
      paddingHorizontal: SPACE.xs,
      paddingVertical: SPACE.md,
      alignItems: 'center',
      gap: SPACE.xs,
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    selectedTile: { backgroundColor: colors.text, borderColor: colors.text },
  }),
);
