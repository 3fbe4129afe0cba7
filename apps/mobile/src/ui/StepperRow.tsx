import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton.tsx';
import { ListRow } from './ListRow.tsx';
import { Text } from './Text.tsx';

interface StepperRowProps {
  title: string;
  subtitle?: string;
  /** Ascending. */
  steps: readonly number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** A row whose value moves through `steps` with a minus and a plus button. */
export function StepperRow({
  title,
  subtitle,
  steps,
  value,
  formatValue,
  onChange,
}: StepperRowProps): ReactNode {
  const lowerValue = steps.filter((step) => step < value).at(-1);
  const higherValue = steps.find((step) => step > value);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={`Decrease ${title}`}
            variant="muted"
            isDisabled={lowerValue === undefined}
            onPress={() => onChange(lowerValue ?? value)}
          />
          <Text
            variant="bodyStrong"
            isCentered
            aria-live="polite"
            maxFontSizeMultiplier={1.3}
            style={styles.value}
          >
            {formatValue(value)}
          </Text>
          <IconButton
            icon={Plus}
            label={`Increase ${title}`}
            variant="muted"
            isDisabled={higherValue === undefined}
            onPress={() => onChange(higherValue ?? value)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 60, fontVariant: ['tabular-nums'] },
});
