import type { FileFormat } from '@offline-mapper/core/formats/file-format.ts';
import type { ReactNode } from 'react';
import { Labeled } from '../../ui/Labeled.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { FORMAT_TEXTS } from './export-text.ts';

const FORMATS = Object.keys(FORMAT_TEXTS) as FileFormat[];

interface FormatPickerProps {
  selectedFormat: FileFormat;
  onSelect: (format: FileFormat) => void;
}

export function FormatPicker({ selectedFormat, onSelect }: FormatPickerProps): ReactNode {
  return (
    <Labeled label="Format">
      <RowGroup role="radiogroup" aria-label="Format">
        {FORMATS.map((format) => (
          <RadioRow
            key={format}
            title={FORMAT_TEXTS[format].name}
            subtitle={FORMAT_TEXTS[format].purpose}
            isSelected={format === selectedFormat}
            onPress={() => onSelect(format)}
          />
        ))}
      </RowGroup>
    </Labeled>
  );
}
