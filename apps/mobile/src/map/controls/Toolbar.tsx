import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { ENTER_FROM_BELOW } from '../../ui/motion.ts';
import { Text } from '../../ui/Text.tsx';
import { createStylesHook, useColors } from '../../ui/theme.ts';
import { FLOATING_SHADOW, RADIUS, SIZE, SPACE, type ColorName } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const TOOLBAR_PADDING = 6;

/** The dark bar at the bottom of the map. Holds up to five `ToolbarItem`s. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Animated.View role="toolbar" entering={ENTER_FROM_BELOW} style={useStyles().toolbar}>
      {children}
    </Animated.View>
  );
}

const FOREGROUNDS = {
  plain: 'onToolbar',
  primary: 'onAccent',
  active: 'accent',
  danger: 'dangerOnToolbar',
} satisfies Record<string, ColorName>;

interface ToolbarItemProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** A toolbar has one `primary` item. `active` marks a tool that is switched on. */
  variant?: keyof typeof FOREGROUNDS;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function ToolbarItem({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
  isBusy = false,
}: ToolbarItemProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const foreground = FOREGROUNDS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.item,
        variant === 'primary' && styles.primaryItem,
        variant === 'active' && styles.activeItem,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={styles.spinner} />
      ) : (
        <Icon icon={icon} color={foreground} size={24} />
      )}
      <Text
        variant="label"
        color={foreground}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    toolbar: {
      minHeight: SIZE.toolbar,
      padding: TOOLBAR_PADDING,
      flexDirection: 'row',
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.toolbar,
      boxShadow: `inset 0 0 0 1px ${colors.toolbarMuted}, ${FLOATING_SHADOW}`,
    },
    item: {
      flex: 1,
      minWidth: SIZE.touchTarget,
      paddingHorizontal: 2,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.xs,
      borderRadius: RADIUS.sheet - TOOLBAR_PADDING,
    },
    primaryItem: {
      flex: 1.5,
      marginHorizontal: 2,
      paddingHorizontal: SPACE.xs,
      backgroundColor: colors.accent,
    },
    activeItem: { backgroundColor: colors.toolbarMuted },
    spinner: { height: 24 },
  }),
);
