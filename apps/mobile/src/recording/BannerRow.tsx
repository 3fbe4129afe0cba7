import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../ui/Icon.tsx';
import { Text } from '../ui/Text.tsx';
import { createStylesHook } from '../ui/theme.ts';
import { RADIUS, SIZE, SPACE, type ColorName } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';

/** The banner shares the screen with every tool, so its text grows less than a page's. */
const MAX_FONT_SCALE = 1.4;

interface BannerButtonProps {
  label: string;
  /** Replaces the label on screen. */
  icon?: IconComponent;
  color?: ColorName;
  onPress: () => void;
}

export function BannerButton({
  label,
  icon,
  color = 'onToolbar',
  onPress,
}: BannerButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.button, !icon && styles.labeledButton]}>
        {icon ? (
          <Icon icon={icon} color={color} size={20} />
        ) : (
          <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface BannerRowProps {
  icon: IconComponent;
  color: ColorName;
  title: string;
  detail: string;
  hasDivider?: boolean;
  /** `BannerButton`s. */
  children?: ReactNode;
}

/** One message of the recording banner. */
export function BannerRow({
  icon,
  color,
  title,
  detail,
  hasDivider,
  children,
}: BannerRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, hasDivider && styles.divided]}>
      <Icon icon={icon} color={color} size={18} />
      <View role="status" aria-live="polite" style={styles.texts}>
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="onToolbarSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingRight: SPACE.xs },
    divided: { borderTopWidth: 1, borderTopColor: colors.toolbarMuted },
    texts: { flex: 1, paddingLeft: 10, paddingRight: SPACE.xs, paddingVertical: SPACE.sm },
    target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, padding: SPACE.xs },
    button: {
      minHeight: SIZE.touchTarget - SPACE.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.toolbarMuted,
    },
    labeledButton: { paddingHorizontal: 14 },
  }),
);
