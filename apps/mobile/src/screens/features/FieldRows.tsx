import type { Field } from '@offline-mapper/core/model/field.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { FIELD_TYPE_ICONS } from '../field/field-icons.ts';

interface FieldRowsProps {
  fields: readonly Field[];
  onSelect: (field: Field) => void;
}

/** Offers a layer's fields in a sheet. */
export function FieldRows({ fields, onSelect }: FieldRowsProps): ReactNode {
  if (fields.length === 0) {
    return (
      <Text color="textSecondary">This layer has no fields. Add them in the layer’s settings.</Text>
    );
  }
  return (
    <View>
      {fields.map((field) => (
        <LinkRow
          key={field.id}
          isFlush
          title={field.label}
          leading={<IconDisc icon={FIELD_TYPE_ICONS[field.type]} size={40} />}
          onPress={() => onSelect(field)}
        />
      ))}
    </View>
  );
}
