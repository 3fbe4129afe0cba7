import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/IconButton.tsx';
import { useFontScale } from '../ui/primitives.ts';
import { TextField } from '../ui/TextField.tsx';
import { SPACE, TEXT_STYLES } from '../ui/tokens.ts';

/** A hidden text field, with a button beside it that shows the text. */
export function PasswordField(props: ComponentProps<typeof TextField>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const labelHeight = TEXT_STYLES.captionStrong.lineHeight * useFontScale();
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          secureTextEntry={!isVisible}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          submitBehavior="submit"
          {...props}
        />
      </View>
      <View style={{ paddingTop: labelHeight + SPACE.sm }}>
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          variant="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  field: { flex: 1 },
});
