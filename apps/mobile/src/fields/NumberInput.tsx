import { parseNumber } from '@offline-mapper/core/model/number-text.ts';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button.tsx';
import { TextField } from '../ui/TextField.tsx';
import { SIZE, SPACE } from '../ui/tokens.ts';
import { formatFieldLabel } from './field-text.ts';
import type { FieldInputProps } from './input-props.ts';

/** The numeric keypad has a minus sign on Android, but none on iOS. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Returns the two readings of a text such as "1,500", and none for any other text. */
function listReadings(text: string): { label: string; text: string }[] {
  const result = parseNumber(text);
  if (!('problem' in result) || result.problem.reason !== 'ambiguousSeparator') return [];
  const { decimalText, integerText } = result.problem;
  return [
    { label: `Use ${decimalText}`, text: decimalText },
    { label: `Use ${integerText}`, text: integerText },
  ];
}

export function NumberInput({
  field,
  text,
  error,
  onChangeText,
  onBlur,
}: FieldInputProps): ReactNode {
  const readings = error ? listReadings(text) : [];
  return (
    <View style={styles.container}>
      <TextField
        label={formatFieldLabel(field)}
        value={text}
        error={error}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        autoCorrect={false}
        onChangeText={onChangeText}
        onBlur={onBlur}
      />
      {readings.length > 0 && (
        <View style={styles.readings}>
          {readings.map((reading) => (
            <Button
              key={reading.text}
              label={reading.label}
              style={styles.reading}
              onPress={() => onChangeText(reading.text)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  // Both fit beside each other below a field that has half of a row.
  reading: { flexGrow: 1, minHeight: SIZE.touchTarget, paddingHorizontal: SPACE.xs },
});
