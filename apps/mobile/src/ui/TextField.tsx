import { useState, type ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { Labeled } from './Labeled.tsx';
import { MAX_FONT_SCALE, usePrimitives } from './primitives.ts';
import { createStylesHook, useColors } from './theme.ts';
import { FONT_FAMILY, RADIUS, SIZE, TEXT_STYLES } from './tokens.ts';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  onBlur?: () => void;
}

export function TextField({ label, error, onBlur, ...inputProps }: TextFieldProps): ReactNode {
  const { TextInput } = usePrimitives();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Labeled label={label} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
    </Labeled>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    input: {
      minHeight: SIZE.control,
      paddingHorizontal: 14,
      paddingVertical: 14,
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
      color: colors.text,
      fontFamily: FONT_FAMILY.regular,
      fontSize: TEXT_STYLES.body.fontSize,
    },
    multiline: { minHeight: 84, textAlignVertical: 'top' },
    focused: {
      borderColor: colors.text,
      outlineColor: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  }),
);
