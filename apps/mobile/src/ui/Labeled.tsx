import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InvalidInputRefContext } from './invalid-inputs.ts';
import { Text } from './Text.tsx';
import { SPACE } from './tokens.ts';

interface LabeledProps {
  label: string;
  error?: string | null;
  children?: ReactNode;
}

/** A form control or a section, with its label above and its error below. */
export function Labeled({ label, error, children }: LabeledProps): ReactNode {
  const invalidInputRef = use(InvalidInputRefContext);
  return (
    <View ref={error ? invalidInputRef : null} collapsable={false} style={styles.container}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACE.sm - 2 } });
