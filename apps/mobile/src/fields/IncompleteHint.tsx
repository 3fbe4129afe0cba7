import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon.tsx';
import { Text } from '../ui/Text.tsx';
import { SPACE } from '../ui/tokens.ts';

/** A footer does not scroll, so it must leave room for the content. */
const MAX_HINT_FONT_SCALE = 1.3;

/** A line in a page's footer that says what still needs a description. */
export function IncompleteHint({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.hint}>
      <Icon icon={CircleDashed} color="warning" size={18} />
      <Text
        variant="caption"
        color="warning"
        maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
});
