import { formatFileSize } from '@offline-mapper/mobile/text/numbers.ts';
import type { ReactNode } from 'react';
import type { DetailLevel } from '../../window/protocol.ts';
import { formatLength } from '../text.ts';

const LEVEL_NAMES = ['Full', 'Medium', 'Low'];

interface DetailPickerProps {
  levels: DetailLevel[];
  selectedIndex: number;
  onChange: (index: number) => void;
}

export function DetailPicker({ levels, selectedIndex, onChange }: DetailPickerProps): ReactNode {
  return (
    <fieldset className="field">
      <legend>Detail</legend>
      <div className="options">
        {levels.map(({ imagery, estimatedSizeBytes }, index) => (
          <label key={index} className="option">
            <input
              type="radio"
              name="detail"
              checked={index === selectedIndex}
              onChange={() => onChange(index)}
            />
            <strong>{LEVEL_NAMES[index]}</strong>
            {imagery && <span className="caption">{formatLength(imagery.resolutionM)} pixels</span>}
            <span className="caption">≈ {formatFileSize(estimatedSizeBytes)}</span>
          </label>
        ))}
      </div>
    </fieldset>
  );
}
