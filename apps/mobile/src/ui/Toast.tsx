import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useAppContext } from '../state/app-context.ts';
import { TONES } from './Badge.tsx';
import { Icon } from './Icon.tsx';
import { ENTER_FROM_BELOW, EXIT } from './motion.ts';
import { TONE_ICONS } from './Notice.tsx';
import { usePrimitives } from './primitives.ts';
import { Text } from './Text.tsx';
import { createStylesHook, useColors, useIsDark } from './theme.ts';
import { FLOATING_SHADOW, RADIUS, SIZE, SPACE } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

const MIN_DURATION_MS = 6000;

/** A toast cannot scroll, and must leave the screen behind it usable. */
const MAX_TOAST_FONT_SCALE = 1.4;

/** Draws the current toast, if there is one. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isDark = useIsDark();
  const { toast, hideToast } = useStore(useAppContext().toastStore);
  const { getRecommendedTimeoutMs } = usePrimitives();

  useEffect(() => {
    if (toast === null || toast.tone === 'pending') return undefined;
    const timerPromise = getRecommendedTimeoutMs(MIN_DURATION_MS).then((timeoutMs) =>
      setTimeout(() => hideToast(toast.id), Math.max(timeoutMs, MIN_DURATION_MS)),
    );
    return () => void timerPromise.then(clearTimeout);
  }, [toast, hideToast, getRecommendedTimeoutMs]);

  if (toast === null) return null;
  const { id, tone, title, detail, action } = toast;
  return (
    <Animated.View
      key={id}
      entering={ENTER_FROM_BELOW}
      exiting={EXIT}
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.toast, isDark && styles.darkToast]}
    >
      {tone === 'pending' ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon icon={TONE_ICONS[tone]} color={TONES[tone].foreground} />
      )}
      <View style={[styles.texts, !action && styles.textsWithoutAction]}>
        <Text variant="bodyStrong" numberOfLines={3} maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
          >
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          onPress={() => {
            hideToast(id);
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" isCentered maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** A screen's toast. While a modal sheet is open, the sheet draws it instead. */
export function ScreenToast(): ReactNode {
  const isFocused = useIsFocused();
  const isSheetOpen = useStore(useAppContext().sheetStore, (state) => state.sheet !== null);
  return isFocused && !isSheetOpen ? <Toast /> : null;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    toast: {
      minHeight: 56,
      padding: SPACE.xs,
      paddingLeft: 14,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      borderRadius: RADIUS.button + 2,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    // A shadow does not separate it from a dark card.
    darkToast: { borderColor: colors.inputBorder },
    texts: { flex: 1, paddingVertical: SPACE.xs },
    textsWithoutAction: { paddingRight: 10 },
    action: {
      maxWidth: '45%',
      minHeight: SIZE.touchTarget,
      paddingHorizontal: SPACE.lg,
      justifyContent: 'center',
      borderRadius: RADIUS.input,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
