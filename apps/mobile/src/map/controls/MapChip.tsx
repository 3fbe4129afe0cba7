import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { createStylesHook } from '../../ui/theme.ts';
import { FLOATING_SHADOW, RADIUS, SIZE, SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const CHIP_HEIGHT = 40;

/** A long neighbour must leave room for an icon and a short label, such as "± 3 m". */
const MIN_CHIP_WIDTH = 92;

interface MapChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the chip a switch. */
  isOn?: boolean;
  onPress: () => void;
}

/** A small pill over the map. */
export function MapChip({
  label,
  accessibilityLabel,
  leading,
  trailing,
  isOn,
  onPress,
}: MapChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.chip}>
        {leading}
        <Text
          variant="captionStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    target: {
      flexShrink: 1,
      minWidth: MIN_CHIP_WIDTH,
      minHeight: SIZE.touchTarget,
      justifyContent: 'center',
    },
    chip: {
      minHeight: CHIP_HEIGHT,
      paddingHorizontal: 14,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  }),
);
