import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const IS_ANDROID = Platform.OS === 'android';

function getCalendarProps() {
  return (IS_ANDROID ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

async function selectDate(date) {
  await act(() => getCalendarProps().onValueChange({}, date));
  if (!IS_ANDROID) await fireEvent.press(screen.getByText('Done'));
}

async function cancelSelection() {
  if (IS_ANDROID) getCalendarProps().onDismiss();
  else await fireEvent.press(screen.getByText('Cancel'));
}

function createProps() {
  return { initialDate: '2027-03-01', onSelect: jest.fn(), onDismiss: jest.fn() };
}

beforeEach(() => jest.clearAllMocks());

test('opens at local noon of the initial date', async () => {
  await render(<DatePicker {...createProps()} />);

  expect(getCalendarProps()).toMatchObject({ mode: 'date', value: new Date(2027, 2, 1, 12) });
});

test.each([0, 23])('reports the local day of a selection at hour %d', async (hour) => {
  const props = createProps();
  await render(<DatePicker {...props} />);

  await selectDate(new Date(2027, 0, 5, hour, 30));

  expect(props.onSelect.mock.calls).toEqual([['2027-01-05']]);
});

test('selects nothing when cancelled', async () => {
  const props = createProps();
  await render(<DatePicker {...props} />);

  await cancelSelection();

  expect(props.onDismiss).toHaveBeenCalled();
  expect(props.onSelect).not.toHaveBeenCalled();
});

test('calls new callbacks without reopening the calendar', async () => {
  await render(<DatePicker {...createProps()} />);
  const newProps = createProps();

  await screen.rerender(<DatePicker {...newProps} />);
  await selectDate(new Date(2027, 0, 5));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
  expect(newProps.onSelect).toHaveBeenCalled();
});

if (IS_ANDROID) {
  test('is dismissed when the dialog fails to open', async () => {
    const props = createProps();
    await render(<DatePicker {...props} />);

    getCalendarProps().onError(new Error('not attached to an Activity'));

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });
}
