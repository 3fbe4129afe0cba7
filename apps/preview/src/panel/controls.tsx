import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function SwitchControl({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label className="control">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function SelectControl<Value extends string>({
  label,
  value,
  onChange,
  optionLabels,
}: ControlProps<Value> & { optionLabels: Record<Value, string> }): ReactElement {
  return (
    <label className="control">
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

interface NumberControlProps extends Omit<ControlProps<number>, 'value'> {
  value: number | null;
  min: number;
  max?: number;
}

/** Reports each valid number as it is typed, and keeps the typed text until focus leaves. */
export function NumberControl({
  label,
  value,
  onChange,
  min,
  max,
}: NumberControlProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <label className="control">
      {label}
      <input
        type="number"
        step="any"
        min={min}
        max={max}
        required
        value={typedText ?? (value === null ? '' : Number(value.toFixed(6)))}
        onBlur={() => setTypedText(null)}
        onChange={({ target }) => {
          setTypedText(target.value);
          if (target.validity.valid) onChange(target.valueAsNumber);
        }}
      />
    </label>
  );
}
