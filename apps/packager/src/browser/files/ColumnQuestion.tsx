import { ChevronDown } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { QuestionProps } from './question-props.ts';

export function ColumnQuestion({
  question,
  onAnswer,
}: QuestionProps<'coordinateColumns'>): ReactNode {
  const [{ x, y, wkt }, setNames] = useState<{ x?: string; y?: string; wkt?: string }>({});
  const pair = x !== undefined && y !== undefined && x !== y ? { x, y } : null;
  const coordinateColumns = wkt === undefined ? pair : { wkt };

  function renderSelect(
    label: string,
    selectedName: string | undefined,
    onChange: (name: string | undefined) => void,
  ): ReactNode {
    return (
      <label className="field select-field">
        {label}
        <select
          className="input"
          value={question.columns.findIndex(({ name }) => name === selectedName)}
          onChange={({ target }) => onChange(question.columns[Number(target.value)]?.name)}
        >
          <option value={-1} disabled>
            Choose a column
          </option>
          {question.columns.map(({ name, sampleValue }, index) => (
            <option key={index} value={index}>{`${name} (${sampleValue})`}</option>
          ))}
        </select>
        <ChevronDown size={20} />
      </label>
    );
  }

  return (
    <>
      {renderSelect('Longitude or easting', x, (name) => setNames({ x: name, y }))}
      {renderSelect('Latitude or northing', y, (name) => setNames({ x, y: name }))}
      {renderSelect('Or one column with shapes as text (WKT)', wkt, (name) =>
        setNames({ wkt: name }),
      )}
      <button
        type="button"
        className="button primary"
        disabled={coordinateColumns === null}
        onClick={() => coordinateColumns && onAnswer({ coordinateColumns })}
      >
        {wkt === undefined ? 'Use these columns' : 'Use this column'}
      </button>
    </>
  );
}
