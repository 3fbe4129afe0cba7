import { MAX_BUFFER_DISTANCE_M } from '@offline-mapper/core/analysis/buffer-layer.ts';
import type { Field } from '@offline-mapper/core/model/field.ts';
import { parseNumber } from '@offline-mapper/core/model/number-text.ts';
import { useState, type ReactNode } from 'react';
import { describeFieldProblem } from '../../fields/field-text.ts';
import { FieldInput } from '../../fields/FieldInput.tsx';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { useSheets } from '../../state/app-context.ts';
import type { Message } from '../../text/errors.ts';
import { joinQuantity, type Formatter } from '../../text/quantities.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { OptionButtons } from '../../ui/OptionButtons.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';

/** In the user's unit. */
const PRESET_OPTIONS = ['5', '25', '100', '500'].map((text) => ({ value: text, label: text }));

const DISTANCE_FIELD: Omit<Field, 'label'> = {
  id: 'distance',
  type: 'number',
  choices: [],
  isRequired: false,
  prefill: { kind: 'none' },
};

function parseDistance(
  text: string,
  minDistanceM: number,
  { distanceUnit, formatDistance }: Formatter,
): { distanceM: number } | { error: string } {
  const result = parseNumber(text);
  if ('problem' in result) return { error: describeFieldProblem(result.problem) };
  const distanceM = result.value * distanceUnit.size;
  if (distanceM >= minDistanceM && distanceM <= MAX_BUFFER_DISTANCE_M) return { distanceM };
  const limits = [minDistanceM, MAX_BUFFER_DISTANCE_M].map(formatDistance).map(joinQuantity);
  return { error: `Enter a distance from ${limits.join(' to ')}.` };
}

interface DistanceSheetProps {
  title: string;
  subtitle: string;
  message: string;
  submitLabel: string;
  minDistanceM: number;
  initialText?: string;
  /** Why the previous attempt failed. */
  failure?: Message;
  /** Runs after the sheet has closed. `text` is the distance as typed. */
  onSubmit: (distanceM: number, text: string) => void;
}

/** Asks for a distance in the user's unit. */
export function DistanceSheet({
  title,
  subtitle,
  message,
  submitLabel,
  minDistanceM,
  initialText = '',
  failure,
  onSubmit,
}: DistanceSheetProps): ReactNode {
  const formatter = useFormatter();
  const { hideSheet } = useSheets();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseDistance(text, minDistanceM, formatter);

  function submitDistance(): void {
    setIsSubmitted(true);
    if ('error' in result) return;
    hideSheet();
    onSubmit(result.distanceM, text.trim());
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={<Button label={submitLabel} variant="primary" onPress={submitDistance} />}
    >
      {failure && <Notice tone="danger" {...failure} />}
      <FieldInput
        field={{ ...DISTANCE_FIELD, label: `Distance, ${formatter.distanceUnit.symbol}` }}
        text={text}
        error={isSubmitted && 'error' in result ? result.error : null}
        onChangeText={setText}
      />
      <OptionButtons
        label="Common distances"
        options={PRESET_OPTIONS}
        selectedValue={text}
        onSelect={setText}
      />
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </Sheet>
  );
}
