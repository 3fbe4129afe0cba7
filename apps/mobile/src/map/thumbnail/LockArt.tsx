import Lock from 'lucide-react-native/icons/lock-keyhole';
import LockOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ContourArt } from '../../ui/ContourArt.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { createStylesHook, useColors } from '../../ui/theme.ts';

interface LockArtProps {
  isLocked: boolean;
  iconSize?: number;
  /** Sets the size and the corners. */
  style: StyleProp<ViewStyle>;
}

/** The picture of a protected map, which shows nothing of its content. */
export function LockArt({ isLocked, iconSize = 20, style }: LockArtProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.art, style]}>
      <ContourArt color={colors.onToolbarSecondary} fit="cover" />
      <View>
        <Icon icon={isLocked ? Lock : LockOpen} color="onToolbar" size={iconSize} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    art: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.toolbarMuted,
    },
  }),
);
