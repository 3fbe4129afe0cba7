import { getLocalDate } from '@offline-mapper/core/model/date-text.ts';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Button, Modal, Platform, PlatformColor, StyleSheet, View } from 'react-native';
import type { DatePickerProps } from '../services/device.ts';

/** Both calendars work in local time. Noon exists on every day, which midnight does not. */
function toLocalNoon(isoDate: string): Date {
  const [year = 0, month = 1, day = 1] = isoDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** The library's component reopens the dialog, losing the selection, when a callback changes. */
function AndroidDatePicker({ initialDate, onSelect, onDismiss }: DatePickerProps): null {
  const handleSelect = useEffectEvent((date: Date) => onSelect(getLocalDate(date.getTime())));
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(initialDate),
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
      // Without it a dialog that fails to open would leave the field waiting for an answer.
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate]);

  return null;
}

/** The calendar is a plain view that also reports a change of month or year, so Done confirms. */
function IosDatePicker({ initialDate, onSelect, onDismiss }: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => toLocalNoon(initialDate));

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={styles.backdrop}>
        <View
          style={[styles.dialog, { backgroundColor: PlatformColor('tertiarySystemBackground') }]}
        >
          <View style={styles.actions}>
            <Button title="Cancel" onPress={onDismiss} />
            <Button title="Done" onPress={() => onSelect(getLocalDate(date.getTime()))} />
          </View>
          <DateTimePicker
            mode="date"
            display="inline"
            value={date}
            onValueChange={(_event, newDate) => setDate(newDate)}
          />
        </View>
      </View>
    </Modal>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  dialog: { borderRadius: 16, paddingHorizontal: 8 },
  actions: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 8 },
});
