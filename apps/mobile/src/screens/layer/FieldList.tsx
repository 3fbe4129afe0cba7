import type { Field } from '@offline-mapper/core/model/field.ts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { describeField } from '../../text/layers.ts';
import { Icon } from '../../ui/Icon.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ReorderableList } from '../../ui/ReorderableList.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { FIELD_TYPE_ICONS } from '../field/field-icons.ts';

interface FieldListProps {
  fields: readonly Field[];
  onOpen: (field: Field) => void;
  onAdd: () => void;
  onReorder: (fieldIds: string[]) => unknown;
}

/** A layer's fields in the order of its form. It must be inside a `DragScrollView`. */
export function FieldList({ fields, onOpen, onAdd, onReorder }: FieldListProps): ReactNode {
  return (
    <RowGroup>
      {fields.length > 0 && (
        <ReorderableList
          items={fields}
          getLabel={(field) => field.label}
          onReorder={onReorder}
          renderItem={(field) => (
            <LinkRow
              isFlush
              title={field.label}
              subtitle={describeField(field)}
              leading={<IconDisc icon={FIELD_TYPE_ICONS[field.type]} size={36} />}
              onPress={() => onOpen(field)}
            />
          )}
        />
      )}
      <ListRow
        title="Add field"
        subtitle={fields.length === 0 ? 'Fields are what you fill in for each feature.' : undefined}
        leading={<Icon icon={Plus} size={20} />}
        onPress={onAdd}
      />
    </RowGroup>
  );
}
