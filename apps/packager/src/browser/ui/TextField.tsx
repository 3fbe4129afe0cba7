import { useId, type ReactNode } from 'react';

interface TextFieldProps {
  label: string;
  value: string;
  isSecret?: boolean;
  errorMessage?: string | undefined;
  onChange: (value: string) => void;
}

export function TextField({
  label,
  value,
  isSecret,
  errorMessage,
  onChange,
}: TextFieldProps): ReactNode {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        className="input"
        type={isSecret ? 'password' : 'text'}
        autoComplete={isSecret ? 'new-password' : 'off'}
        value={value}
        aria-invalid={errorMessage !== undefined}
        aria-describedby={`${id}-error`}
        onChange={(event) => onChange(event.target.value)}
      />
      {errorMessage && (
        <p id={`${id}-error`} role="alert" className="caption danger-text">
          {errorMessage}
        </p>
      )}
    </div>
  );
}
