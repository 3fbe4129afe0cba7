import { dateSchema, getLocalDate } from '@offline-mapper/core/model/date-text.ts';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useServices } from '../services/context.ts';
import type { FieldInputProps } from './input-props.ts';
import { PickerBox } from './PickerBox.tsx';

export function DateInput(props: FieldInputProps): ReactNode {
  const { text, onChangeText } = props;
  const { DatePicker, clock } = useServices();
  // Null while the calendar is closed.
  const [initialDate, setInitialDate] = useState<string | null>(null);

  function openCalendar(): void {
    Keyboard.dismiss();
    setInitialDate(dateSchema.allows(text) ? text : getLocalDate(clock.now()));
  }

  return (
    <View>
      <PickerBox {...props} placeholder="Choose date" icon={Calendar} onPress={openCalendar} />
      {initialDate !== null && (
        <DatePicker
          initialDate={initialDate}
          onSelect={(date) => {
            setInitialDate(null);
            onChangeText(date);
          }}
          onDismiss={() => setInitialDate(null)}
        />
      )}
    </View>
  );
}
