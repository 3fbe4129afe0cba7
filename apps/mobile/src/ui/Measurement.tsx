import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Quantity } from '../text/quantities.ts';
import { useFontScale } from './primitives.ts';
import { Text } from './Text.tsx';
import { FONT_FAMILY, type ColorName } from './tokens.ts';

const SIZES = {
  small: { fontSize: 22, lineHeight: 28, unitFontSize: 14 },
  medium: { fontSize: 36, lineHeight: 40, unitFontSize: 16 },
  large: { fontSize: 52, lineHeight: 56, unitFontSize: 20 },
};

const MAX_FIGURE_FONT_SCALE = 1.4;

interface MeasurementProps {
  quantity: Quantity;
  label?: string;
  size?: keyof typeof SIZES;
  isOnToolbar?: boolean;
}

/** A large figure with a small unit, above an optional label. */
export function Measurement({
  quantity,
  label,
  size = 'small',
  isOnToolbar,
}: MeasurementProps): ReactNode {
  const { fontSize, lineHeight, unitFontSize } = SIZES[size];
  const fontScale = useFontScale();
  const secondaryColor: ColorName = isOnToolbar ? 'onToolbarSecondary' : 'textSecondary';
  return (
    <View>
      <Text
        color={isOnToolbar ? 'onToolbar' : 'text'}
        maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
        style={{
          fontFamily: FONT_FAMILY.bold,
          fontSize,
          lineHeight,
          // The smaller unit shifts the line box, which would misalign figures with and without one.
          height: lineHeight * Math.min(fontScale, MAX_FIGURE_FONT_SCALE),
          letterSpacing: -0.5,
          fontVariant: ['tabular-nums'],
        }}
      >
        {quantity.value}
        {quantity.unit !== '' && (
          <Text
            variant="captionStrong"
            color={secondaryColor}
            maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
            style={{ fontSize: unitFontSize, lineHeight, letterSpacing: 0 }}
          >
            {` ${quantity.unit}`}
          </Text>
        )}
      </Text>
      {label !== undefined && (
        <Text
          variant="caption"
          color={secondaryColor}
          maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </View>
  );
}
