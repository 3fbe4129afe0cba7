import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { useBackButton } from '../../../hooks/use-back-button.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { usePrimitives } from '../../../ui/primitives.ts';
import { createStylesHook, useColors } from '../../../ui/theme.ts';
import { FLOATING_SHADOW, FONT_FAMILY, RADIUS, SIZE, TEXT_STYLES } from '../../../ui/tokens.ts';

interface SearchBarProps {
  text: string;
  onChangeText: (text: string) => void;
  /** Called by the arrow and the back button. */
  onClose: () => void;
}

export function SearchBar({ text, onChangeText, onClose }: SearchBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { TextInput } = usePrimitives();
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null);
  // With an earlier search, the keyboard would hide the results that the user came back for.
  const [isNewSearch] = useState(text === '');
  useBackButton(onClose);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.bar}>
      <IconButton icon={ChevronLeft} label="Close search" variant="plain" onPress={onClose} />
      <TextInput
        ref={inputRef}
        aria-label="Search this project"
        value={text}
        placeholder="Name, value or coordinates"
        placeholderTextColor={colors.textSecondary}
        autoFocus={isNewSearch}
        autoCorrect={false}
        autoCapitalize="none"
        disableFullscreenUI
        returnKeyType="search"
        maxFontSizeMultiplier={1.4}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          color="textSecondary"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
      boxShadow: FLOATING_SHADOW,
    },
    input: {
      flex: 1,
      minWidth: 0,
      height: SIZE.touchTarget,
      padding: 0,
      color: colors.text,
      fontFamily: FONT_FAMILY.regular,
      fontSize: TEXT_STYLES.heading.fontSize,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  }),
);
