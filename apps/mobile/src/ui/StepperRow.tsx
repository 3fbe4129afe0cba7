import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from './IconButton.tsx';
import { ListRow } from './ListRow.tsx';
import { useFontScale } from './primitives.ts';
import { Text } from './Text.tsx';
import { SPACE } from './tokens.ts';

/** On a narrower screen, at the default text size, the buttons would squeeze the title. */
const MIN_INLINE_WIDTH = 350;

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
  const fontScale = useFontScale();
  const isInline = useWindowDimensions().width / fontScale >= MIN_INLINE_WIDTH;
  const stepper = (
    <View style={[styles.stepper, !isInline && styles.stackedStepper]}>
      <IconButton
        icon={Minus}
        label={`Decrease ${title}`}
        variant="muted"
        isDisabled={lowerValue === undefined}
        onPress={() => onChange(lowerValue ?? value)}
      />
      <Text variant="bodyStrong" isCentered aria-live="polite" style={styles.value}>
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
  );
  return (
    <View>
      <ListRow title={title} subtitle={subtitle} trailing={isInline && stepper} />
      {!isInline && stepper}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  stackedStepper: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  value: { minWidth: 60, fontVariant: ['tabular-nums'] },
});
