import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheets } from '../state/app-context.ts';
import { ENTER_IN_PLACE, EXIT } from './motion.ts';
import { SheetPanel, type SheetPanelProps } from './SheetPanel.tsx';
import { useColors } from './theme.ts';
import { Toast } from './Toast.tsx';
import { SIZE, SPACE } from './tokens.ts';

interface SheetProps extends Omit<SheetPanelProps, 'onClose'> {
  /** Defaults to hiding the sheet. Null leaves only the sheet's own buttons. */
  onClose?: SheetPanelProps['onClose'];
  /** False for a sheet whose effect shows on the map behind it. */
  isDimmed?: boolean;
}

/** A modal sheet. Pass the component that renders it to `showSheet`. */
export function Sheet({ onClose, isDimmed = true, ...panelProps }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { hideSheet } = useSheets();
  const close = onClose === undefined ? hideSheet : onClose;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View
        entering={ENTER_IN_PLACE}
        exiting={EXIT}
        style={[StyleSheet.absoluteFill, isDimmed && { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={close ?? undefined}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={styles.toast}>
          <Toast />
        </View>
        <SheetPanel {...panelProps} onClose={close} />
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    padding: SPACE.md,
    pointerEvents: 'box-none',
  },
});
