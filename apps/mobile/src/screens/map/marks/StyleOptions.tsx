import { MARK_COLORS, MARK_WIDTHS_PX, type MarkStyle } from '@offline-mapper/core/model/mark.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMarkForegroundColor } from '../../../map/style/marks.ts';
import { Text } from '../../../ui/Text.tsx';
import { createStylesHook } from '../../../ui/theme.ts';
import { FLOATING_SHADOW, RADIUS, SIZE, SPACE } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

/** In the order of `MARK_COLORS` and `MARK_WIDTHS_PX`. */
const COLOR_NAMES = ['Red', 'Yellow', 'Green', 'Blue', 'White', 'Black'];
const WIDTH_NAMES = ['Thin', 'Medium', 'Thick'];
const TEXT_SIZE_NAMES = ['Small', 'Medium', 'Large'];

interface StyleOptionsProps {
  markStyle: MarkStyle;
  /** Called only with a value that differs from `markStyle`. */
  onChange: (changes: Partial<MarkStyle>) => void;
}

interface OptionProps {
  label: string | undefined;
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}

function Option({ label, isSelected, onSelect, children }: OptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        if (!isSelected) onSelect();
      }}
      style={styles.target}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
    </Touchable>
  );
}

export function MarkColorOptions({ markStyle, onChange }: StyleOptionsProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.group}>
      {MARK_COLORS.map((color, index) => (
        <Option
          key={color}
          label={COLOR_NAMES[index]}
          isSelected={color === markStyle.color}
          onSelect={() => onChange({ color })}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === markStyle.color && (
              <Check aria-hidden color={getMarkForegroundColor(color)} size={18} strokeWidth={3} />
            )}
          </View>
        </Option>
      ))}
    </View>
  );
}

/** With `isText` the widths are shown as the text sizes that they set. */
export function MarkWidthOptions({
  markStyle,
  isText,
  onChange,
}: StyleOptionsProps & { isText: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={isText ? 'Text size' : 'Width'} style={styles.group}>
      {MARK_WIDTHS_PX.map((widthPx, index) => (
        <Option
          key={widthPx}
          label={(isText ? TEXT_SIZE_NAMES : WIDTH_NAMES)[index]}
          isSelected={widthPx === markStyle.widthPx}
          onSelect={() => onChange({ widthPx })}
        >
          {isText ? (
            <Text
              variant="bodyStrong"
              allowFontScaling={false}
              style={{ fontSize: 12 + 4 * index }}
            >
              A
            </Text>
          ) : (
            <View style={[styles.lineSample, { height: widthPx }]} />
          )}
        </Option>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      justifyContent: 'space-around',
      paddingHorizontal: 2,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    target: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    ring: {
      width: SIZE.touchTarget - SPACE.sm,
      height: SIZE.touchTarget - SPACE.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    selectedRing: { borderColor: colors.text },
    swatch: {
      width: 30,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      boxShadow: 'inset 0 0 0 1px rgba(128, 128, 128, 0.55)',
    },
    lineSample: {
      width: 22,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.text,
      transform: [{ rotate: '-45deg' }],
    },
  }),
);
