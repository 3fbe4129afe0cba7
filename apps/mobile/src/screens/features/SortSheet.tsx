import { NEWEST_FIRST, type FeatureSort } from '@offline-mapper/core/storage/feature-list.ts';
import Clock from 'lucide-react-native/icons/clock';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSheets } from '../../state/app-context.ts';
import type { IconComponent } from '../../ui/Icon.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { OptionButtons } from '../../ui/OptionButtons.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { FIELD_TYPE_ICONS } from '../field/field-icons.ts';
import type { QueryProps } from './query-props.ts';
import { describeDirection } from './query-text.ts';

interface SortOption {
  label: string;
  icon: IconComponent;
  sort: FeatureSort;
}

const TIME_OPTIONS: SortOption[] = [
  { label: 'Order added', icon: ListPlus, sort: NEWEST_FIRST },
  { label: 'Time created', icon: Clock, sort: { by: 'created', isDescending: true } },
  { label: 'Time edited', icon: Pencil, sort: { by: 'updated', isDescending: true } },
];

function getSortKey(sort: FeatureSort): string {
  return sort.by === 'field' ? sort.field.id : sort.by;
}

interface SortSheetProps extends QueryProps {
  /** This order needs a fix first. */
  onSortByDistance: () => void;
}

export function SortSheet({ layer, query, onChange, onSortByDistance }: SortSheetProps): ReactNode {
  const { hideSheet } = useSheets();
  const fieldOptions = layer.fields.map((field): SortOption => ({
    label: field.label,
    icon: FIELD_TYPE_ICONS[field.type],
    sort: { by: 'field', field, isDescending: false },
  }));

  function applySort(sort: FeatureSort): void {
    hideSheet();
    onChange({ ...query, sort });
  }

  return (
    <Sheet title="Sort">
      <OptionButtons
        label="Direction"
        options={(['ascending', 'descending'] as const).map((value) => ({
          value,
          label: describeDirection({ ...query.sort, isDescending: value === 'descending' }),
        }))}
        selectedValue={query.sort.isDescending ? 'descending' : 'ascending'}
        onSelect={(value) => applySort({ ...query.sort, isDescending: value === 'descending' })}
      />
      <View role="radiogroup" aria-label="Sort by">
        <RadioRow
          isFlush
          title="Distance from you"
          leading={<IconDisc icon={Navigation} size={40} />}
          isSelected={query.sort.by === 'distance'}
          onPress={() => {
            hideSheet();
            onSortByDistance();
          }}
        />
        {[...TIME_OPTIONS, ...fieldOptions].map(({ label, icon, sort }) => (
          <RadioRow
            key={getSortKey(sort)}
            isFlush
            title={label}
            leading={<IconDisc icon={icon} size={40} />}
            isSelected={getSortKey(sort) === getSortKey(query.sort)}
            onPress={() => applySort(sort)}
          />
        ))}
      </View>
    </Sheet>
  );
}
