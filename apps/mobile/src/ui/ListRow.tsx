import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { useFontScale } from './primitives.ts';
import { Text } from './Text.tsx';
import { SPACE, type ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Without it the row is plain content. */
  onPress?: () => void;
  isDisabled?: boolean;
  /** True inside a container that already has side padding, such as a sheet. */
  isFlush?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  isFlush,
  ...touchableProps
}: ListRowProps): ReactNode {
  // Larger text gets more lines, so that it shows as many words.
  const fontScale = Math.max(1, useFontScale());
  const style = [styles.row, !isFlush && styles.inset];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={Math.round(2 * fontScale)}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={Math.round(3 * fontScale)}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (touchableProps.onPress === undefined) return <View style={style}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  inset: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  texts: { flex: 1 },
});
