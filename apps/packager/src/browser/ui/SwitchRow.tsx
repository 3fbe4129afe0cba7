import type { ReactNode } from 'react';

interface SwitchRowProps {
  tile: ReactNode;
  title: string;
  caption: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ tile, title, caption, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <label className="row">
      {tile}
      <span className="row-text">
        <strong>{title}</strong>
        <span className="caption">{caption}</span>
      </span>
      <input
        type="checkbox"
        role="switch"
        className="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
