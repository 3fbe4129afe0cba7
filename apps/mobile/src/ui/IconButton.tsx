import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { createStylesHook } from './theme.ts';
import { FLOATING_SHADOW, RADIUS, SIZE, type ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `outlined` on a page, `muted` in a sheet, `floating` over the map, `plain` inside a row. */
  variant?: 'outlined' | 'muted' | 'floating' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    muted: { backgroundColor: colors.surfaceMuted },
    floating: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
    plain: {},
  }),
);
