import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useSheets } from '../state/app-context.ts';
import { Labeled } from '../ui/Labeled.tsx';
import { OptionButtons } from '../ui/OptionButtons.tsx';
import { ChoiceSheet } from './ChoiceSheet.tsx';
import { formatFieldLabel } from './field-text.ts';
import type { FieldInputProps } from './input-props.ts';
import { PickerBox } from './PickerBox.tsx';

/** More choices than this open in a sheet. */
const MAX_BUTTON_COUNT = 6;

export function ChoiceInput(props: FieldInputProps): ReactNode {
  const { field, text, error, onChangeText } = props;
  const { showSheet } = useSheets();

  if (field.choices.length === 0 || field.choices.length > MAX_BUTTON_COUNT) {
    return (
      <PickerBox
        {...props}
        placeholder="Choose"
        icon={ChevronDown}
        onPress={() =>
          showSheet(<ChoiceSheet field={field} selectedId={text} onSelect={onChangeText} />)
        }
      />
    );
  }
  const label = formatFieldLabel(field);
  return (
    <Labeled label={label} error={error}>
      <OptionButtons
        label={label}
        options={field.choices.map((choice) => ({ value: choice.id, label: choice.label }))}
        selectedValue={text}
        // Pressing the selected choice clears the field.
        onSelect={(choiceId) => onChangeText(choiceId === text ? '' : choiceId)}
      />
    </Labeled>
  );
}
