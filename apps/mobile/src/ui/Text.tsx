import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, usePrimitives } from './primitives.ts';
import { useColors } from './theme.ts';
import { TEXT_STYLES, type ColorName, type TextVariant } from './tokens.ts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const { Text: NativeText } = usePrimitives();
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
