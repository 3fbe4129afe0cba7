import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fade } from './Fade.tsx';
import { useColors } from './theme.ts';
import { SIZE, SPACE } from './tokens.ts';

interface PageFrameProps {
  header?: ReactNode;
  children: ReactNode;
  /** Floats over the bottom of the content. */
  overlay?: ReactNode;
  footer?: ReactNode;
}

/** Lays a page out inside the safe area and above the keyboard, at a readable width. */
export function PageFrame({ header, children, overlay, footer }: PageFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top + SPACE.sm,
    paddingBottom: Math.max(insets.bottom, SPACE.lg),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, safeAreaStyle]}>
        <View style={styles.column}>
          {header}
          <View style={styles.fill}>
            {children}
            <Fade color={colors.background} edge="top" height={SPACE.sm} />
            <Fade color={colors.background} edge="bottom" height={SPACE.md} />
            <View style={styles.overlay}>{overlay}</View>
          </View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center' },
  overlay: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: SPACE.xs,
    pointerEvents: 'box-none',
  },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.md },
});
