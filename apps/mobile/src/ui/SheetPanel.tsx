import X from 'lucide-react-native/icons/x';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBackButton } from '../hooks/use-back-button.ts';
import { Fade } from './Fade.tsx';
import { IconButton } from './IconButton.tsx';
import { ENTER_FROM_BELOW, EXIT } from './motion.ts';
import { Text } from './Text.tsx';
import { createStylesHook, useColors } from './theme.ts';
import { FLOATING_SHADOW, RADIUS, SIZE, SPACE } from './tokens.ts';

const CLOSE_DISTANCE_PX = 96;
const CLOSE_VELOCITY_PX_PER_S = 900;

/** The header does not scroll, so it must leave room for the content. */
const MAX_HEADER_FONT_SCALE = 1.5;

/** The props that give a scroll view the size and padding of a sheet's content. */
export const SHEET_SCROLL_STYLES = {
  style: { flexGrow: 0 },
  contentContainerStyle: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, gap: SPACE.md },
};

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, a drag down and the back button. Null allows none of them. */
  onClose: (() => void) | null;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** The rounded panel of every sheet. It shrinks to the height that its parent allows. */
export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    enabled: onClose !== null,
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      const isClosing = translationY > CLOSE_DISTANCE_PX || velocityY > CLOSE_VELOCITY_PX_PER_S;
      if (isClosing && onClose) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    },
  });
  useBackButton(() => onClose?.());

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose ?? undefined}
      entering={ENTER_FROM_BELOW}
      exiting={EXIT}
      style={styles.frame}
    >
      <Animated.View
        style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACE.lg) }, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, onClose === null && styles.hidden]} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text
                  role="heading"
                  variant="title"
                  numberOfLines={3}
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                >
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text
                    variant="caption"
                    color="textSecondary"
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                  >
                    {subtitle}
                  </Text>
                )}
              </View>
              {onClose && <IconButton icon={X} label="Close" variant="muted" onPress={onClose} />}
            </View>
          </View>
        </GestureDetector>
        <View style={styles.body}>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              // Content that is cut between two rows gives no other sign that it scrolls.
              onLayout={() => scrollRef.current?.flashScrollIndicators()}
              keyboardShouldPersistTaps="handled"
              {...SHEET_SCROLL_STYLES}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <Fade color={colors.surface} edge="top" height={SPACE.sm} />
          <Fade color={colors.surface} edge="bottom" height={SPACE.sm} />
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    frame: { flexShrink: 1, width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center' },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: SPACE.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.inputBorder,
      opacity: 0.5,
    },
    hidden: { opacity: 0 },
    header: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: SPACE.md,
      paddingHorizontal: SPACE.lg,
      paddingBottom: SPACE.xs,
    },
    titles: { flex: 1, minHeight: SIZE.touchTarget, justifyContent: 'center' },
    body: { flexShrink: 1 },
    footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.sm },
  }),
);
