import type { ReactNode } from 'react';
import { useSheets } from '../../state/app-context.ts';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

export interface RadioOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
}

interface RadioOptionsProps<Value> {
  label: string;
  options: readonly RadioOption<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function RadioOptions<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioOptionsProps<Value>): ReactNode {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map(({ value, ...texts }, index) => (
        <RadioRow
          key={index}
          {...texts}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </RowGroup>
  );
}

/** The options in a sheet that closes on a choice. */
export function RadioSheet<Value>({ onSelect, ...props }: RadioOptionsProps<Value>): ReactNode {
  const { hideSheet } = useSheets();
  return (
    <Sheet title={props.label}>
      <RadioOptions
        {...props}
        onSelect={(value) => {
          hideSheet();
          onSelect(value);
        }}
      />
    </Sheet>
  );
}
