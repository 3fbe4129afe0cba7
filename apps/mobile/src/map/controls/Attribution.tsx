import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { FONT_FAMILY, SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

/** Enlarges a plate that is 22 high to a touch target. */
const HIT_SLOP = 13;

/** One line of credit, which a tap expands. */
export function Attribution({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-expanded={isExpanded}
      hitSlop={HIT_SLOP}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[captionStyles.plate, styles.attribution]}
    >
      <Text
        variant="label"
        color="onToolbar"
        numberOfLines={isExpanded ? 8 : 1}
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {text}
      </Text>
    </Touchable>
  );
}

export const captionStyles = StyleSheet.create({
  plate: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: SPACE.sm,
    backgroundColor: 'rgba(20, 25, 31, 0.86)',
  },
});

const styles = StyleSheet.create({
  attribution: { flexShrink: 1 },
  text: { fontFamily: FONT_FAMILY.regular, fontSize: 11 },
});
