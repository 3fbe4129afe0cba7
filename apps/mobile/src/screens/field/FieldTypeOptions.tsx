import type { FieldType } from '@offline-mapper/core/model/field.ts';
import type { ReactNode } from 'react';
import { FIELD_TYPE_LABELS } from '../../text/layers.ts';
import { TileOptions } from '../../ui/TileOptions.tsx';
import { FIELD_TYPE_ICONS } from './field-icons.ts';

const OPTIONS = (['text', 'number', 'date', 'choice'] as const).map((value) => ({
  value,
  label: FIELD_TYPE_LABELS[value],
  icon: FIELD_TYPE_ICONS[value],
}));

interface FieldTypeOptionsProps {
  selectedType: FieldType;
  onSelect: (type: FieldType) => void;
}

export function FieldTypeOptions({ selectedType, onSelect }: FieldTypeOptionsProps): ReactNode {
  return (
    <TileOptions label="Type" options={OPTIONS} selectedValue={selectedType} onSelect={onSelect} />
  );
}
