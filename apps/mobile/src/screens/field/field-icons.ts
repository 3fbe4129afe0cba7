import type { FieldType } from '@offline-mapper/core/model/field.ts';
import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Type from 'lucide-react-native/icons/type';
import type { IconComponent } from '../../ui/Icon.tsx';

export const FIELD_TYPE_ICONS: Record<FieldType, IconComponent> = {
  text: Type,
  number: Hash,
  date: Calendar,
  choice: ListChecks,
};
