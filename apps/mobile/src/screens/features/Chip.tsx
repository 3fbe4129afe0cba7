import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStylesHook } from '../../ui/theme.ts';
import { RADIUS, SIZE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const CHIP_HEIGHT = 38;

interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** Without an icon the chip is an active filter, which a press removes. */
  icon?: IconComponent;
  onPress: () => void;
}

export function Chip({ label, accessibilityLabel = label, icon, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const isFilter = icon === undefined;
  return (
    <Touchable
      aria-label={isFilter ? `Remove filter ${label}` : accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isFilter && styles.filterChip]}>
        {icon && <Icon icon={icon} size={16} />}
        <Text
          variant="captionStrong"
          color={isFilter ? 'background' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {isFilter && <Icon icon={X} color="background" size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    target: { maxWidth: '100%', paddingVertical: (SIZE.touchTarget - CHIP_HEIGHT) / 2 },
    chip: {
      minHeight: CHIP_HEIGHT,
      paddingHorizontal: 14,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    filterChip: { backgroundColor: colors.text, borderColor: colors.text },
    label: { flexShrink: 1 },
  }),
);
