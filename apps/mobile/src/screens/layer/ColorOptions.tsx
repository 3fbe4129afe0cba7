import { LAYER_COLORS } from '@offline-mapper/core/model/layer.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { createStylesHook } from '../../ui/theme.ts';
import { RADIUS, SIZE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

/** In the order of `LAYER_COLORS`. */
const COLOR_NAMES = ['Violet', 'Blue', 'Teal', 'Pink', 'Green', 'Brown', 'Indigo', 'Slate'];

interface ColorOptionsProps {
  selectedColor: string;
  onSelect: (color: string) => void;
}

export function ColorOptions({ selectedColor, onSelect }: ColorOptionsProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.group}>
      {LAYER_COLORS.map((color, index) => {
        const isSelected = color === selectedColor;
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={COLOR_NAMES[index]}
            aria-checked={isSelected}
            onPress={() => onSelect(color)}
            style={styles.target}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isSelected && <Icon icon={Check} color="onToolbar" size={20} />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap' },
    // Eight targets of 48 dp do not fit a phone's width, so they form two rows.
    target: {
      width: '25%',
      minHeight: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    ring: { padding: 2, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
    selectedRing: { borderColor: colors.text },
    swatch: {
      width: 36,
      height: 36,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
