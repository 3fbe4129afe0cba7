import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../ui/Icon.tsx';
import { IconButton } from '../ui/IconButton.tsx';
import { Labeled } from '../ui/Labeled.tsx';
import { Text } from '../ui/Text.tsx';
import { createStylesHook } from '../ui/theme.ts';
import { RADIUS, SIZE, SPACE } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';
import { formatFieldLabel, formatFieldValue } from './field-text.ts';
import type { FieldInputProps } from './input-props.ts';

interface PickerBoxProps extends FieldInputProps {
  placeholder: string;
  /** Shown while the field is empty. A button that clears it then takes its place. */
  icon: IconComponent;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker in place of the keyboard. */
export function PickerBox({
  field,
  text,
  error,
  onChangeText,
  placeholder,
  icon,
  onPress,
}: PickerBoxProps): ReactNode {
  const styles = useStyles();
  const label = formatFieldLabel(field);
  const valueText = formatFieldValue(field, text);
  const isEmpty = text === '';
  return (
    <Labeled label={label} error={error}>
      <View style={[styles.box, Boolean(error) && styles.invalid]}>
        <Touchable
          aria-label={`${label}, ${valueText || placeholder}`}
          onPress={onPress}
          style={[styles.value, isEmpty && styles.emptyValue]}
        >
          <Text color={valueText ? 'text' : 'textSecondary'} style={styles.text}>
            {valueText || placeholder}
          </Text>
          {isEmpty && <Icon icon={icon} size={20} />}
        </Touchable>
        {!isEmpty && (
          <IconButton
            icon={X}
            label={`Clear ${field.label}`}
            variant="plain"
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        )}
      </View>
    </Labeled>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.danger },
    value: {
      flex: 1,
      minHeight: SIZE.control - 2,
      paddingLeft: 14,
      paddingVertical: SPACE.sm,
      flexDirection: 'row',
      alignItems: 'center',
    },
    emptyValue: { paddingRight: 14 },
    text: { flex: 1 },
  }),
);
